import {
  findEmiPlan,
  listSaleLines,
  listSalePayments,
  requireRow,
  type Instalment,
  type SaleRecord,
} from '@torit/domain';
import {eq} from 'drizzle-orm';
import {creditNotes, instalments} from '../database/schema';
import type {Orm} from '../database/shopDatabase';
import {createSqliteTenantStore} from '../database/sqliteTenantStore';

function listPlanInstalments(orm: Orm, emiPlanId: string): Promise<Instalment[]> {
  return orm
    .select()
    .from(instalments)
    .where(eq(instalments.emiPlanId, emiPlanId))
    .orderBy(instalments.instalmentIndex);
}

export async function getSaleRecord(orm: Orm, saleId: string): Promise<SaleRecord> {
  const store = createSqliteTenantStore(orm);
  const emiPlan = await findEmiPlan(store, saleId);
  return {
    sale: await requireRow(store, 'sales', saleId),
    lines: await listSaleLines(store, saleId),
    payments: await listSalePayments(store, saleId),
    emiPlan,
    instalments: emiPlan ? await listPlanInstalments(orm, emiPlan.id) : [],
    creditNotes: await orm
      .select()
      .from(creditNotes)
      .where(eq(creditNotes.saleId, saleId))
      .orderBy(creditNotes.createdAt),
  };
}
