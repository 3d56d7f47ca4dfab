import {
  calculateInstalmentBalances,
  listInstalments,
  listSaleLedger,
  requireRow,
  sumBy,
  sumCollections,
  sumDueReductions,
  sumSettledAmount,
  type EmiPlan,
  type InstalmentBalance,
  type Sale,
} from '@torit/domain';
import {and, asc, desc, eq, getTableColumns, inArray, sql, type SQL} from 'drizzle-orm';
import {customers, emiPlans, instalments} from '../database/schema';
import type {Orm} from '../database/shopDatabase';
import {createSqliteTenantStore} from '../database/sqliteTenantStore';
import {listPlanCollections, type CollectionSummary} from './collection.service';
import {matchCurrentCustomers} from './customer.service';
import type {PageRange} from './pagination';
import {sumColumn} from './totalsQuery';

export interface EmiPlanSummary extends EmiPlan {
  /** The customer's current details; null until the customer has been downloaded. */
  customerName: string | null;
  customerPhone: string | null;
  instalmentCount: number;
  /** Of an open plan: the instalments that are fully paid, and what is left of the next one. */
  paidCount: number;
  nextAmountMinor: number;
}

export interface EmiPlanDetail {
  plan: EmiPlanSummary;
  sale: Sale | null;
  instalments: InstalmentBalance[];
  collections: CollectionSummary[];
  /** The sum of the instalments. */
  totalMinor: number;
  /** Null until the sale has been downloaded. */
  markupMinor: number | null;
  collectedMinor: number;
  /** What returns took off a due. */
  returnedMinor: number;
  overpaidMinor: number;
}

// SQLite uses a partial index only if the query repeats its condition with the literal.
const IS_OPEN = sql`${emiPlans.balanceMinor} > 0`;
const IS_CLOSED = sql`${emiPlans.balanceMinor} = 0`;

const OLDEST_FIRST = [asc(emiPlans.createdAt), asc(emiPlans.id)];
const NEWEST_FIRST = [desc(emiPlans.createdAt), desc(emiPlans.id)];
const EARLIEST_DUE_FIRST = [sql`${emiPlans.nextDueDate} nulls last`, ...OLDEST_FIRST];

function aggregateInstalments(aggregate: SQL, condition: SQL = sql`true`): SQL<number> {
  return sql`(select ${aggregate} from ${instalments} where ${instalments.emiPlanId} = ${emiPlans.id} and ${condition})`;
}

function selectPlans(
  orm: Orm,
  condition: SQL | undefined,
  ordering: SQL[],
  page?: PageRange,
): Promise<EmiPlanSummary[]> {
  const laterAmount = aggregateInstalments(
    sumColumn(instalments.amountMinor),
    sql`${instalments.dueDate} > ${emiPlans.nextDueDate}`,
  );
  const query = orm
    .select({
      ...getTableColumns(emiPlans),
      customerName: customers.name,
      customerPhone: customers.phone,
      instalmentCount: aggregateInstalments(sql`count(*)`),
      paidCount: aggregateInstalments(
        sql`count(*)`,
        sql`${instalments.dueDate} < ${emiPlans.nextDueDate}`,
      ),
      nextAmountMinor: sql<number>`${emiPlans.balanceMinor} - ${laterAmount}`,
    })
    .from(emiPlans)
    .leftJoin(customers, eq(customers.id, emiPlans.customerId))
    .where(condition)
    .orderBy(...ordering);
  return page ? query.limit(page.limit).offset(page.offset) : query;
}

/** Returns the open plans of all branches by next due date, then the closed ones, newest first. */
export async function listEmiPlans(
  orm: Orm,
  searchText: string,
  page: PageRange,
): Promise<EmiPlanSummary[]> {
  const customerIds = orm
    .select({id: customers.id})
    .from(customers)
    .where(matchCurrentCustomers(orm, searchText));
  const isMatch = searchText === '' ? undefined : inArray(emiPlans.customerId, customerIds);
  const openPlans = await selectPlans(orm, and(IS_OPEN, isMatch), EARLIEST_DUE_FIRST, page);
  if (openPlans.length === page.limit) {
    return openPlans;
  }
  const openPlanCount = await orm.$count(emiPlans, and(IS_OPEN, isMatch));
  const closedPlans = await selectPlans(orm, and(IS_CLOSED, isMatch), NEWEST_FIRST, {
    offset: Math.max(0, page.offset - openPlanCount),
    limit: page.limit - openPlans.length,
  });
  return [...openPlans, ...closedPlans];
}

/** Returns the plans on which a customer owes money, oldest first. */
export function listOpenPlans(orm: Orm, customerId: string): Promise<EmiPlanSummary[]> {
  return selectPlans(orm, and(IS_OPEN, eq(emiPlans.customerId, customerId)), OLDEST_FIRST);
}

/** Returns what all customers owe. */
export async function sumBalances(orm: Orm): Promise<number> {
  const [{balanceMinor}] = await orm
    .select({balanceMinor: sumColumn(emiPlans.balanceMinor)})
    .from(emiPlans)
    .where(IS_OPEN);
  return balanceMinor;
}

export async function getEmiPlanDetail(orm: Orm, emiPlanId: string): Promise<EmiPlanDetail> {
  const store = createSqliteTenantStore(orm);
  const {saleId} = await requireRow(store, 'emiPlans', emiPlanId);
  const [plan] = await selectPlans(orm, eq(emiPlans.id, emiPlanId), OLDEST_FIRST);
  const saleLedger = await listSaleLedger(store, saleId);
  const sale = await store.getRow('sales', saleId);
  const schedule = await listInstalments(store, saleId);
  const totalMinor = sumBy(schedule, instalment => instalment.amountMinor);
  return {
    plan,
    sale,
    instalments: calculateInstalmentBalances(schedule, saleLedger),
    collections: await listPlanCollections(orm, emiPlanId),
    totalMinor,
    markupMinor: sale && totalMinor - (sale.totalMinor - plan.downMinor),
    collectedMinor: sumCollections(saleLedger),
    returnedMinor: sumDueReductions(saleLedger),
    overpaidMinor: Math.max(0, sumSettledAmount(saleLedger) - totalMinor),
  };
}
