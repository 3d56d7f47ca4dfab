import path from 'node:path';
import {sql} from 'drizzle-orm';
import {migrate} from 'drizzle-orm/node-postgres/migrator';
import {Client} from 'pg';
import {createDatabase} from './connection';
import {setUpTenantRole} from './tenantRole';

const MIGRATIONS_DIRECTORY = path.join(__dirname, '../../../migrations');
const CONNECTION_TIMEOUT_MS = 30_000;

/** Applies the pending migrations. Replicas that start together run this one after another. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    const database = createDatabase(client);
    // Closing the connection releases the lock.
    await database.execute(sql`select pg_advisory_lock(hashtext('torit.migrations'))`);
    await migrate(database, {migrationsFolder: MIGRATIONS_DIRECTORY});
    await setUpTenantRole(database);
  } finally {
    await client.end();
  }
}
