// A device without a cursor pulls changes from the latest version on, and downloads the older rows
// beside them, in stages.
import {z} from 'zod';
import {FIELD_GROUPS, listRestrictedTables} from '../entities/restrictedFields';
import type {TableName} from '../entities/tables';
import {idSchema} from '../validation/fields';

/**
 * What selling needs, in download order. `stockUnits` omits sold units, and `emiPlans` has only the
 * open plans, each with its sale, instalments and ledger.
 */
export const SELLING_TABLE_NAMES: readonly TableName[] = [
  'businesses',
  'branches',
  'staff',
  'emiTenures',
  'products',
  'bulkStocks',
  'stockUnits',
  'customers',
  'emiPlans',
];

export const RESTRICTED_TABLE_NAMES: readonly TableName[] = listRestrictedTables(FIELD_GROUPS);

/** The position in each stage, or null if it is not running. A page advances the first that runs. */
export interface DownloadCursors {
  /** A table cursor over `SELLING_TABLE_NAMES`. */
  sellingCursor: string | null;
  /** A table cursor over `RESTRICTED_TABLE_NAMES`, for a device that has gained a field group. */
  restrictedCursor: string | null;
  /** The highest version that the device lacks. History arrives newest first. */
  historyCursor: number | null;
}

export interface TableCursor {
  tableName: TableName;
  afterId: string | null;
}

export function formatTableCursor({tableName, afterId}: TableCursor): string {
  return afterId === null ? tableName : `${tableName}.${afterId}`;
}

export function parseTableCursor(cursorText: string): TableCursor {
  const [tableName, afterId = null] = cursorText.split('.');
  return {tableName: tableName as TableName, afterId};
}

export function isDownloadRunning(cursors: DownloadCursors): boolean {
  const {sellingCursor, restrictedCursor, historyCursor} = cursors;
  return sellingCursor !== null || restrictedCursor !== null || historyCursor !== null;
}

function createTableCursorSchema(tableNames: readonly TableName[]): z.ZodType<string | null> {
  return z
    .string()
    .refine(cursorText => {
      const {tableName, afterId} = parseTableCursor(cursorText);
      return tableNames.includes(tableName) && idSchema.nullable().safeParse(afterId).success;
    }, 'cursor was not returned by this server')
    .nullable()
    .default(null);
}

const versionSchema = z.coerce.number().int().min(0);

/** The query of `GET /sync/changes`. */
export const changesQuerySchema = z.object({
  cursor: versionSchema.default(0),
  sellingCursor: createTableCursorSchema(SELLING_TABLE_NAMES),
  restrictedCursor: createTableCursorSchema(RESTRICTED_TABLE_NAMES),
  historyCursor: versionSchema.nullable().default(null),
});
export type ChangesQuery = z.output<typeof changesQuerySchema>;
