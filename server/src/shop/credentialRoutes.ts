import {gatewayCredentialsSchema, GATEWAYS, type CredentialStatus} from '@torit/domain';
import {z} from 'zod';
import type {RouteScope, ServerContext} from '../serverContext';
import {runWithBusinessLock} from './businessLock';
import {deleteCredentials, saveCredentials} from './gatewayCredentials';

export function registerCredentialRoutes(app: RouteScope, context: ServerContext): void {
  const {store} = context;
  const config = {requiredRole: 'owner'} as const;
  const params = z.object({gateway: z.enum(GATEWAYS)});

  app.get(
    '/credentials',
    {config},
    async ({session}): Promise<{credentials: CredentialStatus[]}> => {
      const rows = await store.readSnapshot(session.businessId, transaction =>
        transaction.listRows('gatewayCredentials'),
      );
      return {credentials: rows.map(({gateway, updatedAt}) => ({gateway, updatedAt}))};
    },
  );

  app.put(
    '/credentials/:gateway',
    {config, schema: {params, body: gatewayCredentialsSchema}},
    async (request, reply) => {
      await runWithBusinessLock(store, request.session.businessId, transaction =>
        saveCredentials(context, transaction, request.params.gateway, request.body),
      );
      return reply.status(204).send();
    },
  );

  app.delete('/credentials/:gateway', {config, schema: {params}}, async (request, reply) => {
    await runWithBusinessLock(store, request.session.businessId, transaction =>
      deleteCredentials(transaction, request.params.gateway),
    );
    return reply.status(204).send();
  });
}
