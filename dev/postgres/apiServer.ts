import {startServer, type RunningServer, type StartOptions} from '../../server/src/startServer';
import {DEV_SERVER_OPTIONS} from '../fakeServer/devServerOptions';

type ApiServerOptions = Pick<StartOptions, 'databaseUrl' | 'mailer'> & Partial<StartOptions>;

/** Migrates the database and starts the real API, by default on a free loopback port. */
export function startApiServer(options: ApiServerOptions): Promise<RunningServer> {
  return startServer({
    ...DEV_SERVER_OPTIONS,
    clock: {getCurrentTime: () => new Date()},
    host: '127.0.0.1',
    port: 0,
    smsGateway: null,
    ...options,
  });
}
