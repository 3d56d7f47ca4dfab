import type {SqliteConnection} from '../platform/storage';

export async function runInTransaction<Result>(
  connection: SqliteConnection,
  task: () => Promise<Result>,
): Promise<Result> {
  await connection.executeStatement('BEGIN IMMEDIATE', []);
  try {
    const result = await task();
    await connection.executeStatement('COMMIT', []);
    return result;
  } catch (error) {
    // On a full disk SQLite has already rolled back, and the ROLLBACK error would hide the cause.
    await connection.executeStatement('ROLLBACK', []).catch(() => undefined);
    throw error;
  }
}
