import {
  ApiError,
  idSchema,
  STATEMENT_PART_LIMITS,
  statementPartSchema,
  statementUploadSchema,
  type Statement,
} from '@torit/domain';
import {z} from 'zod';
import type {RouteScope, ServerContext} from '../serverContext';
import {runWithBusinessLock} from '../shop/businessLock';
import {saveStatement} from './saveStatement';
import {saveStatementPart} from './statementParts';

/** For the fields besides `rows`. */
const JSON_OVERHEAD_BYTES = 8 * 1024;

const partParamsSchema = z.object({
  partIndex: z.coerce.number().int().min(0).lt(STATEMENT_PART_LIMITS.partCount),
});

export function registerStatementRoutes(app: RouteScope, context: ServerContext): void {
  const {store} = context;
  const config = {requiredRole: 'owner'} as const;
  const params = z.object({statementId: idSchema});
  const uploadOptions = {
    config: {...config, maxCollectionSize: STATEMENT_PART_LIMITS.rowCount},
    bodyLimit: STATEMENT_PART_LIMITS.byteCount + JSON_OVERHEAD_BYTES,
  };

  app.put(
    '/reconciliation/statement-parts/:partIndex',
    {...uploadOptions, schema: {params: partParamsSchema, body: statementPartSchema}},
    ({session, params: {partIndex}, body}) =>
      saveStatementPart(store, session.businessId, partIndex, body.rows),
  );

  app.post(
    '/reconciliation/statements',
    {...uploadOptions, schema: {body: statementUploadSchema}},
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
