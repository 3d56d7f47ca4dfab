import type {StockUnit} from '../entities/inventory';
import type {SaleLine} from '../entities/sales';
import type {TableName} from '../entities/tables';
import type {ConflictReason, IssueItem, OperationIssue} from './outcome';
import type {TenantStore} from './tenantStore';

/** Describes `qty` sell units of a sale line. */
export function describeLineItem({saleLine, qty}: {saleLine: SaleLine; qty: number}): IssueItem {
  const {nameBn, nameEn, serial, piecesPerUnit} = saleLine;
  return {nameBn, nameEn, serial, pieceCount: qty * piecesPerUnit};
}

export async function describeStockItem(
  store: TenantStore,
  productId: string,
  {serial = null, pieceCount = 1}: Partial<Pick<IssueItem, 'serial' | 'pieceCount'>>,
): Promise<IssueItem> {
  const product = await store.getRow('products', productId);
  return {nameBn: product?.nameBn ?? '', nameEn: product?.nameEn ?? '', serial, pieceCount};
}

export async function createUnitIssue(
  store: TenantStore,
  reason: ConflictReason,
  {productId, serial}: StockUnit,
): Promise<OperationIssue> {
  return {reason, detail: serial, items: [await describeStockItem(store, productId, {serial})]};
}

/** Returns one issue if the row does not exist, for an operation that is stored without it. */
export async function checkReference(
  store: TenantStore,
  tableName: TableName,
  rowId: string,
  subject: Omit<OperationIssue, 'reason'>,
): Promise<OperationIssue[]> {
  const hasRow = await store.hasRow(tableName, 'id', rowId);
  return hasRow ? [] : [{...subject, reason: 'missing_reference'}];
}
