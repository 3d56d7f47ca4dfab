import {API_ERROR_STATUSES, type ApiErrorBody, type ApiErrorCode} from '@torit/domain';
import {buildServer, type ServerOptions} from '../../server/src/buildServer';
import type {Store} from '../../server/src/store/store';
import {createFakeClock} from '../fakes/fakeClock';
import {createMemoryMailer} from '../mail/memoryMailer';
import {createMemorySmsGateway} from '../sms/memorySmsGateway';
import {DEV_SERVER_OPTIONS} from './devServerOptions';
import {injectRequest} from './injectRequest';
import {createMemoryStore} from './memoryStore';

/**
 * `slow` processes a request at once and delays its response, so a timeout loses only the response.
 * `unauthorized` (401) and `conflict` (409) answer every request without processing it.
 */
export type FakeServerMode = 'normal' | 'slow' | 'offline' | 'unauthorized' | 'conflict';

export interface FakeServer {
  baseUrl: string;
  /** Behaves like `fetch`. Tests pass it as `Platform.sendHttpRequest`. */
  sendHttpRequest(url: string, init?: RequestInit): Promise<Response>;
  /** Returns the latest code sent to `email`, or throws if there is none. */
  getSignInCode(email: string): string;
  /** Returns the latest code sent to `phone` (`01XXXXXXXXX`), or throws if there is none. */
  getSmsCode(phone: string): string;
  setMode(mode: FakeServerMode): void;
  setSmsFailing(isFailing: boolean): void;
  /** For assertions on the server's rows. */
  store: Store;
  close(): Promise<void>;
}

export interface FakeServerOptions extends Partial<ServerOptions> {
  slowResponseDelayMs?: number;
}

function createErrorResponse(code: ApiErrorCode): Response {
  const body: ApiErrorBody = {code, message: 'forced by the mode of the fake server'};
  return Response.json(body, {status: API_ERROR_STATUSES[code]});
}

/** Rejects when `signal` aborts. As on a network, the server still finishes a request that it got. */
function runAbortable(
  signal: AbortSignal | null | undefined,
  sendRequest: () => Promise<Response>,
): Promise<Response> {
  return new Promise((resolve, reject) => {
    signal?.throwIfAborted();
    const rejectAsAborted = (): void => reject(signal?.reason);
    signal?.addEventListener('abort', rejectAsAborted);
    sendRequest()
      .then(resolve, reject)
      .finally(() => signal?.removeEventListener('abort', rejectAsAborted));
  });
}

/** Serves the real routes over an in-memory store, or over `options.store`. */
export async function createFakeServer({
  slowResponseDelayMs = 2_000,
  store = createMemoryStore(),
  clock = createFakeClock(),
  ...options
}: FakeServerOptions = {}): Promise<FakeServer> {
  const mailer = createMemoryMailer();
  const smsGateway = createMemorySmsGateway();
  const app = await buildServer({
    ...DEV_SERVER_OPTIONS,
    mailer,
    smsGateway,
    ...options,
    store,
    clock,
  });
  await app.ready();
  let mode: FakeServerMode = 'normal';

  async function serveRequest(url: string, init: RequestInit): Promise<Response> {
    switch (mode) {
      case 'normal':
        return injectRequest(app, url, init);
      case 'slow': {
        const response = await injectRequest(app, url, init);
        await new Promise(resolve => setTimeout(resolve, slowResponseDelayMs));
        return response;
      }
      case 'offline':
        throw new TypeError('Network request failed');
      case 'unauthorized':
        return createErrorResponse('unauthorized');
      case 'conflict':
        return createErrorResponse('slug_taken');
    }
  }

  return {
    baseUrl: 'https://api.torit.test',
    sendHttpRequest: (url, init = {}) => runAbortable(init.signal, () => serveRequest(url, init)),
    getSignInCode: mailer.getSignInCode,
    getSmsCode: smsGateway.getSmsCode,
    setMode(nextMode) {
      mode = nextMode;
    },
    setSmsFailing: smsGateway.setSmsFailing,
    store,
    close: () => app.close(),
  };
}
