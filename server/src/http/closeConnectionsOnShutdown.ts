import type {FastifyInstance} from 'fastify';

/**
 * Fastify closes only the connections that are idle when the shutdown starts. One with a request
 * in progress would delay the shutdown until its keep-alive timeout.
 */
export function closeConnectionsOnShutdown(app: FastifyInstance): void {
  let isClosing = false;
  app.addHook('preClose', async () => {
    isClosing = true;
  });
  app.addHook('onSend', async (_request, reply) => {
    if (isClosing) {
      void reply.header('connection', 'close');
    }
  });
}
