import {createFakeServer, type FakeServer, type FakeServerOptions} from '../../../dev/fakeServer';
import {createTestDatabase, queryDatabase, type TestDatabase} from '../../../dev/postgres';
import {createPostgresStore} from '../../../server/src/store/postgres/postgresStore';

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

  async function startInstance() {
    const store = createPostgresStore(database.url, 3);
    const instance = await createFakeServer({
      store,
      clock: {getCurrentTime: () => new Date(currentTimeMs)},
      logStream: {write: line => logLines.push(line)},
      ...options,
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
    getDatabaseUrl: () => database.url,
  };
}
