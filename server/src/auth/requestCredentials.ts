import {
  ApiError,
  BUSINESS_ID_HEADER,
  BUSINESS_SLUG_HEADER,
  idSchema,
  STAFF_TOKENS_HEADER,
} from '@torit/domain';
import type {FastifyRequest} from 'fastify';
import {getTimestamp, type ServerContext} from '../serverContext';
import type {SignInToken} from '../store/signInStore';
import type {TenantTransaction} from '../store/store';

const MAX_STAFF_TOKEN_COUNT = 100;

/** A request without a bearer token gets a hash that matches no stored token. */
export function getTokenHash({cipher}: ServerContext, request: FastifyRequest): string {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  return cipher.hashSecret(token ?? '');
}

export function listStaffTokenHashes({cipher}: ServerContext, {headers}: FastifyRequest): string[] {
  const tokens = String(headers[STAFF_TOKENS_HEADER] ?? '').match(/[^,\s]+/g) ?? [];
  if (tokens.length > MAX_STAFF_TOKEN_COUNT) {
    throw new ApiError(
      'invalid_request',
      `header ${STAFF_TOKENS_HEADER} has ${tokens.length} tokens, more than ${MAX_STAFF_TOKEN_COUNT}`,
    );
  }
  return tokens.map(token => cipher.hashSecret(token));
}

/** Returns the request's token if it is valid and not yet bound to a business. */
export async function findSignInToken(
  context: ServerContext,
  request: FastifyRequest,
): Promise<SignInToken | null> {
  const token = await context.store.getSignInToken(getTokenHash(context, request));
  return token && token.expiresAt > getTimestamp(context.clock) ? token : null;
}

export function getBusinessId(request: FastifyRequest): string {
  const businessId = idSchema.safeParse(request.headers[BUSINESS_ID_HEADER]).data;
  if (!businessId) {
    throw new ApiError('unauthorized', `header ${BUSINESS_ID_HEADER} is missing or not a UUID`);
  }
  return businessId;
}

export async function assertBusinessNotDeleted(transaction: TenantTransaction): Promise<void> {
  if (await transaction.isBusinessDeleted()) {
    throw new ApiError('business_deleted', `business ${transaction.businessId} was deleted`);
  }
}

/** Runs before any token check: deletion revokes the tokens, and a device wipes its data only on 410. */
export async function assertTenantKey(
  transaction: TenantTransaction,
  request: FastifyRequest,
): Promise<void> {
  const business = await transaction.getRow('businesses', transaction.businessId);
  if (!business || business.slug !== request.headers[BUSINESS_SLUG_HEADER]) {
    await assertBusinessNotDeleted(transaction);
    throw createUnauthorizedError();
  }
}

/** Every failed check gives this one error, so that a reply reveals no business or slug. */
export function createUnauthorizedError(): ApiError {
  return new ApiError('unauthorized', 'the token is not valid for this request');
}

export function createDeviceSignedOutError(): ApiError {
  return new ApiError('device_signed_out', 'an owner has signed the device out');
}
