import {
  ApiError,
  idSchema,
  LIMITS,
  MAX_STATEMENT_ROW_COUNT,
  statementUploadSchema,
  type Statement,
} from '@torit/domain';
import {z} from 'zod';
import type {RouteScope, ServerContext} from '../serverContext';
import {runWithBusinessLock} from '../shop/businessLock';
import {saveStatement} from './saveStatement';

/** JSON repeats the field names in each row, which the CSV file does not. */
const JSON_OVERHEAD_BYTES_PER_ROW = 64;
const BODY_LIMIT_BYTES =
  LIMITS.statementBytes + MAX_STATEMENT_ROW_COUNT * JSON_OVERHEAD_BYTES_PER_ROW;

export function registerStatementRoutes(app: RouteScope, context: ServerContext): void {
  const {store} = context;
  const config = {requiredRole: 'owner'} as const;
  const params = z.object({statementId: idSchema});

  app.post(
    '/reconciliation/statements',
    {config, bodyLimit: BODY_LIMIT_BYTES, schema: {body: statementUploadSchema}},
    ({session, body}) => saveStatement(context, session.businessId, body),
  );

  app.get('/reconciliation/statements', {config}, async ({session}) => {
    const statements = await store.readSnapshot(session.businessId, transaction =>
      transaction.listRows('statements'),
    );
    statements.sort((left, right) => right.uploadedAt.localeCompare(left.uploadedAt));
    return {statements};
  });

  app.get(
    '/reconciliation/statements/:statementId',
    {config, schema: {params}},
    ({session, params: {statementId}}) =>
      store.readSnapshot(session.businessId, async (transaction): Promise<Statement> => {
        const summary = await transaction.getRow('statements', statementId);
        const content = await transaction.getRow('statementContents', statementId);
        if (!summary || !content) {
          throw new ApiError('not_found', `statement ${statementId} does not exist`);
        }
        return {...summary, rows: content.rows};
      }),
  );

  app.delete(
    '/reconciliation/statements/:statementId',
    {config, schema: {params}},
    async ({session, params: {statementId}}, reply) => {
      await runWithBusinessLock(store, session.businessId, async transaction => {
        await transaction.deleteRow('statementContents', statementId);
        await transaction.deleteRow('statements', statementId);
      });
      return reply.status(204).send();
    },
  );
}
