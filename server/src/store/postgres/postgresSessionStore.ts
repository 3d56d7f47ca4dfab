import {and, eq, inArray, sql, type WithSubquery} from 'drizzle-orm';
import type {SessionRecord, SessionStore} from '../store';
import type {Connection, PreparableQuery} from './connection';
import {DATABASE_ID} from './postgresJournalStore';
import {VERSION_INDEX_CONDITION} from './postgresVersionStore';
import {createPlaceholders, matchBusiness, matchColumn} from './rowQueries';
import {devices, sessions} from './schema/accessTables';
import {businesses} from './schema/businessTables';
import {journalHeads} from './schema/recoveryTables';
import {staff} from './schema/shopTables';
import {rowVersions} from './schema/syncTables';

const LATEST_VERSION = sql`(
  select coalesce(max(${rowVersions.version}), 0) from ${rowVersions}
  where ${VERSION_INDEX_CONDITION}
)`.mapWith(Number);

const ANY_TOKEN_HASH = sql`any(${sql.placeholder('tokenHashes')}::text[])`;

export function createPostgresSessionStore(
  {database, executePrepared}: Connection,
  businessId: string,
): SessionStore {
  function buildSessionQuery(...withQueries: WithSubquery[]): PreparableQuery<SessionRecord[]> {
    return database
      .with(...withQueries)
      .select({
        session: sessions,
        staff,
        deviceStatus: devices.status,
        businessSlug: businesses.slug,
        latestVersion: LATEST_VERSION,
        journalHead: journalHeads,
        databaseId: DATABASE_ID,
      })
      .from(sessions)
      .innerJoin(staff, and(matchBusiness(staff), eq(staff.id, sessions.staffId)))
      .innerJoin(devices, and(matchBusiness(devices), eq(devices.id, sessions.deviceId)))
      .innerJoin(businesses, matchBusiness(businesses))
      .leftJoin(journalHeads, matchBusiness(journalHeads))
      .where(and(matchBusiness(sessions), eq(sessions.tokenHash, ANY_TOKEN_HASH)));
  }

  function buildDeviceUpdate(): WithSubquery {
    const deviceIds = database
      .select({id: sessions.deviceId})
      .from(sessions)
      .where(matchColumn(sessions, 'tokenHash'));
    return database.$with('updated_device').as(
      database
        .update(devices)
        .set(createPlaceholders(['lastSyncedAt']))
        .where(and(matchBusiness(devices), inArray(devices.id, deviceIds)))
        .returning({id: devices.id}),
    );
  }

  return {
    findSessions(tokenHashes) {
      return executePrepared('findSessions', {businessId, tokenHashes}, () => buildSessionQuery());
    },

    findSessionsAndRecordSync(tokenHashes, lastSyncedAt) {
      const values = {businessId, tokenHashes, value: tokenHashes[0], lastSyncedAt};
      return executePrepared('findSessionsAndRecordSync', values, () =>
        buildSessionQuery(buildDeviceUpdate()),
      );
    },

    async recordSessionUse(sessionIds, lastUsedAt) {
      await database
        .update(sessions)
        .set({lastUsedAt})
        .where(and(eq(sessions.businessId, businessId), inArray(sessions.id, sessionIds)));
    },
  };
}
