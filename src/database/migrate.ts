import type {SqliteConnection} from '../platform/storage';
import bundledMigrations from './migrations/statements.json';
import {runInTransaction} from './sqliteTransaction';

/**
 * Applies the pending `migrations`, each a list of statements in one transaction.
 * `PRAGMA user_version` holds the number already applied.
 */
export async function migrateDatabase(
  connection: SqliteConnection,
  migrations: string[][] = bundledMigrations,
): Promise<void> {
  const [[userVersion]] = await connection.executeStatement('PRAGMA user_version', []);
  const appliedCount = Number(userVersion);
  if (appliedCount > migrations.length) {
    throw new Error(
      `user_version ${appliedCount} is newer than this build's ${migrations.length} migrations`,
    );
  }
  for (let index = appliedCount; index < migrations.length; index += 1) {
    await runInTransaction(connection, async () => {
      for (const statement of [...migrations[index], `PRAGMA user_version = ${index + 1}`]) {
        await connection.executeStatement(statement, []);
      }
    });
  }
}
