import {ApiError, type Clock} from '@torit/domain';
import {fastify, type FastifyInstance} from 'fastify';
import {validatorCompiler} from 'fastify-type-provider-zod';
import {authRoutes} from './auth/authRoutes';
import {requireSessions} from './auth/sessions';
import {catalogRoutes} from './catalog/catalogRoutes';
import {closeConnectionsOnShutdown} from './http/closeConnectionsOnShutdown';
import {sendError} from './http/errorHandler';
import {serializeError} from './http/serializeError';
import type {Mailer} from './messaging/mailer';
import type {SmsGateway} from './messaging/smsGateway';
import {photoRoutes} from './photos/photoRoutes';
import {createDataCipher} from './security/dataCipher';
import {DEFAULT_RATE_LIMITS, type RateLimits} from './security/rateLimits';
import type {RoutePlugin, ServerContext} from './serverContext';
import {accountRoutes} from './shop/accountRoutes';
import {credentialRoutes} from './shop/credentialRoutes';
import {registrationRoutes} from './shop/registrationRoutes';
import {staffRoutes} from './shop/staffRoutes';
import {statementRoutes} from './statements/statementRoutes';
import type {Store} from './store/store';
import {syncRoutes} from './sync/syncRoutes';
import {sellerRoutes} from './tradeIns/sellerRoutes';

const DEFAULT_PAGE_SIZE = 1_000;
const DEFAULT_BODY_LIMIT_BYTES = 64 * 1024;
const REQUEST_TIMEOUT_MS = 5 * 60 * 1000;

export interface ServerOptions {
  store: Store;
  mailer: Mailer;
  smsGateway: SmsGateway | null;
  clock: Clock;
  encryptionKey: Buffer;
  rateLimits?: RateLimits;
  pageSize?: number;
  /** The addresses or CIDR ranges of the proxies whose X-Forwarded-For header is believed. */
  trustedProxies?: string;
  /** Receives JSON lines. Without it, nothing is logged. */
  logStream?: {write(line: string): void};
}

const sessionRoutes: RoutePlugin = async (app, context) => {
  requireSessions(app, context);
  for (const routes of [
    syncRoutes,
    staffRoutes,
    credentialRoutes,
    sellerRoutes,
    photoRoutes,
    statementRoutes,
    accountRoutes,
  ]) {
    await app.register(routes, context);
  }
};

export async function buildServer({
  encryptionKey,
  rateLimits = DEFAULT_RATE_LIMITS,
  pageSize = DEFAULT_PAGE_SIZE,
  trustedProxies,
  logStream,
  ...dependencies
}: ServerOptions): Promise<FastifyInstance> {
  const context: ServerContext = {
    ...dependencies,
    cipher: createDataCipher(encryptionKey),
    rateLimits,
    pageSize,
  };
  const app = fastify({
    logger: logStream ? {stream: logStream, serializers: {err: serializeError}} : false,
    trustProxy: trustedProxies ?? false,
    bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // The default refuses the whole body, so one operation could block an outbox.
    onProtoPoisoning: 'remove',
    onConstructorPoisoning: 'remove',
    frameworkErrors: sendError,
  });
  closeConnectionsOnShutdown(app);
  app.setValidatorCompiler(validatorCompiler);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(async request => {
    throw new ApiError('not_found', `route ${request.method} ${request.url} does not exist`);
  });
  // A phone's HTTP cache would write responses to its disk unencrypted. The catalog overrides this.
  app.addHook('onRequest', async (_request, reply) => {
    void reply.header('cache-control', 'no-store');
  });

  app.get('/health', {logLevel: 'warn'}, async () => {
    await context.store.checkConnection();
    return {status: 'ok'};
  });
  await app.register(catalogRoutes);
  await app.register(authRoutes, context);
  await app.register(registrationRoutes, context);
  await app.register(sessionRoutes, context);
  return app;
}
