// The simulation's own record of what each phone number owes. It replays the devices' operations
// in the order in which the server committed them, and uses no handler, ledger row or plan.
import {
  buildEmiSchedule,
  deriveEmiPlanId,
  getDhakaDate,
  parseOperation,
  sumBy,
  type Operation,
  type OperationPayload,
  type SalePayload,
} from '@torit/domain';
import type {SimulationContext} from './context';
import type {Tables} from './tables';

interface Debt {
  phone: string | null;
  isEmi: boolean;
  isCancelled: boolean;
  parts: {date: string; amountMinor: number}[];
  /** By the id of the collection or return. */
  credits: Map<string, number>;
}

/** By plan id. */
type BalanceRecord = Map<string, Debt>;

function createDebt({customer, payments, emiTenure}: SalePayload, saleDate: string): Debt {
  const totalMinor = sumBy(payments, ({method, amountMinor}) =>
    method === 'due' || method === 'emi' ? amountMinor : 0,
  );
  const parts = emiTenure
    ? buildEmiSchedule({...emiTenure, totalMinor, downMinor: 0, saleDate}).map(
        ({dueDate, amountMinor}) => ({date: dueDate, amountMinor}),
      )
    : [{date: saleDate, amountMinor: totalMinor}];
  return {
    phone: customer?.phone ?? null,
    isEmi: emiTenure !== null,
    isCancelled: false,
    parts,
    credits: new Map(),
  };
}

function listUnpaidParts({isCancelled, parts, credits}: Debt): Debt['parts'] {
  let owedMinor = -sumBy([...credits.values()], amountMinor => amountMinor);
  return parts.flatMap(({date, amountMinor}) => {
    owedMinor += amountMinor;
    return isCancelled || owedMinor <= 0
      ? []
      : {date, amountMinor: Math.min(amountMinor, owedMinor)};
  });
}

function recordCollection(
  record: BalanceRecord,
  {id, emiPlanIds, amountMinor}: OperationPayload<'collection.create'>,
): void {
  const debts = emiPlanIds.flatMap(emiPlanId => record.get(emiPlanId) ?? []);
  const unpaidParts = debts
    .flatMap(debt => listUnpaidParts(debt).map(part => ({...part, debt})))
    .sort((left, right) => left.date.localeCompare(right.date));
  const excess = {debt: debts.find(debt => debt.isCancelled) ?? debts[0], amountMinor: Infinity};
  let unappliedMinor = amountMinor;
  for (const part of [...unpaidParts, excess]) {
    const creditMinor = Math.min(part.amountMinor, unappliedMinor);
    part.debt.credits.set(id, (part.debt.credits.get(id) ?? 0) + creditMinor);
    unappliedMinor -= creditMinor;
  }
}

function recordOperation(
  record: BalanceRecord,
  {operationType, payload}: Operation,
  createdAt: string,
  {creditNotes}: Tables,
): void {
  const debt = 'saleId' in payload ? record.get(deriveEmiPlanId(payload.saleId)) : undefined;
  if (operationType === 'sale.create') {
    record.set(deriveEmiPlanId(payload.id), createDebt(payload, getDhakaDate(createdAt)));
  } else if (operationType === 'collection.create') {
    recordCollection(record, payload);
  } else if (operationType === 'collection.reverse') {
    record.forEach(({credits}) => credits.delete(payload.id));
  } else if (debt && operationType === 'sale.return' && !debt.isEmi) {
    const valueMinor = creditNotes.find(({id}) => id === payload.id)?.totalMinor ?? 0;
    const refundMinor = sumBy(payload.refunds, refund => refund.amountMinor);
    debt.credits.set(payload.id, Math.max(0, valueMinor - refundMinor));
  } else if (debt && (operationType === 'sale.return' || operationType === 'sale.void')) {
    debt.isCancelled = true;
  }
}

/** After an unnoticed restore, a collection can precede its sale. The server then defers it. */
function orderCollectionsAfterSales(
  results: SimulationContext['serverResults'],
): SimulationContext['serverResults'] {
  const operations = results.map(parseOperation);
  const planIds = operations.map(({operationType, payload}) =>
    operationType === 'sale.create' ? deriveEmiPlanId(payload.id) : null,
  );
  const saleIndexesByCollectionId = new Map<string, number>();
  for (const {operationType, payload} of operations) {
    if (operationType === 'collection.create') {
      const saleIndexes = payload.emiPlanIds.map(emiPlanId => planIds.indexOf(emiPlanId));
      saleIndexesByCollectionId.set(payload.id, Math.max(...saleIndexes));
    }
  }
  return operations
    .map(({payload}, index) => {
      const saleIndex = 'id' in payload ? saleIndexesByCollectionId.get(payload.id) : undefined;
      return {result: results[index], sortIndex: Math.max(index, (saleIndex ?? -1) + 1)};
    })
    .sort((left, right) => left.sortIndex - right.sortIndex)
    .map(({result}) => result);
}

/** Yields one message for each phone number with several customers or with a wrong balance. */
export function* checkBalances(
  tables: Tables,
  {serverResults}: SimulationContext,
): Generator<string> {
  const record: BalanceRecord = new Map();
  const recordedIds = new Set<string>();
  for (const result of orderCollectionsAfterSales(serverResults)) {
    if (result.status !== 'rejected' && !recordedIds.has(result.operationId)) {
      recordedIds.add(result.operationId);
      recordOperation(record, parseOperation(result), result.createdAt, tables);
    }
  }
  for (const phone of new Set(tables.customers.map(customer => customer.phone))) {
    const customers = tables.customers.filter(row => row.phone === phone && !row.mergedIntoId);
    if (customers.length !== 1) {
      yield `phone ${phone} has ${customers.length} customers`;
      continue;
    }
    const plans = tables.emiPlans.filter(plan => plan.customerId === customers[0].id);
    const storedMinor = sumBy(plans, plan => plan.balanceMinor);
    const debts = [...record.values()].filter(debt => debt.phone === phone);
    const recordedMinor = sumBy(debts.flatMap(listUnpaidParts), part => part.amountMinor);
    if (storedMinor !== recordedMinor) {
      yield `phone ${phone} has balanceMinor ${storedMinor}, but owes ${recordedMinor}`;
    }
  }
}
