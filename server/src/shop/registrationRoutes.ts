import {deriveId, deviceRegistrationSchema, newBusinessSchema} from '@torit/domain';
import type {FastifyRequest} from 'fastify';
import {
  assertTenantKey,
  createUnauthorizedError,
  findSignInToken,
  getBusinessId,
  getTokenHash,
} from '../auth/requestCredentials';
import {authenticateRequest} from '../auth/sessions';
import {enforceRateLimit} from '../security/rateLimits';
import {getTimestamp, type RouteScope, type ServerContext} from '../serverContext';
import {runWithBusinessLock} from './businessLock';
import {createBusiness} from './createBusiness';
import {registerDevice} from './registerDevice';

/** Accepts a bound token too, so that a device can retry its registration or change its branch. */
async function getVerifiedEmail(context: ServerContext, request: FastifyRequest): Promise<string> {
  const signInToken = await findSignInToken(context, request);
  return signInToken?.email ?? (await authenticateRequest(context, request)).staff.email;
}

/** The routes that take a token that is not yet bound to a business. */
export function registerRegistrationRoutes(app: RouteScope, context: ServerContext): void {
  const {store, clock} = context;

  app.post('/businesses', {schema: {body: newBusinessSchema}}, async request => {
    const signInToken = await findSignInToken(context, request);
    if (!signInToken) {
      throw createUnauthorizedError();
    }
    await enforceRateLimit(context, 'newBusinessesPerEmail', signInToken.email);
    return createBusiness(context, signInToken, request.body);
  });

  app.post(
    '/devices',
    {config: {worksInRecovery: true}, schema: {body: deviceRegistrationSchema}},
    async request => {
      const businessId = getBusinessId(request);
      const tokenHash = getTokenHash(context, request);
      const email = await getVerifiedEmail(context, request);
      const registeredDevice = await runWithBusinessLock(store, businessId, async transaction => {
        await assertTenantKey(transaction, request);
        const [staff] = await transaction.findRows('staff', 'email', email);
        if (!staff?.active) {
          throw createUnauthorizedError();
        }
        const device = await registerDevice(transaction, request.body, staff.id);
        await transaction.upsertRow('sessions', {
          id: deriveId(businessId, tokenHash),
          tokenHash,
          staffId: staff.id,
          deviceId: device.id,
          lastUsedAt: getTimestamp(clock),
        });
        return device;
      });
      await store.deleteSignInTokens('tokenHash', tokenHash);
      return registeredDevice;
    },
  );
}
