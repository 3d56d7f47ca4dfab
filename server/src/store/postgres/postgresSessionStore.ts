import {and, eq, inArray, sql, type WithSubquery} from 'drizzle-orm';
import type {SessionRecord, SessionStore} from '../store';
import type {Connection, PreparableQuery} from './connection';
import {createPlaceholders, matchBusiness, matchColumn} from './rowQueries';
import {devices, sessions} from './schema/accessTables';
import {businesses} from './schema/businessTables';
import {staff} from './schema/shopTables';
import {rowVersions} from './schema/syncTables';

const LATEST_VERSION = sql`(
  select coalesce(max(${rowVersions.version}), 0) from ${rowVersions}
  where ${matchBusiness(rowVersions)}
)`.mapWith(Number);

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
        businessSlug: businesses.slug,
        latestVersion: LATEST_VERSION,
      })
      .from(sessions)
      .innerJoin(staff, and(matchBusiness(staff), eq(staff.id, sessions.staffId)))
      .innerJoin(businesses, matchBusiness(businesses))
      .where(matchColumn(sessions, 'tokenHash'));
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
    async findSession(tokenHash) {
      const values = {businessId, value: tokenHash};
      const [record] = await executePrepared('findSession', values, () => buildSessionQuery());
      return record ?? null;
    },

    async findSessionAndRecordSync(tokenHash, lastSyncedAt) {
      const values = {businessId, value: tokenHash, lastSyncedAt};
      const [record] = await executePrepared('findSessionAndRecordSync', values, () =>
        buildSessionQuery(buildDeviceUpdate()),
      );
      return record ?? null;
    },
  };
}
