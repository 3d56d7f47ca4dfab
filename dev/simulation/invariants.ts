// Each check yields one message per violation.
import {
  deriveId,
  getFiscalYear,
  sumBy,
  TABLE_NAMES,
  type OperationType,
  type RejectionReason,
} from '@torit/domain';
import {countFaultyPieces} from './claimInvariants';
import type {SimulationContext} from './context';
import type {Tables} from './tables';

type Violations = Generator<string>;

/** No concurrent change explains these reasons for an operation that a device accepted. */
const DEFECT_REASONS: RejectionReason[] = [
  'already_exists',
  'invalid_operation',
  'processing_failed',
  'role_required',
  'unknown_author',
  'unverified_author',
];

/** These move neither money nor goods. The rejection of any other operation is a violation. */
export const REJECTABLE_OPERATION_TYPES: string[] = [
  'sale.resolve',
  'product.update',
  'customer.update',
] satisfies OperationType[];

/** Sorts each object's keys, whose order differs between SQLite and PostgreSQL. */
function serializeCanonically(value: unknown): string {
  return JSON.stringify(value, (_key, field) =>
    typeof field === 'object' && field !== null && !Array.isArray(field)
      ? Object.fromEntries(Object.entries(field).sort(([left], [right]) => (left < right ? -1 : 1)))
      : field,
  );
}

export function* checkResults({serverResults}: SimulationContext): Violations {
  const committedResults = new Map<string, string>();
  for (const result of serverResults) {
    const {operationId, operationType, restoreCount} = result;
    const resultKey = `${operationId}/${restoreCount}`;
    // hasLostToken describes the request, and can differ when an operation is resent.
    const serializedResult = serializeCanonically({...result, hasLostToken: undefined});
    if (result.status === 'rejected') {
      if (
        !REJECTABLE_OPERATION_TYPES.includes(operationType) ||
        (DEFECT_REASONS.includes(result.reason) &&
          !(result.hasLostToken && result.reason === 'unverified_author'))
      ) {
        yield `${operationType} ${operationId} was rejected as ${result.reason}`;
      }
    } else if (!committedResults.has(resultKey)) {
      committedResults.set(resultKey, serializedResult);
    } else if (committedResults.get(resultKey) !== serializedResult) {
      yield `${operationType} ${operationId} was committed with results ${committedResults.get(resultKey)} and ${serializedResult}`;
    }
  }
}

export function* checkSales(
  {sales, saleLines, payments}: Tables,
  confirmedSaleTotals: Map<string, number>,
): Violations {
  const provisionalNumberCount = new Set(sales.map(sale => sale.provisionalNo)).size;
  if (sales.length !== confirmedSaleTotals.size || provisionalNumberCount !== sales.length) {
    yield `${confirmedSaleTotals.size} confirmed sales gave ${sales.length} rows with ${provisionalNumberCount} provisional numbers`;
  }
  for (const sale of sales) {
    const totalsMinor = [
      confirmedSaleTotals.get(sale.id),
      sale.totalMinor,
      sumBy(
        saleLines.filter(line => line.saleId === sale.id),
        line => line.totalMinor,
      ),
      sumBy(
        payments.filter(payment => payment.saleId === sale.id && payment.paymentType === 'sale'),
        payment => payment.amountMinor,
      ),
    ];
    if (new Set(totalsMinor).size > 1) {
      yield `sale ${sale.id} has confirmed, stored, line and payment totals ${totalsMinor}`;
    }
    if (sale.syncState !== (sale.receiptNo === null ? 'conflict' : 'synced')) {
      yield `sale ${sale.id} has syncState ${sale.syncState} and receiptNo ${sale.receiptNo}`;
    }
    if (sale.receiptNo && !sale.receiptNo.includes(getFiscalYear(new Date(sale.createdAt)))) {
      yield `sale ${sale.id} has createdAt ${sale.createdAt} and receiptNo ${sale.receiptNo}`;
    }
  }
}

/**
 * A device keeps every proof that it needs, whoever switches or signs out. Only a restore can void
 * one, by losing a sign-in before any device has synced it.
 */
export function* checkAuthors(
  {flaggedOperations}: Tables,
  {serverResults}: SimulationContext,
): Violations {
  const unprovenResults = serverResults.filter(result => result.hasLostToken);
  for (const {id, operationType, reason} of flaggedOperations) {
    if (
      (reason === 'unverified_author' || reason === 'unverified_approver') &&
      !unprovenResults.some(({operationId}) => id === deriveId(operationId, `flag/${reason}/0`))
    ) {
      yield `${operationType} is flagged as ${reason}`;
    }
  }
}

/** A series has no gap, apart from the numbers that a recovery has reported as lost. */
export function* checkSeries({sales, creditNotes, flaggedOperations}: Tables): Violations {
  for (const {id, saleId, creditNoteNo} of creditNotes) {
    const sale = sales.find(candidate => candidate.id === saleId);
    if ((creditNoteNo === null) !== (sale?.receiptNo === null)) {
      yield `credit note ${id} has creditNoteNo ${creditNoteNo}, but its sale has ${sale?.receiptNo}`;
    }
  }
  const documentNumbers = [
    ...sales.flatMap(sale => sale.receiptNo ?? []),
    ...creditNotes.flatMap(creditNote => creditNote.creditNoteNo ?? []),
    ...flaggedOperations.flatMap(flag => (flag.reason === 'number_lost' && flag.detail) || []),
  ];
  const lastSeqByPrefix = new Map<string, number>();
  for (const documentNo of documentNumbers.sort()) {
    const seriesPrefix = documentNo.slice(0, -6);
    const seq = Number(documentNo.slice(-6));
    const lastSeq = lastSeqByPrefix.get(seriesPrefix) ?? 0;
    if (seq !== lastSeq + 1) {
      yield `documentNo ${documentNo} follows seq ${lastSeq}`;
    }
    lastSeqByPrefix.set(seriesPrefix, seq);
  }
}

/** A unit may be in a later valid sale only after a trade-in or a replacement brought it back. */
export function* checkUnits({stockUnits, unitEvents, sales, saleLines}: Tables): Violations {
  const validSaleIds = new Set(sales.filter(sale => !sale.voided).map(sale => sale.id));
  const validLines = saleLines.filter(
    line => validSaleIds.has(line.saleId) && !line.hasConflict && line.returnedQty === 0,
  );
  for (const unit of stockUnits) {
    const saleCount = validLines.filter(line => line.stockUnitId === unit.id).length;
    const reacquisitionCount = unitEvents.filter(
      event =>
        event.stockUnitId === unit.id &&
        ['traded_in', 'replaced'].includes(event.eventType) &&
        event.eventIndex > 0,
    ).length;
    const isWithCustomer = unit.status === 'sold' || unit.status === 'rma';
    if (saleCount > reacquisitionCount + (isWithCustomer ? 1 : 0)) {
      yield `unit ${unit.serial} has status ${unit.status} and is in ${saleCount} valid sales`;
    }
    if (isWithCustomer !== validLines.some(line => line.id === unit.currentSaleLineId)) {
      yield `unit ${unit.serial} has status ${unit.status} and currentSaleId ${unit.currentSaleId}`;
    }
  }
}

export function* checkBulkStock({
  rmaClaims,
  bulkStocks,
  stockMovements,
  sales,
  saleLines,
}: Tables): Violations {
  for (const {productId, branchId, qty} of bulkStocks) {
    const movements = stockMovements.filter(
      movement => movement.productId === productId && movement.branchId === branchId,
    );
    const movementSum = sumBy(movements, movement => movement.pieceDelta);
    if (qty !== movementSum) {
      yield `product ${productId} has qty ${qty}, but its movements sum to ${movementSum}`;
    }
  }
  for (const sale of sales) {
    const bulkLines = saleLines.filter(
      line => line.saleId === sale.id && line.stockUnitId === null && !line.isService,
    );
    const movements = stockMovements.filter(movement => movement.referenceId === sale.id);
    const soldCount = sumBy(bulkLines, line =>
      sale.voided ? countFaultyPieces(rmaClaims, line) : line.qty * line.piecesPerUnit,
    );
    const movementSum = sumBy(movements, movement => movement.pieceDelta);
    if (soldCount + movementSum !== 0) {
      yield `sale ${sale.id} has ${soldCount} pieces, but its movements sum to ${movementSum}`;
    }
  }
}

export function* checkReturns({sales, saleLines, creditNoteLines}: Tables): Violations {
  const voidedSaleIds = new Set(sales.filter(sale => sale.voided).map(sale => sale.id));
  for (const {id, saleId, qty, returnedQty} of saleLines) {
    if (returnedQty > 0 && voidedSaleIds.has(saleId)) {
      yield `line ${id} is credited by both a void and a return`;
    }
    const creditedQty = sumBy(
      creditNoteLines.filter(line => line.saleLineId === id),
      line => line.qty,
    );
    if (creditedQty !== returnedQty || returnedQty > qty) {
      yield `line ${id} has qty ${qty}, returnedQty ${returnedQty} and creditedQty ${creditedQty}`;
    }
  }
}

/** A credit never exceeds its issued value, and the owner is told of every poisha used beyond it. */
export function* checkCredits({payments, flaggedOperations}: Tables): Violations {
  const creditRows = payments.filter(payment => payment.method === 'credit');
  let overdrawnMinor = 0;
  for (const issuingRow of creditRows.filter(row => row.id === row.creditId)) {
    const usedMinor = sumBy(creditRows, row =>
      row.creditId === issuingRow.id && row !== issuingRow ? row.amountMinor : 0,
    );
    if (usedMinor < 0) {
      yield `credit ${issuingRow.id} has usedMinor ${usedMinor}`;
    }
    overdrawnMinor += Math.max(0, usedMinor + issuingRow.amountMinor);
  }
  const flaggedMinor = sumBy(flaggedOperations, ({reason, amountMinor}) =>
    reason === 'credit_exceeded' ? (amountMinor ?? 0) : 0,
  );
  if (flaggedMinor < overdrawnMinor) {
    yield `credits have overdrawnMinor ${overdrawnMinor}, but flaggedMinor is ${flaggedMinor}`;
  }
}

export function* checkConvergence(serverTables: Tables, deviceTables: Tables[]): Violations {
  for (const [deviceIndex, tables] of deviceTables.entries()) {
    for (const tableName of TABLE_NAMES) {
      if (
        serializeCanonically(tables[tableName]) !== serializeCanonically(serverTables[tableName])
      ) {
        yield `table ${tableName} of device ${deviceIndex} differs from the server's`;
      }
    }
  }
}
