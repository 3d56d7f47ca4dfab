import type {FastifyInstance, InjectOptions} from 'fastify';

/** Serves the arguments of a `fetch` call from `app`, without a socket. `init.body` is text. */
export async function injectRequest(
  app: FastifyInstance,
  url: string,
  init: RequestInit,
): Promise<Response> {
  const {pathname, search} = new URL(url);
  const reply = await app.inject({
    method: (init.method ?? 'GET') as InjectOptions['method'],
    url: pathname + search,
    headers: Object.fromEntries(new Headers(init.headers)),
    body: (init.body ?? undefined) as string | undefined,
  });
  return new Response(reply.rawPayload.length > 0 ? new Uint8Array(reply.rawPayload) : null, {
    status: reply.statusCode,
    headers: Object.entries(reply.headers).map(([name, value]): [string, string] => [
      name,
      String(value),
    ]),
  });
}
