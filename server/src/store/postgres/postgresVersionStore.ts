import {and, desc, gt, lte, sql} from 'drizzle-orm';
import type {VersionStore} from '../store';
import type {Connection} from './connection';
import {matchBusiness} from './rowQueries';
import {rowVersions} from './schema/syncTables';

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
          .where(matchBusiness(rowVersions))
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
          .where(and(matchBusiness(rowVersions), gt(version, sql.placeholder('afterVersion'))))
          .orderBy(version)
          .limit(sql.placeholder('limit')),
      );
    },

    listEarlierVersions(maxVersion, limit) {
      return executePrepared('listEarlierVersions', {businessId, maxVersion, limit}, () =>
        database
          .select({tableName, rowId, version})
          .from(rowVersions)
          .where(and(matchBusiness(rowVersions), lte(version, sql.placeholder('maxVersion'))))
          .orderBy(desc(version))
          .limit(sql.placeholder('limit')),
      );
    },

    async upsertVersions(entries) {
      // One array per column, because a statement takes at most 65,535 parameters.
      await database
        .insert(rowVersions)
        .select(
          sql`select ${businessId}::uuid, * from unnest(
            ${sql.param(entries.map(entry => entry.tableName))}::text[],
            ${sql.param(entries.map(entry => entry.rowId))}::uuid[],
            ${sql.param(entries.map(entry => entry.version))}::bigint[]
          )`,
        )
        .onConflictDoUpdate({
          target: [rowVersions.businessId, tableName, rowId],
          set: {version: sql`excluded.version`},
        });
    },
  };
}
