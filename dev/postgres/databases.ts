import {randomBytes} from 'node:crypto';
import {userInfo} from 'node:os';
import {Client, DatabaseError, escapeIdentifier, escapeLiteral, type QueryResultRow} from 'pg';
import {migrateDatabase} from '../../server/src/store/postgres/migrateDatabase';

const MAINTENANCE_DATABASE_NAME = 'postgres';
const SQLSTATE_DATABASE_MISSING = '3D000';

export interface TestDatabase {
  url: string;
  drop(): Promise<void>;
}

export function getDevDatabaseUrl(): string {
  // node-postgres takes its default user from USER, which containers often leave unset.
  const username = encodeURIComponent(process.env.PGUSER || userInfo().username);
  return process.env.DATABASE_URL || `postgres://${username}@localhost:5432/torit_dev`;
}

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

/** Runs one statement on a connection of its own and returns its rows. */
export async function queryDatabase<Row extends QueryResultRow>(
  databaseUrl: string,
  statement: string,
  values?: unknown[],
): Promise<Row[]> {
  const client = new Client({connectionString: databaseUrl, connectionTimeoutMillis: 30_000});
  await client.connect();
  try {
    return (await client.query<Row>(statement, values)).rows;
  } finally {
    await client.end();
  }
}

async function runMaintenanceStatement(databaseUrl: string, statement: string): Promise<void> {
  await queryDatabase(replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE_NAME), statement);
}

/** Throws an error that says what to set if PostgreSQL is unreachable or refuses the login. */
export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const {host, pathname} = new URL(databaseUrl);
  try {
    await queryDatabase(databaseUrl, 'select 1');
  } catch (error) {
    if (!(error instanceof DatabaseError && error.code === SQLSTATE_DATABASE_MISSING)) {
      throw new Error(
        `Cannot connect to PostgreSQL at ${host}. Start it, or set DATABASE_URL to ` +
          'postgres://user:password@host:5432/torit_dev with a user that may create databases and roles.',
        {cause: error},
      );
    }
    const databaseName = decodeURIComponent(pathname.slice(1));
    await runMaintenanceStatement(
      databaseUrl,
      `create database ${escapeIdentifier(databaseName)} template template0 encoding 'UTF8'`,
    );
  }
}

/** `with (force)` fails during an autovacuum, unless the login may signal other users' processes. */
async function dropDatabase(databaseUrl: string, databaseName: string): Promise<void> {
  await runMaintenanceStatement(
    databaseUrl,
    `select pg_terminate_backend(pid) from pg_stat_activity
     where datname = ${escapeLiteral(databaseName)} and backend_type = 'client backend'`,
  );
  await runMaintenanceStatement(databaseUrl, `drop database ${escapeIdentifier(databaseName)}`);
}

/** Creates a uniquely named database without tables on the server of the dev database. */
export async function createEmptyTestDatabase(): Promise<TestDatabase> {
  const databaseName = `torit_test_${randomBytes(8).toString('hex')}`;
  const url = replaceDatabaseName(getDevDatabaseUrl(), databaseName);
  await createDatabaseIfMissing(url);
  return {url, drop: () => dropDatabase(url, databaseName)};
}

export async function createTestDatabase(): Promise<TestDatabase> {
  const database = await createEmptyTestDatabase();
  await migrateDatabase(database.url);
  return database;
}
