import {
  ApiError,
  idSchema,
  requireRow,
  sellerCodeRequestSchema,
  sellerCodeVerificationSchema,
} from '@torit/domain';
import {z} from 'zod';
import {buildSellerCodeText} from '../messaging/codeMessages';
import {consumeCode, issueCode} from '../security/oneTimeCodes';
import {enforceRateLimit} from '../security/rateLimits';
import {getTimestamp, type RouteScope, type ServerContext} from '../serverContext';
import {runWithBusinessLock} from '../shop/businessLock';
import {findCredentials} from '../shop/gatewayCredentials';
import {decryptSellerIdentity, deriveSellerVerificationId} from './sellerIdentities';

function formatCodeSubject(businessId: string, tradeInId: string, phone: string): string {
  return `${businessId}/${tradeInId}/${phone}`;
}

export function registerSellerRoutes(app: RouteScope, context: ServerContext): void {
  const {store, smsGateway, cipher, clock} = context;
  const config = {requiredRole: 'buyer'} as const;

  app.post(
    '/seller-otp/request',
    {config, schema: {body: sellerCodeRequestSchema}},
    async (request, reply) => {
      const {businessId} = request.session;
      const {tradeInId, phone, language} = request.body;
      const {business, credentials} = await store.readSnapshot(businessId, async transaction => ({
        business: await requireRow(transaction, 'businesses', businessId),
        credentials: await findCredentials(context, transaction, 'sms'),
      }));
      if (!smsGateway || !credentials) {
        throw new ApiError(
          'sms_not_configured',
          smsGateway ? 'the business has no sms credentials' : 'SMS_GATEWAY_URL is not set',
        );
      }
      await enforceRateLimit(context, 'sellerCodesPerPhone', `${businessId}/${phone}`);
      await enforceRateLimit(context, 'sellerCodesPerBusiness', businessId);
      await issueCode(context, formatCodeSubject(businessId, tradeInId, phone), async code => {
        const text = buildSellerCodeText(business.name, code, language);
        try {
          await smsGateway.sendSms({
            apiKey: credentials.apiKey,
            senderId: credentials.accountId,
            phone,
            text,
          });
        } catch (error) {
          request.log.warn({err: error, businessId}, 'sending the seller code failed');
          throw new ApiError('sms_failed', 'the SMS gateway did not accept the message');
        }
      });
      return reply.status(204).send();
    },
  );

  app.post(
    '/seller-otp/verify',
    {config, schema: {body: sellerCodeVerificationSchema}},
    async (request, reply) => {
      const {businessId} = request.session;
      const {tradeInId, phone, code} = request.body;
      await consumeCode(context, formatCodeSubject(businessId, tradeInId, phone), code);
      await runWithBusinessLock(store, businessId, transaction =>
        transaction.upsertRow('sellerVerifications', {
          id: deriveSellerVerificationId(tradeInId, phone),
          verifiedAt: getTimestamp(clock),
        }),
      );
      return reply.status(204).send();
    },
  );

  app.get(
    '/trade-ins/:tradeInId/identity',
    {config, schema: {params: z.object({tradeInId: idSchema})}},
    async ({session, params}) => {
      const row = await store.readSnapshot(session.businessId, transaction =>
        transaction.getRow('sellerIdentities', params.tradeInId),
      );
      if (!row) {
        throw new ApiError('not_found', `trade-in ${params.tradeInId} does not exist`);
      }
      return decryptSellerIdentity(cipher, session.businessId, row);
    },
  );
}
