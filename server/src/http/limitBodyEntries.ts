import {ApiError} from '@torit/domain';
import type {FastifyInstance} from 'fastify';

const DEFAULT_MAX_COLLECTION_SIZE = 5_000;
/** A push of 4 MiB holds about as many values. */
const MAX_TOTAL_ENTRY_COUNT = 250_000;

declare module 'fastify' {
  interface FastifyContextConfig {
    /** The most entries in one array or object of the body. */
    maxCollectionSize?: number;
  }
}

function assertEntryCounts(body: unknown, maxCollectionSize: number): void {
  const pendingValues = [body];
  let totalEntryCount = 0;
  while (pendingValues.length > 0) {
    const value = pendingValues.pop();
    const entries = typeof value === 'object' && value !== null ? Object.values(value) : [];
    totalEntryCount += entries.length;
    if (entries.length > maxCollectionSize || totalEntryCount > MAX_TOTAL_ENTRY_COUNT) {
      throw new ApiError(
        'payload_too_large',
        `body exceeds ${maxCollectionSize} entries in a collection or ${MAX_TOTAL_ENTRY_COUNT} in total`,
      );
    }
    pendingValues.push(...entries);
  }
}

/**
 * zod validates every element before an array's length and keeps each issue, so a few megabytes of
 * `{}` elements would exhaust the heap.
 */
export function limitBodyEntries(app: FastifyInstance): void {
  app.addHook('preValidation', async ({body, routeOptions}) =>
    assertEntryCounts(body, routeOptions.config.maxCollectionSize ?? DEFAULT_MAX_COLLECTION_SIZE),
  );
}
