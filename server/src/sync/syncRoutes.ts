import {
  changesQuerySchema,
  LIMITS,
  pushRequestSchema,
  type ChangesPage,
  type PushResponse,
} from '@torit/domain';
import {hasNewCommit, readJournalUpdate} from '../recovery/readJournalUpdate';
import {parseOutboxOps} from '../recovery/retainedOperations';
import type {RouteScope, ServerContext} from '../serverContext';
import {pushOperations} from './pushOperations';
import {readChangesPage} from './readChangesPage';

/** A device sends an operation above `LIMITS.pushBytes` alone. The largest valid sale has about 2 MB. */
const PUSH_BODY_LIMIT_BYTES = 4 * LIMITS.pushBytes;

export function registerSyncRoutes(app: RouteScope, context: ServerContext): void {
  app.post(
    '/sync/outbox',
    {
      config: {allowsSignedOutDevice: true},
      bodyLimit: PUSH_BODY_LIMIT_BYTES,
      schema: {body: pushRequestSchema},
    },
    async ({session, body, log}): Promise<PushResponse> => {
      const results = await pushOperations(context, session, body.operations, log);
      const journalUpdate = await readJournalUpdate(
        context,
        session,
        parseOutboxOps(body.operations),
      );
      return {results, journalUpdate};
    },
  );

  app.get(
    '/sync/changes',
    {config: {recordsSync: true}, schema: {querystring: changesQuerySchema}},
    async ({session, query}): Promise<ChangesPage> => {
      const page = await readChangesPage(context, session, query);
      const isCheckpointCurrent =
        page.latestVersion === session.latestVersion &&
        !hasNewCommit(session.journalHead, session.checkpoint);
      return {
        ...page,
        journalUpdate: isCheckpointCurrent ? null : await readJournalUpdate(context, session),
      };
    },
  );
}
