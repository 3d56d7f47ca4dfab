// A business has one stored part per index, so abandoned uploads cannot accumulate.
import {createHash} from 'node:crypto';
import {ApiError, deriveId, type StatementPartResponse, type StatementRow} from '@torit/domain';
import {runWithBusinessLock} from '../shop/businessLock';
import type {Store, TenantTransaction} from '../store/store';

export function hashStatementRows(rows: StatementRow[]): string {
  return createHash('sha256').update(JSON.stringify(rows)).digest('hex');
}

function derivePartId(businessId: string, partIndex: number): string {
  return deriveId(businessId, `statementPart/${partIndex}`);
}

export async function saveStatementPart(
  store: Store,
  businessId: string,
  partIndex: number,
  rows: StatementRow[],
): Promise<StatementPartResponse> {
  const partHash = hashStatementRows(rows);
  await runWithBusinessLock(store, businessId, transaction =>
    transaction.upsertRow('statementParts', {
      id: derivePartId(businessId, partIndex),
      partHash,
      rows,
    }),
  );
  return {partHash};
}

/** Returns the rows of the parts in order and deletes the parts. Another upload may have replaced one. */
export async function consumeStatementParts(
  transaction: TenantTransaction,
  partHashes: string[],
): Promise<StatementRow[]> {
  const rowsByPart: StatementRow[][] = [];
  for (const [partIndex, partHash] of partHashes.entries()) {
    const partId = derivePartId(transaction.businessId, partIndex);
    const part = await transaction.getRow('statementParts', partId);
    if (part?.partHash !== partHash) {
      throw new ApiError('invalid_request', `partHashes[${partIndex}] matches no stored part`);
    }
    rowsByPart.push(part.rows);
    await transaction.deleteRow('statementParts', partId);
  }
  return rowsByPart.flat();
}
