import {buildServer, type ServerOptions} from './buildServer';
import {migrateDatabase} from './store/postgres/migrateDatabase';
import {createPostgresStore} from './store/postgres/postgresStore';

export interface StartOptions extends Omit<ServerOptions, 'store'> {
  databaseUrl: string;
  databasePoolSize?: number;
  host: string;
  /** 0 selects a free port. */
  port: number;
}

export interface RunningServer {
  baseUrl: string;
  /** Waits for the requests in progress, then closes the database connections. */
  close(): Promise<void>;
}

/** Migrates the database and serves the API over it. */
export async function startServer({
  databaseUrl,
  databasePoolSize,
  host,
  port,
  ...serverOptions
}: StartOptions): Promise<RunningServer> {
  await migrateDatabase(databaseUrl);
  const store = createPostgresStore(databaseUrl, databasePoolSize);
  const app = await buildServer({...serverOptions, store});
  app.addHook('onClose', () => store.close());
  try {
    await store.assertEncryptionKey(serverOptions.encryptionKey);
    return {baseUrl: await app.listen({host, port}), close: () => app.close()};
  } catch (error) {
    await app.close();
    throw error;
  }
}
