import {and, between, desc, eq, gt, max, sql} from 'drizzle-orm';
import {alias} from 'drizzle-orm/pg-core';
import type {VersionStore} from '../store';
import type {Connection} from './connection';
import {matchBusiness} from './rowQueries';
import {rowVersions} from './schema/syncTables';

/** Selects the business's entries, with the literal condition of the partial index on `version`. */
export const VERSION_INDEX_CONDITION = and(
  matchBusiness(rowVersions),
  sql`${rowVersions.version} > 0`,
);

export function createPostgresVersionStore(
  {database, executePrepared}: Connection,
  businessId: string,
): VersionStore {
  const {tableName, rowId, version} = rowVersions;
  return {
    async getLatestVersion() {
      const [latestEntry] = await executePrepared('getLatestVersion', {businessId}, () =>
        database
          .select({version})
          .from(rowVersions)
          .where(VERSION_INDEX_CONDITION)
          .orderBy(desc(version))
          .limit(1),
      );
      return latestEntry?.version ?? 0;
    },

    listVersions(afterVersion, limit) {
      return executePrepared('listVersions', {businessId, afterVersion, limit}, () =>
        database
          .select({tableName, rowId, version})
          .from(rowVersions)
          .where(and(VERSION_INDEX_CONDITION, gt(version, sql.placeholder('afterVersion'))))
          .orderBy(version)
          .limit(sql.placeholder('limit')),
      );
    },

    listEarlierVersions(minVersion, maxVersion, limit) {
      const values = {businessId, minVersion, maxVersion, limit};
      return executePrepared('listEarlierVersions', values, () => {
        const rowEntries = alias(rowVersions, 'row_entries');
        const latestRowVersion = database
          .select({version: max(rowEntries.version)})
          .from(rowEntries)
          .where(
            and(
              matchBusiness(rowEntries),
              eq(rowEntries.tableName, tableName),
              eq(rowEntries.rowId, rowId),
            ),
          );
        return database
          .select({tableName, rowId, version})
          .from(rowVersions)
          .where(
            and(
              VERSION_INDEX_CONDITION,
              between(version, sql.placeholder('minVersion'), sql.placeholder('maxVersion')),
              eq(version, latestRowVersion),
            ),
          )
          .orderBy(desc(version))
          .limit(sql.placeholder('limit'));
      });
    },

    findEntriesByVersions(versions, limit) {
      return executePrepared('findEntriesByVersions', {businessId, versions, limit}, () => {
        // The inner LIMIT forces one index lookup per value.
        const entry = database
          .select({tableName, rowId, version})
          .from(rowVersions)
          .where(and(VERSION_INDEX_CONDITION, eq(version, sql`requested_version`)))
          .limit(sql.placeholder('limit'))
          .as('entry');
        return database
          .select({tableName: entry.tableName, rowId: entry.rowId, version: entry.version})
          .from(sql`unnest(${sql.placeholder('versions')}::bigint[]) as requested_version`)
          .crossJoinLateral(entry)
          .limit(sql.placeholder('limit'));
      });
    },

    findEntriesByKeys(keys, afterVersion, limit) {
      const tableNames = keys.map(key => key.tableName);
      const rowIds = keys.map(key => key.rowId);
      const values = {businessId, tableNames, rowIds, afterVersion, limit};
      return executePrepared('findEntriesByKeys', values, () => {
        const entry = database
          .select({tableName, rowId, version})
          .from(rowVersions)
          .where(
            and(
              matchBusiness(rowVersions),
              eq(tableName, sql`requested_table_name`),
              eq(rowId, sql`requested_row_id`),
              gt(version, sql.placeholder('afterVersion')),
            ),
          )
          .limit(sql.placeholder('limit'))
          .as('entry');
        return database
          .select({tableName: entry.tableName, rowId: entry.rowId, version: entry.version})
          .from(
            sql`unnest(${sql.placeholder('tableNames')}::text[], ${sql.placeholder('rowIds')}::uuid[])
              as requested_key(requested_table_name, requested_row_id)`,
          )
          .crossJoinLateral(entry)
          .limit(sql.placeholder('limit'));
      });
    },

    async insertVersions(entries) {
      // One array per column, because a statement takes at most 65,535 parameters.
      const values = {
        businessId,
        tableNames: entries.map(entry => entry.tableName),
        rowIds: entries.map(entry => entry.rowId),
        versions: entries.map(entry => entry.version),
      };
      await executePrepared('insertVersions', values, () =>
        database.insert(rowVersions).select(
          sql`select ${sql.placeholder('businessId')}::uuid, * from unnest(
            ${sql.placeholder('tableNames')}::text[],
            ${sql.placeholder('rowIds')}::uuid[],
            ${sql.placeholder('versions')}::bigint[]
          )`,
        ),
      );
    },
  };
}
