import {
  formatProvisionalNumber,
  formatSeriesPrefix,
  getFiscalYear,
  LIMITS,
  PAYLOAD_VERSION,
  type DocumentSeries,
  type OperationResult,
  type OutboxOp,
  type PushResponse,
  type Role,
} from '@torit/domain';
import type {ApiClient} from '../../src/sync/apiClient';
import type {RandomGenerator} from '../fixtures';
import type {PlannedOperation} from './plan';

/** Returns one device's `operations` as its outbox holds them, with their provisional numbers. */
export function buildOutbox(
  operations: PlannedOperation[],
  deviceNumber: number,
  staffIds: Record<Role, string>,
  random: RandomGenerator,
): OutboxOp[] {
  const lastSeqBySeries = new Map<string, number>();

  function numberPayload({operationType, payload, createdAt}: PlannedOperation): object {
    if (operationType !== 'sale.create' && operationType !== 'sale.return') {
      return payload;
    }
    const series: DocumentSeries = {
      documentType: operationType === 'sale.create' ? 'receipt' : 'creditNote',
      branchCode: payload.seller.branchCode,
      fiscalYear: getFiscalYear(createdAt),
    };
    const seriesPrefix = formatSeriesPrefix(series);
    const deviceSeq = (lastSeqBySeries.get(seriesPrefix) ?? 0) + 1;
    lastSeqBySeries.set(seriesPrefix, deviceSeq);
    return {...payload, provisionalNo: formatProvisionalNumber(series, deviceNumber, deviceSeq)};
  }

  return operations.map(operation => ({
    id: random.generateId(),
    operationType: operation.operationType,
    payloadVersion: PAYLOAD_VERSION,
    payload: numberPayload(operation),
    authorId: staffIds[operation.authorRole],
    createdAt: operation.createdAt.toISOString(),
    changedKeys: [],
  }));
}

/** Throws unless the server gives every operation `expectedStatus`. */
export async function uploadOutbox(
  client: ApiClient,
  outbox: OutboxOp[],
  expectedStatus: OperationResult['status'],
): Promise<void> {
  for (let offset = 0; offset < outbox.length; offset += LIMITS.pushOperationCount) {
    const operations = outbox.slice(offset, offset + LIMITS.pushOperationCount);
    const {results} = await client.sendRequest<PushResponse>('POST', '/sync/outbox', {operations});
    for (const [index, result] of results.entries()) {
      if (result.status !== expectedStatus) {
        const {operationType} = operations[index];
        throw new Error(
          `${operationType} returned ${JSON.stringify(result)}, expected status ${expectedStatus}`,
        );
      }
    }
  }
}
