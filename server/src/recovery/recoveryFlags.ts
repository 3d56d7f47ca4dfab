// The caller of each function holds the business lock and records a commit.
import {
  deriveId,
  formatDocumentNumber,
  RESTORE_OPERATION_TYPE,
  type FlaggedOperation,
  type RecoveryFlagReason,
} from '@torit/domain';
import type {JournalEvent} from '../store/recoveryRows';
import type {TenantTransaction} from '../store/store';
import {assignVersions} from '../sync/assignVersions';
import type {NewJournalEntry} from './journal';

type FlagFields = Partial<FlaggedOperation> & Pick<FlaggedOperation, 'createdAt'>;

/** `subject` is what the flag is about, such as a number. A subject is flagged once per reason. */
export function deriveFlagId(
  {businessId}: TenantTransaction,
  reason: RecoveryFlagReason,
  subject: string,
): string {
  return deriveId(businessId, `flag/${reason}/${subject}`);
}

export async function insertRecoveryFlag(
  transaction: TenantTransaction,
  reason: RecoveryFlagReason,
  subject: string,
  fields: FlagFields,
): Promise<void> {
  const id = deriveFlagId(transaction, reason, subject);
  if (await transaction.getRow('flaggedOperations', id)) {
    return;
  }
  await transaction.insertRows('flaggedOperations', [
    {
      id,
      reason,
      operationType: RESTORE_OPERATION_TYPE,
      detail: null,
      amountMinor: null,
      items: [],
      referenceId: null,
      // Names no staff member.
      staffId: transaction.businessId,
      isReviewed: false,
      ...fields,
    },
  ]);
  await assignVersions(transaction, [{tableName: 'flaggedOperations', rowId: id}]);
}

export async function deleteFlags(
  transaction: TenantTransaction,
  flagIds: string[],
): Promise<void> {
  for (const {id} of await transaction.getRows('flaggedOperations', flagIds)) {
    await transaction.deleteRow('flaggedOperations', id);
    await assignVersions(transaction, [{tableName: 'flaggedOperations', rowId: id}]);
  }
}

/** An operation that numbered a document is reported by that number instead. */
export async function flagLostEntry(
  transaction: TenantTransaction,
  {id, event}: NewJournalEntry,
): Promise<void> {
  if (
    event.eventType === 'operationApplied' &&
    event.issuedNumbers.length === 0 &&
    event.operationType !== 'flag.review'
  ) {
    const {operationType, authorId: staffId, createdAt} = event;
    await insertRecoveryFlag(transaction, 'operation_lost', id, {
      operationType,
      staffId,
      createdAt,
    });
  }
}

function listDocumentNumbers(event: JournalEvent): string[] {
  return 'issuedNumbers' in event
    ? event.issuedNumbers.map(({series, seq}) => formatDocumentNumber(series, seq))
    : [];
}

/** Withdraws the reports that the operations and numbers of `entries` are lost. */
export function deleteLossFlags(
  transaction: TenantTransaction,
  entries: NewJournalEntry[],
): Promise<void> {
  return deleteFlags(
    transaction,
    entries.flatMap(({id, event}) => [
      deriveFlagId(transaction, 'operation_lost', id),
      ...listDocumentNumbers(event).map(documentNo =>
        deriveFlagId(transaction, 'number_lost', documentNo),
      ),
    ]),
  );
}
