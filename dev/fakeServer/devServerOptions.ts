import type {ServerOptions} from '../../server/src/buildServer';

/** Tests and the demo shop sign in far more often than a real user does. */
export const DEV_SERVER_OPTIONS = {
  // Constant, so that the dev database and its tokens stay usable after a restart.
  encryptionKey: Buffer.alloc(32, 'torit-dev'),
  rateLimits: {
    codeRequestsPerEmail: Infinity,
    dailyCodeRequestsPerEmail: Infinity,
    codeRequestsPerIp: Infinity,
    codeVerificationsPerIp: Infinity,
    newBusinessesPerEmail: Infinity,
    sellerCodesPerPhone: Infinity,
    sellerCodesPerBusiness: Infinity,
    requestsPerBusinessPerMinute: Infinity,
    concurrentRequestsPerBusiness: Infinity,
  },
} satisfies Partial<ServerOptions>;
