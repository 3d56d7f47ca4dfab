import {randomBytes} from 'node:crypto';
import {
  ApiError,
  BUSINESS_ID_HEADER,
  codeRequestSchema,
  codeVerificationSchema,
  generateId,
  type CodeRequest,
  type CodeVerification,
  type SignInResult,
} from '@torit/domain';
import {buildSignInMail} from '../messaging/codeMessages';
import {getClientNetwork} from '../security/clientNetwork';
import {consumeCode, issueCode} from '../security/oneTimeCodes';
import {enforceRateLimit} from '../security/rateLimits';
import {getTimestamp, type RouteScope, type ServerContext} from '../serverContext';
import {runWithBusinessLock} from '../shop/businessLock';
import {findKnownDeviceId} from './knownDevices';
import {listMemberships} from './memberships';
import {getTokenHash} from './requestCredentials';
import {authenticateRequest} from './sessions';

const HOURS_PER_DAY = 24;
const TOKEN_BYTE_COUNT = 32;
const UNBOUND_TOKEN_LIFETIME_MS = 24 * 60 * 60 * 1000;

async function issueSignInToken(
  {store, cipher, clock}: ServerContext,
  email: string,
): Promise<string> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await store.insertSignInToken({
    id: generateId(),
    tokenHash: cipher.hashSecret(token),
    email,
    expiresAt: getTimestamp(clock, UNBOUND_TOKEN_LIFETIME_MS),
  });
  return token;
}

/**
 * Returns the subject of the request's code and of its limits. A device on which the email has
 * signed in has its own, and is exempt from the IP limit, so that no stranger's request affects it.
 */
async function resolveCodeSubject(
  context: ServerContext,
  {ip, body: {email, deviceKeys = []}}: {ip: string; body: CodeRequest | CodeVerification},
  ipLimitName: 'codeRequestsPerIp' | 'codeVerificationsPerIp',
): Promise<string> {
  const deviceId = await findKnownDeviceId(context.store, email, deviceKeys);
  if (deviceId) {
    return `${email}/${deviceId}`;
  }
  await enforceRateLimit(context, ipLimitName, getClientNetwork(ip));
  return email;
}

export function registerAuthRoutes(app: RouteScope, context: ServerContext): void {
  const {store, mailer} = context;

  app.post('/auth/otp/request', {schema: {body: codeRequestSchema}}, async (request, reply) => {
    const {email, language} = request.body;
    const subject = await resolveCodeSubject(context, request, 'codeRequestsPerIp');
    await enforceRateLimit(context, 'codeRequestsPerEmail', subject);
    await enforceRateLimit(context, 'dailyCodeRequestsPerEmail', subject, HOURS_PER_DAY);
    await issueCode(context, subject, async code => {
      try {
        await mailer.sendMail(buildSignInMail(email, code, language));
      } catch (error) {
        request.log.error({err: error}, 'sending the sign-in mail failed');
        throw new ApiError('mail_failed', 'the SMTP server did not accept the message');
      }
    });
    return reply.status(204).send();
  });

  app.post(
    '/auth/otp/verify',
    {schema: {body: codeVerificationSchema}},
    async (request): Promise<SignInResult> => {
      const {email, code} = request.body;
      const subject = await resolveCodeSubject(context, request, 'codeVerificationsPerIp');
      await consumeCode(context, subject, code);
      return {
        token: await issueSignInToken(context, email),
        ...(await listMemberships(store, email)),
      };
    },
  );

  app.post('/auth/sign-out', {config: {worksInRecovery: true}}, async (request, reply) => {
    await store.deleteSignInTokens('tokenHash', getTokenHash(context, request));
    if (BUSINESS_ID_HEADER in request.headers) {
      const session = await authenticateRequest(context, request);
      await runWithBusinessLock(store, session.businessId, transaction =>
        transaction.deleteRow('sessions', session.id),
      );
    }
    return reply.status(204).send();
  });
}
