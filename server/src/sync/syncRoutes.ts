import {changesQuerySchema, LIMITS, pushRequestSchema, type PushResponse} from '@torit/domain';
import type {RouteScope, ServerContext} from '../serverContext';
import {pushOperations} from './pushOperations';
import {readChangesPage} from './readChangesPage';

/** A device sends an operation above `LIMITS.pushBytes` alone. The largest valid sale has about 2 MB. */
const PUSH_BODY_LIMIT_BYTES = 4 * LIMITS.pushBytes;

export function registerSyncRoutes(app: RouteScope, context: ServerContext): void {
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
    ({session, query}) => readChangesPage(context, session, query),
  );
}
