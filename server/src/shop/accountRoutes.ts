import {exportRequestSchema} from '@torit/domain';
import type {RouteScope, ServerContext} from '../serverContext';
import {deleteAccount} from './deleteAccount';
import {readExportPage} from './readExportPage';

export function registerAccountRoutes(app: RouteScope, context: ServerContext): void {
  const {store} = context;
  const config = {requiredRole: 'owner'} as const;

  app.post('/export', {config, schema: {body: exportRequestSchema}}, ({session, body}) =>
    store.readSnapshot(session.businessId, transaction =>
      readExportPage(context, transaction, body),
    ),
  );

  app.delete('/account', {config}, async ({session}, reply) => {
    await deleteAccount(context, session.businessId);
    return reply.status(204).send();
  });
}
