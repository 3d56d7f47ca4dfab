import {deriveId, outboxOpSchema, type OutboxOp} from '@torit/domain';
import type {DataCipher} from '../security/dataCipher';
import {REMOVED_IDENTITY} from '../tradeIns/sellerIdentities';

/** Omits each input that is not an operation. */
export function parseOutboxOps(inputs: unknown[]): OutboxOp[] {
  return inputs.flatMap(input => outboxOpSchema.safeParse(input).data ?? []);
}

/** Returns what a replay needs of `outboxOp`, without NID data. */
export function createRetainedOperation(outboxOp: OutboxOp): OutboxOp {
  const {operationType, payload} = outboxOp;
  return {
    ...outboxOp,
    payload:
      operationType === 'tradeIn.create' ? {...(payload as object), ...REMOVED_IDENTITY} : payload,
    changedKeys: [],
  };
}

/**
 * Returns a keyed hash of the operation, author included. A replay runs only an operation whose
 * hash is in a journal entry, so it needs no second authorization.
 */
export function deriveContentId(cipher: DataCipher, outboxOp: OutboxOp): string {
  return deriveId(
    outboxOp.id,
    cipher.hashSecret(JSON.stringify(createRetainedOperation(outboxOp))),
  );
}
