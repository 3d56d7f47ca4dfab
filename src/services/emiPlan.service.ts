import {
  listInstalments,
  listSaleLedger,
  requireRow,
  type EmiPlan,
  type Instalment,
  type Payment,
  type Sale,
} from '@torit/domain';
import {desc, eq, getTableColumns, or, sql, type SQL} from 'drizzle-orm';
import {customers, emiPlans, instalments, sales} from '../database/schema';
import type {Orm} from '../database/shopDatabase';
import {createSqliteTenantStore} from '../database/sqliteTenantStore';
import {matchCustomerSearch} from './customer.service';
import {FIRST_PAGE, type PageRange} from './pagination';

export interface EmiPlanSummary extends EmiPlan {
  /** The customer's current details, since the shop calls them about late instalments. */
  customerName: string | null;
  customerPhone: string | null;
  /** The earliest unpaid due date; null if the plan is finished or cancelled. */
  nextDueDate: string | null;
  paidCount: number;
  /** Counts an instalment once, even if it was collected twice. */
  paidMinor: number;
  remainingMinor: number;
  /** Null until the sale and the instalments have been downloaded. */
  markupMinor: number | null;
}

export interface InstalmentDetail extends Instalment {
  /** Any payment after the first is a duplicate. */
  payments: Payment[];
  /** Whether a void has reversed all of `payments`. */
  isPaidBack: boolean;
}

export interface EmiPlanDetail {
  plan: EmiPlanSummary;
  sale: Sale | null;
  instalments: InstalmentDetail[];
}

const IS_PAID = sql`${instalments.paidAt} is not null`;
const IS_OWED = sql`${instalments.paidAt} is null and not ${emiPlans.isCancelled}`;
const NEXT_DUE_DATE = sql<string | null>`min(${instalments.dueDate}) filter (where ${IS_OWED})`;
const PRINCIPAL = sql`(${sales.totalMinor} - ${emiPlans.downMinor})`;

function sumInstalments(condition: SQL): SQL<number> {
  return sql`coalesce(sum(${instalments.amountMinor}) filter (where ${condition}), 0)`;
}

function selectPlans(
  orm: Orm,
  condition: SQL | undefined,
  {offset, limit}: PageRange,
): Promise<EmiPlanSummary[]> {
  return orm
    .select({
      ...getTableColumns(emiPlans),
      customerName: sql<string | null>`coalesce(${customers.name}, ${sales.customerName})`,
      customerPhone: sql<string | null>`coalesce(${customers.phone}, ${sales.customerPhone})`,
      nextDueDate: NEXT_DUE_DATE,
      paidCount: sql<number>`count(${instalments.paidAt})`,
      paidMinor: sumInstalments(IS_PAID),
      remainingMinor: sumInstalments(IS_OWED),
      markupMinor: sql<number | null>`sum(${instalments.amountMinor}) - ${PRINCIPAL}`,
    })
    .from(emiPlans)
    .leftJoin(sales, eq(sales.id, emiPlans.saleId))
    .leftJoin(customers, eq(customers.id, sales.customerId))
    .leftJoin(instalments, eq(instalments.emiPlanId, emiPlans.id))
    .where(condition)
    .groupBy(emiPlans.id)
    .orderBy(sql`${NEXT_DUE_DATE} nulls last`, desc(sales.createdAt), emiPlans.id)
    .limit(limit)
    .offset(offset);
}

/** Returns the plans of all branches by next due date, then the finished and cancelled ones. */
export function listEmiPlans(
  orm: Orm,
  searchText: string,
  page: PageRange,
): Promise<EmiPlanSummary[]> {
  const condition = or(
    matchCustomerSearch(customers, searchText),
    matchCustomerSearch({name: sales.customerName, phone: sales.customerPhone}, searchText),
  );
  return selectPlans(orm, condition, page);
}

export async function getEmiPlanDetail(orm: Orm, emiPlanId: string): Promise<EmiPlanDetail> {
  const store = createSqliteTenantStore(orm);
  const {saleId} = await requireRow(store, 'emiPlans', emiPlanId);
  const [plan] = await selectPlans(orm, eq(emiPlans.id, emiPlanId), FIRST_PAGE);
  const saleLedger = await listSaleLedger(store, saleId);
  const reversedIds = saleLedger.map(payment => payment.reversedPaymentId);
  return {
    plan,
    sale: await store.getRow('sales', saleId),
    instalments: (await listInstalments(store, saleId)).map(instalment => {
      const payments = saleLedger
        .filter(payment => payment.instalmentId === instalment.id)
        .sort((left, right) => left.paymentIndex - right.paymentIndex);
      const isPaidBack = payments.length > 0 && payments.every(({id}) => reversedIds.includes(id));
      return {...instalment, payments, isPaidBack};
    }),
  };
}
