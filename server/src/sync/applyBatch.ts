import {
  idSchema,
  outboxOpSchema,
  type OperationResult,
  type pushRequestSchema,
  type RowKey,
} from '@torit/domain';
import type {z} from 'zod';
import type {NewJournalEntry} from '../recovery/journal';
import type {TenantTransaction} from '../store/store';
import {executeOperation, type BatchContext} from './executeOperation';

export type OperationInput = z.output<typeof pushRequestSchema>['operations'][number];

interface InputResult {
  result: OperationResult;
  /** The synced rows that the server wrote. */
  changedKeys: RowKey[];
  /** Null if the operation is rejected or was committed earlier. */
  journalEntry: NewJournalEntry | null;
}

interface AppliedBatch {
  results: OperationResult[];
  /** For each operation, the rows that the server or the device wrote. */
  keyGroups: RowKey[][];
  journalEntries: NewJournalEntry[];
}

function createUnappliedResult(result: OperationResult): InputResult {
  return {result, changedKeys: [], journalEntry: null};
}

async function readStoredResults(
  transaction: TenantTransaction,
  inputs: OperationInput[],
): Promise<Map<string, OperationResult>> {
  const operationIds = inputs.flatMap(input => idSchema.safeParse(input.id).data ?? []);
  const rows = await transaction.getRows('operationResults', operationIds);
  return new Map(rows.map(row => [row.id, row.result]));
}

/** Read apart from the rest of the operation, so that an invalid one is also corrected. */
function readDeviceKeys(input: OperationInput): RowKey[] {
  return outboxOpSchema.shape.changedKeys.safeParse(input.changedKeys).data ?? [];
}

/** Calls `executeInput` for each operation id that has no stored result, and stores the new results. */
async function applyInputs(
  transaction: TenantTransaction,
  inputs: OperationInput[],
  executeInput: (input: OperationInput) => Promise<InputResult>,
): Promise<AppliedBatch> {
  const committedResults = await readStoredResults(transaction, inputs);
  const newResults: OperationResult[] = [];
  const batch: AppliedBatch = {results: [], keyGroups: [], journalEntries: []};
  for (const input of inputs) {
    const committedResult = committedResults.get(input.id);
    const {result, changedKeys, journalEntry} = committedResult
      ? createUnappliedResult(committedResult)
      : await executeInput(input);
    batch.results.push(result);
    batch.keyGroups.push([...changedKeys, ...readDeviceKeys(input)]);
    // A rejection is not stored, so that the owner can retry the operation.
    if (journalEntry) {
      committedResults.set(result.operationId, result);
      newResults.push(result);
      batch.journalEntries.push(journalEntry);
    }
  }
  await transaction.insertRows(
    'operationResults',
    newResults.map(result => ({id: result.operationId, result})),
  );
  return batch;
}

/**
 * Applies `inputs` in order. An operation that throws writes nothing, and `onError` returns its
 * result or rethrows. That is rare, so a batch first runs without a savepoint for each operation.
 */
export async function applyBatch(
  context: BatchContext,
  inputs: OperationInput[],
  isTransientError: (error: unknown) => boolean,
  onError: (operationId: string, error: unknown) => OperationResult,
): Promise<AppliedBatch> {
  const {transaction} = context;
  try {
    return await transaction.runInSavepoint(() =>
      applyInputs(transaction, inputs, input => executeOperation(context, input)),
    );
  } catch (batchError) {
    if (isTransientError(batchError)) {
      throw batchError;
    }
    return applyInputs(transaction, inputs, input =>
      transaction
        .runInSavepoint(() => executeOperation(context, input))
        .catch(error => createUnappliedResult(onError(input.id, error))),
    );
  }
}
