import {fastifyCompress} from '@fastify/compress';
import {ApiError, type Clock} from '@torit/domain';
import {fastify, type FastifyInstance} from 'fastify';
import {validatorCompiler} from 'fastify-type-provider-zod';
import {registerAuthRoutes} from './auth/authRoutes';
import {requireSessions} from './auth/sessions';
import {registerCatalogRoutes} from './catalog/catalogRoutes';
import {closeConnectionsOnShutdown} from './http/closeConnectionsOnShutdown';
import {createValidationError, sendError} from './http/errorHandler';
import {limitBodyEntries} from './http/limitBodyEntries';
import {serializeError} from './http/serializeError';
import type {Mailer} from './messaging/mailer';
import type {SmsGateway} from './messaging/smsGateway';
import {registerPhotoRoutes} from './photos/photoRoutes';
import {registerEndRecoveryRoute, registerReportRoute} from './recovery/recoveryRoutes';
import {limitBusinessRequests} from './security/businessRequestLimits';
import {createDataCipher} from './security/dataCipher';
import {DEFAULT_RATE_LIMITS, type RateLimits} from './security/rateLimits';
import {DEFAULT_STORAGE_LIMITS, type StorageLimits} from './security/storageLimits';
import type {RouteScope, ServerContext} from './serverContext';
import {registerAccountRoutes} from './shop/accountRoutes';
import {registerCredentialRoutes} from './shop/credentialRoutes';
import {registerDeviceRoutes, registerErasureRoutes} from './shop/deviceRoutes';
import {registerRegistrationRoutes} from './shop/registrationRoutes';
import {registerStaffRoutes} from './shop/staffRoutes';
import {registerStatementRoutes} from './statements/statementRoutes';
import type {Store} from './store/store';
import {registerSyncRoutes} from './sync/syncRoutes';
import {registerSellerRoutes} from './tradeIns/sellerRoutes';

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
  storageLimits?: StorageLimits;
  pageSize?: number;
  /** The addresses or CIDR ranges of the proxies whose X-Forwarded-For header is trusted. */
  trustedProxies?: string;
  /** Receives JSON lines. Without it, nothing is logged. */
  logStream?: {write(line: string): void};
}

function registerSessionRoutes(scope: RouteScope, context: ServerContext): void {
  requireSessions(scope, context);
  limitBusinessRequests(scope, context);
  registerSyncRoutes(scope, context);
  registerEndRecoveryRoute(scope, context);
  registerStaffRoutes(scope, context);
  registerDeviceRoutes(scope, context);
  registerCredentialRoutes(scope, context);
  registerSellerRoutes(scope, context);
  registerPhotoRoutes(scope, context);
  registerStatementRoutes(scope, context);
  registerAccountRoutes(scope, context);
}

export async function buildServer({
  encryptionKey,
  rateLimits = DEFAULT_RATE_LIMITS,
  storageLimits = DEFAULT_STORAGE_LIMITS,
  pageSize = DEFAULT_PAGE_SIZE,
  trustedProxies,
  logStream,
  ...dependencies
}: ServerOptions): Promise<FastifyInstance> {
  const context: ServerContext = {
    ...dependencies,
    cipher: createDataCipher(encryptionKey),
    rateLimits,
    storageLimits,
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
    schemaErrorFormatter: createValidationError,
  });
  closeConnectionsOnShutdown(app);
  // Both phone systems request and decode gzip by default. No client compresses its requests.
  await app.register(fastifyCompress, {encodings: ['gzip'], globalDecompression: false});
  limitBodyEntries(app);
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
  await registerCatalogRoutes(app);
  registerAuthRoutes(app, context);
  registerRegistrationRoutes(app, context);
  registerErasureRoutes(app, context);
  // A plugin has its own scope, so the session check does not apply to the routes above.
  await app.register(async scope => registerSessionRoutes(scope, context));
  await app.register(async scope => registerReportRoute(scope, context));
  return app;
}
