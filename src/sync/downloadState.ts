import {
  needsFieldGroup,
  parseTableCursor,
  RESTRICTED_TABLE_NAMES,
  SELLING_TABLE_NAMES,
  type ChangesPage,
  type DownloadCursors,
  type Role,
  type TableName,
} from '@torit/domain';
import type {deviceState} from '../database/schema';

export type DownloadState = Pick<
  typeof deviceState.$inferSelect,
  | keyof DownloadCursors
  | 'pullCursor'
  | 'withheldFieldGroups'
  | 'pendingFieldGroups'
  | 'lastSyncedAt'
>;

/**
 * Each level includes those before it. `selling`: settings, staff, products, current stock, customers
 * and open plans. `history`: every row. `all`: also the costs and seller details that a role may see.
 */
export type RequiredData = 'selling' | 'history' | 'all';

export interface DownloadProgress {
  stage: 'selling' | 'history' | 'restricted';
  /** Of `stage`, from 0 to 1. */
  completedFraction: number;
}

export class DownloadIncompleteError extends Error {}

type Cursors = DownloadCursors & {pullCursor: number};

function advanceCursors(state: DownloadState, page: ChangesPage): Cursors {
  if (state.pullCursor > 0) {
    return {pullCursor: page.cursor, ...page.downloadCursors};
  }
  const {cursor, latestVersion} = page;
  if (cursor >= latestVersion) {
    return {pullCursor: cursor, sellingCursor: null, restrictedCursor: null, historyCursor: null};
  }
  // The shop exceeds one page. An unfinished stage restarts, as the changes since its start are lost.
  return {
    pullCursor: latestVersion,
    sellingCursor: state.sellingCursor === null ? null : SELLING_TABLE_NAMES[0],
    restrictedCursor: state.restrictedCursor === null ? null : RESTRICTED_TABLE_NAMES[0],
    historyCursor: latestVersion,
  };
}

/** Returns the cursors and the pending field groups of a device that has stored `page`. */
export function advanceDownload(
  state: DownloadState,
  page: ChangesPage,
): Cursors & Pick<DownloadState, 'pendingFieldGroups'> {
  const cursors = advanceCursors(state, page);
  const gainedGroups = state.withheldFieldGroups.filter(
    group => !page.withheldFieldGroups.includes(group),
  );
  if (gainedGroups.length > 0) {
    return {
      ...cursors,
      restrictedCursor: RESTRICTED_TABLE_NAMES[0],
      pendingFieldGroups: [...new Set([...state.pendingFieldGroups, ...gainedGroups])],
    };
  }
  const pendingFieldGroups = cursors.restrictedCursor === null ? [] : state.pendingFieldGroups;
  return {...cursors, pendingFieldGroups};
}

/** Returns whether a field that `roles` may see is blank in some stored row. */
export function lacksRestrictedFields(state: DownloadState, roles: readonly Role[]): boolean {
  return [...state.withheldFieldGroups, ...state.pendingFieldGroups].some(group =>
    needsFieldGroup(roles, group),
  );
}

function calculateTableFraction(
  tableNames: readonly TableName[],
  cursorText: string | null,
): number {
  const tableIndex =
    cursorText === null ? 0 : tableNames.indexOf(parseTableCursor(cursorText).tableName);
  return tableIndex / tableNames.length;
}

function calculateHistoryFraction({pullCursor, historyCursor}: DownloadState): number {
  return historyCursor !== null && historyCursor < pullCursor ? 1 - historyCursor / pullCursor : 0;
}

/**
 * Returns the first stage that `requiredData` waits for, or null if nothing is missing. A device
 * that downloads again after an upgrade misses nothing, because it keeps its rows meanwhile.
 */
export function getDownloadProgress(
  state: DownloadState,
  requiredData: RequiredData,
  roles: readonly Role[],
): DownloadProgress | null {
  const {sellingCursor, restrictedCursor, lastSyncedAt} = state;
  if (sellingCursor !== null) {
    const completedFraction = calculateTableFraction(SELLING_TABLE_NAMES, sellingCursor);
    return {stage: 'selling', completedFraction};
  }
  if (requiredData !== 'selling' && lastSyncedAt === null) {
    return {stage: 'history', completedFraction: calculateHistoryFraction(state)};
  }
  if (requiredData === 'all' && lacksRestrictedFields(state, roles)) {
    const completedFraction = calculateTableFraction(RESTRICTED_TABLE_NAMES, restrictedCursor);
    return {stage: 'restricted', completedFraction};
  }
  return null;
}
