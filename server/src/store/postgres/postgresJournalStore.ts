import {and, desc, gt, sql} from 'drizzle-orm';
import type {JournalStore} from '../store';
import type {Connection} from './connection';
import {matchBusiness} from './rowQueries';
import {journalEntries, recoveredEntries} from './schema/recoveryTables';

/** Restoring a dump creates the table again, with another OID. A failover and `pg_upgrade` keep it. */
export const DATABASE_ID = sql<string>`'journal_heads'::regclass::oid::text`;

export function createPostgresJournalStore(
  {database, executePrepared}: Connection,
  businessId: string,
): JournalStore {
  return {
    async getDatabaseId() {
      const {rows} = await database.execute<{id: string}>(sql`select ${DATABASE_ID} as id`);
      return rows[0].id;
    },

    listLatestEntries(afterIndex, limit) {
      const {id, entryIndex, event} = journalEntries;
      return executePrepared('listLatestEntries', {businessId, afterIndex, limit}, () =>
        database
          .select({id, entryIndex, event})
          .from(journalEntries)
          .where(and(matchBusiness(journalEntries), gt(entryIndex, sql.placeholder('afterIndex'))))
          .orderBy(desc(entryIndex))
          .limit(sql.placeholder('limit')),
      );
    },

    listRecoveredEntries(limit) {
      const {id, entryIndex, event, isLate} = recoveredEntries;
      return executePrepared('listRecoveredEntries', {businessId, limit}, () =>
        database
          .select({id, entryIndex, event, isLate})
          .from(recoveredEntries)
          // The partial index applies only to a query with a condition on its column.
          .where(and(matchBusiness(recoveredEntries), gt(entryIndex, 0)))
          .orderBy(entryIndex)
          .limit(sql.placeholder('limit')),
      );
    },
  };
}
