import {createFakeServer, type FakeServer, type FakeServerOptions} from '../../../dev/fakeServer';
import {createTestDatabase, queryDatabase, type TestDatabase} from '../../../dev/postgres';
import {createPostgresStore} from '../../../server/src/store/postgres/postgresStore';
import {BUSINESS_ID_SETTING} from '../../../server/src/store/postgres/schema/tenantPolicy';

export const START_TIME = '2026-10-05T06:00:00.000Z';

/**
 * Gives a test file the real routes over a PostgreSQL database of its own. The clock returns to
 * `START_TIME`, and the log is cleared, before each test.
 */
export function setUpPostgresServer(options: FakeServerOptions = {}) {
  const closeCallbacks: (() => Promise<void>)[] = [];
  const logLines: string[] = [];
  let currentTimeMs = Date.parse(START_TIME);
  let database: TestDatabase;
  let server: FakeServer;

  async function startInstance(overrides: FakeServerOptions = {}) {
    const store = createPostgresStore(database.url, 3);
    const instance = await createFakeServer({
      store,
      clock: {getCurrentTime: () => new Date(currentTimeMs)},
      logStream: {write: line => logLines.push(line)},
      ...options,
      ...overrides,
    });
    closeCallbacks.push(instance.close, store.close);
    return instance;
  }

  beforeAll(async () => {
    database = await createTestDatabase();
    server = await startInstance();
  });
  beforeEach(() => {
    currentTimeMs = Date.parse(START_TIME);
    logLines.length = 0;
  });
  afterAll(async () => {
    for (const close of closeCallbacks) {
      await close();
    }
    await database.drop();
  });

  return {
    getServer: () => server,
    startInstance,
    advanceClock(durationMs: number) {
      currentTimeMs += durationMs;
    },
    readLog: () => logLines.join(''),
    runSql: (statement: string, values?: unknown[]) =>
      queryDatabase(database.url, statement, values),
    /** Returns every row of every table as text, under the row-level security of `businessId`. */
    async dumpTables(businessId: string) {
      const url = new URL(database.url);
      url.searchParams.set('options', `-c ${BUSINESS_ID_SETTING}=${businessId}`);
      const tables = await queryDatabase(
        url.href,
        "select tablename from pg_tables where schemaname = 'public'",
      );
      const selections = tables.map(
        ({tablename}) => `select '${tablename}' || t::text as line from ${tablename} t`,
      );
      const rows = await queryDatabase(url.href, `${selections.join(' union all ')} order by line`);
      return rows.map((row): string => row.line);
    },
    /** Runs `callback` while every insert into `tableName` fails with `sqlState`. */
    async runWithFailingInserts<Result>(
      tableName: string,
      sqlState: string,
      callback: () => Promise<Result>,
    ) {
      await queryDatabase(
        database.url,
        `create function fail_insert() returns trigger language plpgsql
           as $$ begin raise sqlstate '${sqlState}' using detail = new::text; end $$;
         create trigger fail_insert before insert on ${tableName}
           for each row execute function fail_insert()`,
      );
      try {
        return await callback();
      } finally {
        await queryDatabase(database.url, 'drop function fail_insert cascade');
      }
    },
  };
}
