import {
  PAYLOAD_VERSION,
  LIMITS,
  pushRequestSchema,
  type ChangesPage,
  type PushResponse,
} from '@torit/domain';
import {z} from 'zod';
import {getTimestamp, type RouteScope, type ServerContext} from '../serverContext';
import {pushOperations} from './pushOperations';
import {readChangesPage} from './readChangesPage';

/** A device sends an operation above `LIMITS.pushBytes` alone. The largest valid sale has about 2 MB. */
const PUSH_BODY_LIMIT_BYTES = 4 * LIMITS.pushBytes;

const changesQuerySchema = z.object({cursor: z.coerce.number().int().min(0).default(0)});

export function registerSyncRoutes(app: RouteScope, context: ServerContext): void {
  const {store, clock} = context;

  app.post(
    '/sync/outbox',
    {bodyLimit: PUSH_BODY_LIMIT_BYTES, schema: {body: pushRequestSchema}},
    async ({session, body, log}): Promise<PushResponse> => ({
      results: await pushOperations(context, session, body.operations, log),
    }),
  );

  app.get(
    '/sync/changes',
    {config: {recordsSync: true}, schema: {querystring: changesQuerySchema}},
    async ({session: {businessId, latestVersion}, query: {cursor}}): Promise<ChangesPage> => {
      // Most polls find no change, and need no second transaction.
      if (cursor === latestVersion) {
        return {
          changes: [],
          cursor,
          latestVersion,
          serverTime: getTimestamp(clock),
          payloadVersion: PAYLOAD_VERSION,
        };
      }
      return store.readSnapshot(businessId, transaction =>
        readChangesPage(context, transaction, cursor),
      );
    },
  );
}
