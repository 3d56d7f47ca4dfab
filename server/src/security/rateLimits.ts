import {ApiError} from '@torit/domain';
import {getTimestamp, type ServerContext} from '../serverContext';

const HOUR_MS = 60 * 60 * 1000;

/** Requests per window. The per-IP limits are high because mobile carriers share addresses. */
export const DEFAULT_RATE_LIMITS = {
  codeRequestsPerEmail: 10,
  // Each code allows 5 guesses, so the hourly limit alone would allow 1,200 a day.
  dailyCodeRequestsPerEmail: 20,
  codeRequestsPerIp: 100,
  codeVerificationsPerIp: 300,
  newBusinessesPerEmail: 30,
  sellerCodesPerPhone: 5,
  sellerCodesPerBusiness: 60,
  // `limitBusinessRequests` enforces these two.
  requestsPerBusinessPerMinute: 6_000,
  concurrentRequestsPerBusiness: 50,
};

export type RateLimits = typeof DEFAULT_RATE_LIMITS;

/** Counts one request of `subject` and throws `rate_limited` if it exceeds the limit. */
export async function enforceRateLimit(
  {store, cipher, clock, rateLimits}: ServerContext,
  limitName: keyof RateLimits,
  subject: string,
  windowHours = 1,
): Promise<void> {
  const requestCount = await store.incrementRequestCount(
    cipher.hashSecret(`${limitName}/${subject}`),
    getTimestamp(clock),
    getTimestamp(clock, windowHours * HOUR_MS),
  );
  if (requestCount > rateLimits[limitName]) {
    throw new ApiError(
      'rate_limited',
      `${limitName} is limited to ${rateLimits[limitName]} in ${windowHours} h`,
    );
  }
}
