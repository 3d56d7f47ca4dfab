import {
  findEmiPlan,
  listInstalments,
  listSaleLines,
  listSalePayments,
  requireRow,
  sumBy,
  type SaleRecord,
} from '@torit/domain';
import {eq} from 'drizzle-orm';
import {getDeviceState} from '../database/deviceState';
import {creditNotes} from '../database/schema';
import type {Orm} from '../database/shopDatabase';
import {createSqliteTenantStore} from '../database/sqliteTenantStore';
import {DownloadIncompleteError} from '../sync/downloadState';

/**
 * History arrives newest first, so a sale that was changed later precedes its lines and payments.
 * A void or return of it would then refund too little.
 */
async function assertSaleDownloaded(orm: Orm, {sale, lines, payments}: SaleRecord): Promise<void> {
  const hasAllRows =
    sumBy(lines, line => line.totalMinor) === sale.totalMinor &&
    sumBy(payments, payment => payment.amountMinor) === sale.totalMinor;
  if (!hasAllRows && (await getDeviceState(orm)).historyCursor !== null) {
    throw new DownloadIncompleteError(`the device lacks lines or payments of sale ${sale.id}`);
  }
}

export async function getSaleRecord(orm: Orm, saleId: string): Promise<SaleRecord> {
  const store = createSqliteTenantStore(orm);
  const emiPlan = await findEmiPlan(store, saleId);
  const record = {
    sale: await requireRow(store, 'sales', saleId),
    lines: await listSaleLines(store, saleId),
    payments: await listSalePayments(store, saleId),
    emiPlan,
    instalments: emiPlan ? await listInstalments(store, saleId) : [],
    creditNotes: await orm
      .select()
      .from(creditNotes)
      .where(eq(creditNotes.saleId, saleId))
      .orderBy(creditNotes.createdAt),
  };
  await assertSaleDownloaded(orm, record);
  return record;
}
