import {v4 as createRandomUuid, v5 as createNamedUuid} from 'uuid';

export function generateId(): string {
  return createRandomUuid();
}

/** Returns the same id for the same `parentId` and `name` on every device and on the server. */
export function deriveId(parentId: string, name: string): string {
  return createNamedUuid(name, parentId);
}

/** Two devices that receive the same normalized `serial` offline refer to one unit. */
export function deriveStockUnitId(businessId: string, serial: string): string {
  return deriveId(businessId, serial);
}

export function deriveBulkStockId(productId: string, branchId: string): string {
  return deriveId(productId, branchId);
}

export function deriveSaleLineId(saleId: string, lineIndex: number): string {
  return deriveId(saleId, `saleLine/${lineIndex}`);
}

export function deriveInstalmentId(saleId: string, instalmentIndex: number): string {
  return deriveId(saleId, `instalment/${instalmentIndex}`);
}
