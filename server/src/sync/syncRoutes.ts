import {LIMITS, pushRequestSchema, type PushResponse} from '@torit/domain';
import {z} from 'zod';
import type {RouteScope, ServerContext} from '../serverContext';
import {pushOperations} from './pushOperations';
import {readChangesPage} from './readChangesPage';

/** A device sends an operation above `LIMITS.pushBytes` alone. The largest valid sale has about 2 MB. */
const PUSH_BODY_LIMIT_BYTES = 4 * LIMITS.pushBytes;

const changesQuerySchema = z.object({cursor: z.coerce.number().int().min(0).default(0)});

export function registerSyncRoutes(app: RouteScope, context: ServerContext): void {
  const {store} = context;

  app.post(
    '/sync/outbox',
    {bodyLimit: PUSH_BODY_LIMIT_BYTES, schema: {body: pushRequestSchema}},
    async ({session, body, log}): Promise<PushResponse> => ({
      results: await pushOperations(context, session, body.operations, log),
    }),
  );

  app.get(
    '/sync/changes',
    {schema: {querystring: changesQuerySchema}},
    async ({session, query}) => {
      const page = await store.readSnapshot(session.businessId, transaction =>
        readChangesPage(context, transaction, query.cursor),
      );
      await store.runTransaction(session.businessId, transaction =>
        transaction.updateRow('devices', session.deviceId, {lastSyncedAt: page.serverTime}),
      );
      return page;
    },
  );
}
