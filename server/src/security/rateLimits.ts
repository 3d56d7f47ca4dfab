import {ApiError} from '@torit/domain';
import {getTimestamp, type ServerContext} from '../serverContext';

const WINDOW_MS = 60 * 60 * 1000;

/** Requests per hour. The per-IP limits are high because mobile carriers share addresses. */
export const DEFAULT_RATE_LIMITS = {
  codeRequestsPerEmail: 10,
  codeRequestsPerIp: 100,
  codeVerificationsPerIp: 300,
  newBusinessesPerEmail: 30,
  sellerCodesPerPhone: 5,
  sellerCodesPerBusiness: 60,
};

export type RateLimits = typeof DEFAULT_RATE_LIMITS;

/** Counts one request of `subject` and throws `rate_limited` if it exceeds the limit. */
export async function enforceRateLimit(
  {store, cipher, clock, rateLimits}: ServerContext,
  limitName: keyof RateLimits,
  subject: string,
): Promise<void> {
  const requestCount = await store.incrementRequestCount(
    cipher.hashSecret(`${limitName}/${subject}`),
    getTimestamp(clock),
    getTimestamp(clock, WINDOW_MS),
  );
  if (requestCount > rateLimits[limitName]) {
    throw new ApiError(
      'rate_limited',
      `${limitName} is limited to ${rateLimits[limitName]} per hour`,
    );
  }
}
