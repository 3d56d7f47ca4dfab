import type {RecoveryRequest, RecoveryStep, RowKey} from '@torit/domain';
import {assertBusinessNotDeleted} from '../auth/requestCredentials';
import type {DataCipher} from '../security/dataCipher';
import type {TenantTransaction} from '../store/store';
import {assignVersions} from '../sync/assignVersions';
import {createRecoveryError} from './checkpoints';
import {decryptEnvelope} from './envelopes';
import {recordCommit} from './journal';

/**
 * Creates a business again that was created after the backup, from the first record of the device
 * that created it. Throws `recovery_required` for another record, and while the slug is taken.
 */
export async function restoreBusiness(
  cipher: DataCipher,
  transaction: TenantTransaction,
  request: RecoveryRequest,
): Promise<RecoveryStep> {
  const {businessId} = transaction;
  await assertBusinessNotDeleted(transaction);
  if (request.stepType !== 'uploadFirstRecord') {
    return {stepType: 'uploadFirstRecord'};
  }
  const entries = request.records.flatMap(
    ({encryptedRecord}) =>
      decryptEnvelope(cipher, businessId, 'record', encryptedRecord)?.entries ?? [],
  );
  for (const {id, event} of entries) {
    if (
      event.eventType === 'businessCreated' &&
      (await transaction.insertBusiness(event.membership.business))
    ) {
      const {branches, staff} = event.membership;
      await transaction.insertRows('branches', branches);
      await transaction.insertRows('staff', [staff]);
      await assignVersions(transaction, [
        {tableName: 'businesses', rowId: businessId},
        ...branches.map<RowKey>(branch => ({tableName: 'branches', rowId: branch.id})),
        {tableName: 'staff', rowId: staff.id},
      ]);
      await recordCommit(transaction, [{id, event}]);
      return {stepType: 'poll'};
    }
  }
  throw createRecoveryError(businessId);
}
