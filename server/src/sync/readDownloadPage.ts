import {
  FIELD_GROUPS,
  formatTableCursor,
  getBlankFields,
  parseTableCursor,
  RESTRICTED_TABLE_NAMES,
  SELLING_TABLE_NAMES,
  sumBy,
  type DownloadCursors,
  type FieldGroup,
  type TableChanges,
  type TableName,
} from '@torit/domain';
import type {IdPage, TenantTransaction} from '../store/store';
import {createTableChanges, readKeyChanges, readPlanDetails} from './tableChanges';
import {listHistoryEntries} from './versionPages';

/** About how many rows a plan has with its sale, lines, instalments and ledger. */
const ROWS_PER_PLAN = 10;
/** History is most of a download, and each page costs a round trip and a commit on the device. */
const HISTORY_PAGE_FACTOR = 3;

interface TablePage {
  changes: TableChanges[];
  /** Null after the table's last page. */
  nextAfterId: string | null;
}

function getNextAfterId(ids: string[], limit: number): string | null {
  return ids.length === limit ? ids[limit - 1] : null;
}

async function readOpenPlans(transaction: TenantTransaction, page: IdPage): Promise<TablePage> {
  const limit = Math.ceil(page.limit / ROWS_PER_PLAN);
  const plans = await transaction.listOpenPlans({...page, limit});
  const saleIds = plans.map(plan => plan.saleId);
  return {
    changes: [
      createTableChanges('emiPlans', plans),
      ...(await readPlanDetails(transaction, plans)),
    ],
    nextAfterId: getNextAfterId(saleIds, limit),
  };
}

async function readSellingRows(
  transaction: TenantTransaction,
  tableName: TableName,
  page: IdPage,
): Promise<TablePage> {
  if (tableName === 'emiPlans') {
    return readOpenPlans(transaction, page);
  }
  const rows =
    tableName === 'stockUnits'
      ? await transaction.listUnsoldUnits(page)
      : await transaction.listRows(tableName, page);
  const rowIds = rows.map(row => row.id);
  return {
    changes: [createTableChanges(tableName, rows)],
    nextAfterId: getNextAfterId(rowIds, page.limit),
  };
}

/** Omits the rows whose fields of `fieldGroups` are blank anyway, such as a sale's movements. */
async function readRestrictedRows(
  transaction: TenantTransaction,
  tableName: TableName,
  page: IdPage,
  fieldGroups: FieldGroup[],
): Promise<TablePage> {
  const blankEntries = Object.entries(getBlankFields(tableName, fieldGroups));
  const rows = blankEntries.length > 0 ? await transaction.listRows(tableName, page) : [];
  const rowIds = rows.map(row => row.id);
  const filledRows = rows.filter(row =>
    blankEntries.some(
      ([fieldName, blankValue]) => row[fieldName as keyof typeof row] !== blankValue,
    ),
  );
  return {
    changes: [createTableChanges(tableName, filledRows)],
    nextAfterId: getNextAfterId(rowIds, page.limit),
  };
}

/** Reads about `limit` rows of `tableNames`, in order, from the position of `cursorText`. */
async function readTables(
  tableNames: readonly TableName[],
  cursorText: string,
  limit: number,
  readTable: (tableName: TableName, page: IdPage) => Promise<TablePage>,
): Promise<{changes: TableChanges[]; nextCursor: string | null}> {
  const cursor = parseTableCursor(cursorText);
  const changes: TableChanges[] = [];
  for (const tableName of tableNames.slice(tableNames.indexOf(cursor.tableName))) {
    const afterId = tableName === cursor.tableName ? cursor.afterId : null;
    const remainingCount = limit - sumBy(changes, ({rows}) => rows.length);
    if (remainingCount <= 0) {
      return {changes, nextCursor: formatTableCursor({tableName, afterId})};
    }
    const page = await readTable(tableName, {afterId, limit: remainingCount});
    changes.push(...page.changes);
    if (page.nextAfterId !== null) {
      return {changes, nextCursor: formatTableCursor({tableName, afterId: page.nextAfterId})};
    }
  }
  return {changes, nextCursor: null};
}

/** Returns the next rows of the first stage that is running. `limit` is positive. */
export async function readDownloadPage(
  transaction: TenantTransaction,
  cursors: DownloadCursors,
  limit: number,
  withheldFieldGroups: FieldGroup[],
): Promise<{changes: TableChanges[]; cursors: DownloadCursors}> {
  if (cursors.sellingCursor !== null) {
    const {changes, nextCursor} = await readTables(
      SELLING_TABLE_NAMES,
      cursors.sellingCursor,
      limit,
      (tableName, page) => readSellingRows(transaction, tableName, page),
    );
    return {changes, cursors: {...cursors, sellingCursor: nextCursor}};
  }
  if (cursors.restrictedCursor !== null) {
    const fieldGroups = FIELD_GROUPS.filter(group => !withheldFieldGroups.includes(group));
    const {changes, nextCursor} = await readTables(
      RESTRICTED_TABLE_NAMES,
      cursors.restrictedCursor,
      limit,
      (tableName, page) => readRestrictedRows(transaction, tableName, page, fieldGroups),
    );
    return {changes, cursors: {...cursors, restrictedCursor: nextCursor}};
  }
  const historyLimit = limit * HISTORY_PAGE_FACTOR;
  const entries = await listHistoryEntries(transaction, cursors.historyCursor ?? 0, historyLimit);
  const historyCursor =
    entries.length >= historyLimit ? entries[historyLimit - 1].version - 1 : null;
  return {
    changes: await readKeyChanges(transaction, entries),
    cursors: {...cursors, historyCursor},
  };
}
