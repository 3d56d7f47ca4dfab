import {
  isDownloadRunning,
  listWithheldFieldGroups,
  PAYLOAD_VERSION,
  type ChangesPage,
  type ChangesQuery,
  type EmiPlan,
  type FieldGroup,
  type TableChanges,
} from '@torit/domain';
import type {Session} from '../auth/sessions';
import {getTimestamp, type ServerContext} from '../serverContext';
import type {TenantTransaction} from '../store/store';
import {readDownloadPage} from './readDownloadPage';
import {listDistinctKeys} from './rowKeys';
import {readKeyChanges, readPlanDetails, withholdFields} from './tableChanges';
import {listChangedEntries, listLinkedEntries} from './versionPages';

type PageContent = Pick<ChangesPage, 'changes' | 'cursor' | 'latestVersion' | 'downloadCursors'>;

function listOpenPlans(changes: TableChanges[]): EmiPlan[] {
  return changes
    .flatMap(({tableName, rows}) => (tableName === 'emiPlans' ? (rows as EmiPlan[]) : []))
    .filter(plan => plan.balanceMinor > 0);
}

/**
 * Returns the changes after `cursor`, and fills the rest of the page with the rows of a download.
 * `transaction` must be a snapshot, so that the rows are those of the listed versions.
 */
async function readPageContent(
  transaction: TenantTransaction,
  {cursor, ...downloadCursors}: ChangesQuery,
  pageSize: number,
  withheldFieldGroups: FieldGroup[],
): Promise<PageContent> {
  const latestVersion = await transaction.getLatestVersion();
  // After a restore, the cursor of a device without a checkpoint can exceed the latest version.
  const afterVersion = cursor > latestVersion ? 0 : cursor;
  const entries = await listChangedEntries(transaction, afterVersion, pageSize);
  const nextCursor = entries.at(-1)?.version ?? afterVersion;
  // A page from version 0 either holds the whole shop or is followed by a download.
  const linkedEntries =
    afterVersion > 0 && nextCursor < latestVersion
      ? await listLinkedEntries(transaction, entries, nextCursor)
      : [];
  const content: PageContent = {
    changes: await readKeyChanges(transaction, listDistinctKeys([...entries, ...linkedEntries])),
    cursor: nextCursor,
    latestVersion,
    downloadCursors,
  };
  if (!isDownloadRunning(downloadCursors)) {
    return content;
  }
  // A reversal can reopen a plan whose other rows the download has not reached.
  content.changes.push(...(await readPlanDetails(transaction, listOpenPlans(content.changes))));
  const limit = pageSize - entries.length;
  if (limit > 0) {
    const page = await readDownloadPage(transaction, downloadCursors, limit, withheldFieldGroups);
    content.changes.push(...page.changes);
    content.downloadCursors = page.cursors;
  }
  return content;
}

export async function readChangesPage(
  {store, clock, pageSize}: ServerContext,
  {businessId, latestVersion, provenStaff}: Session,
  query: ChangesQuery,
): Promise<Omit<ChangesPage, 'journalUpdate'>> {
  const {cursor, ...downloadCursors} = query;
  const withheldFieldGroups = listWithheldFieldGroups(provenStaff.flatMap(staff => staff.roles));
  // Most polls find no change, and need no second transaction.
  const isIdle = cursor === latestVersion && !isDownloadRunning(downloadCursors);
  const content: PageContent = isIdle
    ? {changes: [], cursor, latestVersion, downloadCursors}
    : await store.readSnapshot(businessId, transaction =>
        readPageContent(transaction, query, pageSize, withheldFieldGroups),
      );
  return {
    ...content,
    changes: content.changes
      .filter(({rows, deletedIds}) => rows.length > 0 || deletedIds.length > 0)
      .map(changes => withholdFields(changes, withheldFieldGroups)),
    withheldFieldGroups,
    serverTime: getTimestamp(clock),
    payloadVersion: PAYLOAD_VERSION,
  };
}
