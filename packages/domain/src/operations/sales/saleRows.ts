import type {Payment} from '../../entities/payments';
import type {Sale, SaleChange, SaleLine} from '../../entities/sales';
import {selectSalePayments} from '../../sales/payments';
import type {OperationContext} from '../definition';
import {listSaleLedger} from '../ledger';
import {requireRow, type TenantStore} from '../tenantStore';

/** Returns the lines of a sale in the order in which they were sold. */
export async function listSaleLines(store: TenantStore, saleId: string): Promise<SaleLine[]> {
  const lines = await store.findRows('saleLines', 'saleId', saleId);
  return lines.sort((left, right) => left.lineIndex - right.lineIndex);
}

export async function listSalePayments(store: TenantStore, saleId: string): Promise<Payment[]> {
  return selectSalePayments(await listSaleLedger(store, saleId));
}

/** Lets the server number a sale that was in conflict. */
export async function endSaleConflict(store: TenantStore, sale: Sale): Promise<void> {
  if (sale.syncState === 'conflict') {
    await store.updateRow('sales', sale.id, {syncState: 'local', conflictReason: null});
  }
}

export async function hasMissingReference(
  store: TenantStore,
  {branchId, customerId}: Pick<Sale, 'branchId' | 'customerId'>,
  lines: SaleLine[],
): Promise<boolean> {
  for (const {productId, stockUnitId, hasConflict} of lines) {
    if (productId !== null && !(await store.hasRow('products', 'id', productId))) {
      return true;
    }
    if (
      hasConflict &&
      stockUnitId !== null &&
      !(await store.hasRow('stockUnits', 'id', stockUnitId))
    ) {
      return true;
    }
  }
  if (customerId !== null && !(await store.hasRow('customers', 'id', customerId))) {
    return true;
  }
  return !(await store.hasRow('branches', 'id', branchId));
}

/** Returns whether a sale in conflict still has something that the owner must correct or accept. */
export async function needsResolution(store: TenantStore, sale: Sale): Promise<boolean> {
  const lines = await listSaleLines(store, sale.id);
  const payments = await listSalePayments(store, sale.id);
  return (
    [...lines, ...payments].some(row => row.hasConflict) || hasMissingReference(store, sale, lines)
  );
}

export async function endConflictIfResolved(store: TenantStore, sale: Sale): Promise<void> {
  if (sale.syncState === 'conflict' && !(await needsResolution(store, sale))) {
    await endSaleConflict(store, sale);
  }
}

export async function recordCorrection(
  {store, authorId, createdAt}: OperationContext,
  saleId: string,
  change: SaleChange,
): Promise<void> {
  const {corrections} = await requireRow(store, 'sales', saleId);
  await store.updateRow('sales', saleId, {
    corrections: [...corrections, {...change, staffId: authorId, createdAt}],
  });
}
