import {
  findTrxIdPayment,
  listSaleLines,
  listSalePayments,
  type Payment,
  type SaleLine,
  type TenantStore,
} from '@torit/domain';
import {and, inArray, ne} from 'drizzle-orm';
import {sales} from '../database/schema';
import type {Orm} from '../database/shopDatabase';
import {createSqliteTenantStore} from '../database/sqliteTenantStore';
import {listSaleSummaries, type SaleSummary} from './saleHistory.service';

export interface SaleConflict {
  sale: SaleSummary;
  conflictingLines: SaleLine[];
  conflictingPayments: Payment[];
  /** The sales that hold the units and transaction IDs concerned. */
  otherSales: SaleSummary[];
}

async function findTrxIdSaleId(store: TenantStore, payment: Payment): Promise<string | null> {
  return (await findTrxIdPayment(store, payment))?.saleId ?? null;
}

async function findUnitSaleId(store: TenantStore, {stockUnitId}: SaleLine): Promise<string | null> {
  const unit = stockUnitId === null ? null : await store.getRow('stockUnits', stockUnitId);
  return unit?.currentSaleId ?? null;
}

export async function describeSaleConflict(orm: Orm, sale: SaleSummary): Promise<SaleConflict> {
  const store = createSqliteTenantStore(orm);
  const lines = await listSaleLines(store, sale.id);
  const payments = await listSalePayments(store, sale.id);
  const conflictingLines = lines.filter(line => line.hasConflict);
  const conflictingPayments = payments.filter(payment => payment.hasConflict);
  const saleIds = await Promise.all([
    ...conflictingLines.map(line => findUnitSaleId(store, line)),
    ...conflictingPayments.map(payment => findTrxIdSaleId(store, payment)),
  ]);
  const knownSaleIds = saleIds.filter(saleId => saleId !== null);
  const otherSales = await listSaleSummaries(
    orm,
    and(inArray(sales.id, knownSaleIds), ne(sales.id, sale.id)),
  );
  return {sale, conflictingLines, conflictingPayments, otherSales};
}
