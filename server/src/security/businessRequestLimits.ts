import {finished} from 'node:stream';
import {ApiError} from '@torit/domain';
import type {FastifyInstance} from 'fastify';
import type {ServerContext} from '../serverContext';

const MINUTE_MS = 60_000;

function limitRequestRate(scope: FastifyInstance, {clock, rateLimits}: ServerContext): void {
  const requestCounts = new Map<string, number>();
  let countedMinute = 0;
  scope.addHook('onRequest', async ({session: {businessId}}) => {
    const currentMinute = Math.floor(clock.getCurrentTime().getTime() / MINUTE_MS);
    if (currentMinute !== countedMinute) {
      countedMinute = currentMinute;
      requestCounts.clear();
    }
    const requestCount = requestCounts.get(businessId) ?? 0;
    if (requestCount >= rateLimits.requestsPerBusinessPerMinute) {
      throw new ApiError(
        'rate_limited',
        `business ${businessId} has sent ${requestCount} requests in this minute`,
      );
    }
    requestCounts.set(businessId, requestCount + 1);
  });
}

/** Bounds the bodies that wait in memory for the business lock. */
function limitConcurrentRequests(scope: FastifyInstance, {rateLimits}: ServerContext): void {
  const requestIdsByBusinessId = new Map<string, Set<string>>();
  scope.addHook('onRequest', async ({id, session: {businessId}}, reply) => {
    const requestIds = requestIdsByBusinessId.get(businessId) ?? new Set();
    if (requestIds.size >= rateLimits.concurrentRequestsPerBusiness) {
      throw new ApiError(
        'rate_limited',
        `business ${businessId} has ${requestIds.size} requests in progress`,
      );
    }
    requestIdsByBusinessId.set(businessId, requestIds.add(id));
    // Unlike the onResponse hook, this also runs if the client has disconnected.
    finished(reply.raw, () => {
      requestIds.delete(id);
      if (requestIds.size === 0) {
        requestIdsByBusinessId.delete(businessId);
      }
    });
  });
}

/**
 * Call it after `requireSessions`, so that only a business's own staff can use up its limits. Each
 * process counts in memory, which adds no SQL statement to a request.
 */
export function limitBusinessRequests(scope: FastifyInstance, context: ServerContext): void {
  limitRequestRate(scope, context);
  limitConcurrentRequests(scope, context);
}
