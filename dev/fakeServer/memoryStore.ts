import type {Business} from '@torit/domain';
import {Mutex} from 'async-mutex';
import type {
  DownloadStore,
  JournalStore,
  RowStore,
  RowVersion,
  SessionRecord,
  SessionStore,
  Store,
  TenantTransaction,
  TransactionCallback,
  VersionStore,
} from '../../server/src/store/store';
import {formatKey} from '../../server/src/sync/rowKeys';
import {createMemorySignInStore} from './memorySignInStore';
import {createMemoryTables, createMemoryTenantStore, type MemoryTables} from './memoryTenantStore';
import {createUndoLog, type UndoLog} from './undoLog';

const DATABASE_ID = 'memory';

interface Tenant {
  tables: MemoryTables;
  versions: Map<string, RowVersion>;
  isDeleted: boolean;
}

function createEmptyTenant(): Tenant {
  return {tables: createMemoryTables(), versions: new Map(), isDeleted: false};
}

function createVersionStore({versions}: Tenant, undoLog: UndoLog): VersionStore {
  return {
    async getLatestVersion() {
      return [...versions.values()].reduce((latest, {version}) => Math.max(latest, version), 0);
    },
    async listVersions(afterVersion, limit) {
      return [...versions.values()]
        .filter(entry => entry.version > afterVersion)
        .sort((left, right) => left.version - right.version)
        .slice(0, limit);
    },
    async listEarlierVersions(minVersion, maxVersion, limit) {
      // Entries are inserted in version order, so the last entry of each key remains.
      const latestEntries = new Map([...versions.values()].map(entry => [formatKey(entry), entry]));
      return [...latestEntries.values()]
        .filter(entry => entry.version >= minVersion && entry.version <= maxVersion)
        .sort((left, right) => right.version - left.version)
        .slice(0, limit ?? undefined);
    },
    async findEntriesByVersions(requestedVersions, limit) {
      return [...versions.values()]
        .filter(entry => requestedVersions.includes(entry.version))
        .slice(0, limit ?? undefined);
    },
    async findEntriesByKeys(keys, afterVersion, limit) {
      const requestedKeys = new Set(keys.map(formatKey));
      return [...versions.values()]
        .filter(entry => entry.version > afterVersion && requestedKeys.has(formatKey(entry)))
        .slice(0, limit);
    },
    async insertVersions(entries) {
      for (const entry of entries) {
        undoLog.setEntry(versions, `${formatKey(entry)}/${entry.version}`, entry);
      }
    },
  };
}

function createDownloadStore(store: RowStore): DownloadStore {
  return {
    async listUnsoldUnits({afterId, limit}) {
      return (await store.listRows('stockUnits'))
        .filter(unit => unit.status !== 'sold' && unit.id > (afterId ?? ''))
        .slice(0, limit);
    },
    async listOpenPlans({afterId, limit}) {
      return (await store.listRows('emiPlans'))
        .filter(plan => plan.balanceMinor > 0 && plan.saleId > (afterId ?? ''))
        .sort((left, right) => (left.saleId < right.saleId ? -1 : 1))
        .slice(0, limit);
    },
  };
}

function createJournalStore(store: RowStore): JournalStore {
  return {
    getDatabaseId: async () => DATABASE_ID,
    async listLatestEntries(afterIndex, limit) {
      return (await store.listRows('journalEntries'))
        .filter(entry => entry.entryIndex > afterIndex)
        .sort((left, right) => right.entryIndex - left.entryIndex)
        .slice(0, limit);
    },
    async listRecoveredEntries(limit) {
      return (await store.listRows('recoveredEntries'))
        .sort((left, right) => left.entryIndex - right.entryIndex)
        .slice(0, limit);
    },
  };
}

function createSessionStore(store: RowStore & VersionStore, businessId: string): SessionStore {
  async function findSession(tokenHash: string): Promise<SessionRecord | null> {
    const [session] = await store.findRows('sessions', 'tokenHash', tokenHash);
    const staff = session && (await store.getRow('staff', session.staffId));
    const business = await store.getRow('businesses', businessId);
    const device = session && (await store.getRow('devices', session.deviceId));
    if (!staff || !business || !device) {
      return null;
    }
    const latestVersion = await store.getLatestVersion();
    const journalHead = await store.getRow('journalHeads', businessId);
    return {
      session,
      staff,
      deviceStatus: device.status,
      businessSlug: business.slug,
      journalHead,
      databaseId: DATABASE_ID,
      latestVersion,
    };
  }
  async function findSessions(tokenHashes: string[]): Promise<SessionRecord[]> {
    return (await Promise.all(tokenHashes.map(findSession))).filter(record => record !== null);
  }
  return {
    findSessions,
    async findSessionsAndRecordSync(tokenHashes, lastSyncedAt) {
      const record = await findSession(tokenHashes[0]);
      if (record) {
        await store.updateRow('devices', record.session.deviceId, {lastSyncedAt});
      }
      return findSessions(tokenHashes);
    },
    async recordSessionUse(sessionIds, lastUsedAt) {
      for (const sessionId of sessionIds) {
        await store.updateRow('sessions', sessionId, {lastUsedAt});
      }
    },
  };
}

function listBusinesses(tenants: Map<string, Tenant>): Business[] {
  return [...tenants.values()].flatMap(({tables}) => [...tables.businesses.values()]);
}

function createTransaction(
  tenants: Map<string, Tenant>,
  businessId: string,
  undoLog: UndoLog,
): TenantTransaction {
  const tenant = tenants.get(businessId) ?? createEmptyTenant();
  const store = {
    ...createMemoryTenantStore(tenant.tables, undoLog),
    ...createVersionStore(tenant, undoLog),
  };
  return {
    ...store,
    ...createDownloadStore(store),
    ...createJournalStore(store),
    ...createSessionStore(store, businessId),
    businessId,
    runInSavepoint: undoLog.runAtomically,
    async insertBusiness(business) {
      if (
        listBusinesses(tenants).some(({id, slug}) => id === business.id || slug === business.slug)
      ) {
        return false;
      }
      undoLog.setEntry(tenants, businessId, tenant);
      undoLog.setEntry(tenant.tables.businesses, businessId, business);
      return true;
    },
    async updateSlug(slug) {
      if (listBusinesses(tenants).some(other => other.id !== businessId && other.slug === slug)) {
        return false;
      }
      await store.updateRow('businesses', businessId, {slug});
      return true;
    },
    lockBusiness: async () => tenant.tables.businesses.has(businessId),
    async deleteBusiness() {
      undoLog.setEntry(tenants, businessId, {...createEmptyTenant(), isDeleted: true});
    },
    isBusinessDeleted: async () => tenant.isDeleted,
  };
}

/** Runs one transaction at a time, which provides both the business lock and snapshots. */
export function createMemoryStore(): Store {
  const tenants = new Map<string, Tenant>();
  const mutex = new Mutex();

  function runTransaction<Result>(
    businessId: string,
    callback: TransactionCallback<Result>,
  ): Promise<Result> {
    return mutex.runExclusive(() => {
      const undoLog = createUndoLog();
      return undoLog.runAtomically(() => callback(createTransaction(tenants, businessId, undoLog)));
    });
  }

  return {
    ...createMemorySignInStore(),
    runTransaction,
    runQueuedTransaction: runTransaction,
    readSnapshot: runTransaction,
    async findBusinessIds(email) {
      return [...tenants]
        .filter(([, {tables}]) => [...tables.staff.values()].some(staff => staff.email === email))
        .map(([businessId]) => businessId);
    },
    isTransientError: () => false,
    checkConnection: async () => {},
  };
}
