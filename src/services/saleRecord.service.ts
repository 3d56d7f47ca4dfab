import {
  findEmiPlan,
  listInstalments,
  listSaleLines,
  listSalePayments,
  requireRow,
  type SaleRecord,
} from '@torit/domain';
import {eq} from 'drizzle-orm';
import {creditNotes} from '../database/schema';
import type {Orm} from '../database/shopDatabase';
import {createSqliteTenantStore} from '../database/sqliteTenantStore';

export async function getSaleRecord(orm: Orm, saleId: string): Promise<SaleRecord> {
  const store = createSqliteTenantStore(orm);
  const emiPlan = await findEmiPlan(store, saleId);
  return {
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
}
