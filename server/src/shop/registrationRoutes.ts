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
import type {SignInToken} from '../store/signInStore';
import {runWithBusinessLock} from './businessLock';
import {correctBusiness} from './correctBusiness';
import {createBusiness} from './createBusiness';
import {registerDevice} from './registerDevice';

interface Caller {
  email: string;
  /** Null if the token is already bound. */
  signInToken: SignInToken | null;
}

/** Accepts a bound token too, because the response that bound it can be lost. */
async function identifyCaller(context: ServerContext, request: FastifyRequest): Promise<Caller> {
  const signInToken = await findSignInToken(context, request);
  const email = signInToken?.email ?? (await authenticateRequest(context, request)).staff.email;
  return {email, signInToken};
}

/** The routes that take a token that is not yet bound to a business. */
export function registerRegistrationRoutes(app: RouteScope, context: ServerContext): void {
  const {store, clock} = context;

  app.post('/businesses', {schema: {body: newBusinessSchema}}, async request => {
    const {email, signInToken} = await identifyCaller(context, request);
    await enforceRateLimit(context, 'newBusinessesPerEmail', email);
    return signInToken
      ? createBusiness(context, signInToken, request.body)
      : correctBusiness(store, getBusinessId(request), email, request.body);
  });

  app.post(
    '/devices',
    {config: {worksInRecovery: true}, schema: {body: deviceRegistrationSchema}},
    async request => {
      const businessId = getBusinessId(request);
      const tokenHash = getTokenHash(context, request);
      const {email, signInToken} = await identifyCaller(context, request);
      const registeredDevice = await runWithBusinessLock(store, businessId, async transaction => {
        await assertTenantKey(transaction, request);
        const [staff] = await transaction.findRows('staff', 'email', email);
        if (!staff?.active) {
          throw createUnauthorizedError();
        }
        const device = await registerDevice(transaction, request.body, {
          staffId: staff.id,
          isNewToken: signInToken !== null,
        });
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
