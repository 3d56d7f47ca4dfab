import {TABLE_NAMES, type OperationResult, type RowKey} from '@torit/domain';
import {sql} from 'drizzle-orm';
import {bigint, index, integer, json, pgTable, primaryKey, text, uuid} from 'drizzle-orm/pg-core';
import {businesses} from './businessTables';
import {bytea} from './columnTypes';
import {defineTenantTable} from './defineTenantTable';
import {createTenantPolicy} from './tenantPolicy';

export const operationResults = defineTenantTable('operation_results', {
  result: json().$type<OperationResult>().notNull(),
});

export const deferredOperations = defineTenantTable('deferred_operations', {
  missingKey: json().$type<RowKey>().notNull(),
  interimKeys: json().$type<RowKey[]>().notNull(),
  encryptedOperation: bytea().notNull(),
});

export const documentCounters = defineTenantTable('document_counters', {
  seriesPrefix: text().notNull(),
  lastSeq: integer().notNull(),
});

/** One entry for each row that each operation wrote. An entry without a row is a tombstone. */
export const rowVersions = pgTable(
  'row_versions',
  {
    businessId: uuid()
      .notNull()
      .references(() => businesses.businessId, {onDelete: 'cascade'}),
    tableName: text({enum: TABLE_NAMES}).notNull(),
    rowId: uuid().notNull(),
    version: bigint({mode: 'number'}).notNull(),
  },
  table => [
    primaryKey({
      name: 'row_versions_pkey',
      columns: [table.businessId, table.tableName, table.rowId, table.version],
    }),
    // Without the predicate, the planner could also use this index for a lookup by row.
    index('row_versions_version_idx')
      .on(table.businessId, table.version)
      .where(sql`version > 0`),
    createTenantPolicy(),
  ],
);
