import {createTestDatabase} from '../../dev/postgres';
import {createPostgresStore} from '../../server/src/store/postgres/postgresStore';

/** Gives each test a new PostgreSQL database. Returns a function that gets the store over it. */
export function setUpPostgresStore() {
  let database;
  let store;

  beforeEach(async () => {
    database = await createTestDatabase();
    store = createPostgresStore(database.url);
  });
  afterEach(async () => {
    await store.close();
    await database.drop();
  });

  return () => store;
}
