import {createPostgresStore} from '../../server/src/store/postgres/postgresStore';
import type {Store} from '../../server/src/store/store';
import {createFakeClock} from '../fakes/fakeClock';
import {createFakeServer, type FakeServer} from '../fakeServer';
import {createMemoryMailer, type MemoryMailer} from '../mail/memoryMailer';
import {createTestDatabase} from '../postgres';
import {backUpBusiness, type BusinessBackup} from '../postgres/businessBackups';

const INSTANCE_COUNT = 2;
const POOL_SIZE = 4;
/** Small, so that most pulls have several pages and a fault can fall between them. */
const PAGE_SIZE = 40;
/** After every device's time, because the server does not order operations by a future time. */
const SERVER_TIME = '2027-07-10T06:00:00.000Z';

/** Instances of the real API that share nothing but a new PostgreSQL database. */
export interface ServerCluster {
  instances: FakeServer[];
  mailer: MemoryMailer;
  backUpBusiness(businessId: string): Promise<BusinessBackup>;
  close(): Promise<void>;
}

/** `wrapStore` lets a test introduce a defect that the simulation must detect. */
export async function startServerCluster(
  wrapStore: (store: Store) => Store = store => store,
): Promise<ServerCluster> {
  const database = await createTestDatabase();
  const mailer = createMemoryMailer();
  const clock = createFakeClock();
  clock.setTime(SERVER_TIME);
  const stores = Array.from({length: INSTANCE_COUNT}, () =>
    createPostgresStore(database.url, POOL_SIZE),
  );
  const instances = await Promise.all(
    stores.map(store =>
      createFakeServer({store: wrapStore(store), mailer, clock, pageSize: PAGE_SIZE}),
    ),
  );
  return {
    instances,
    mailer,
    backUpBusiness: businessId => backUpBusiness(database.url, businessId),
    async close() {
      await Promise.all(instances.map(instance => instance.close()));
      await Promise.all(stores.map(store => store.close()));
      await database.drop();
    },
  };
}
