import type {HttpRequestInit, Platform} from '..';

interface HttpTransportOptions {
  createRequest(): XMLHttpRequest;
  /** Returns the upper bound for the timeout of a request that starts now. */
  getMaxTimeoutMs(): number;
}

function parseHeaders(headerText: string): Headers {
  const headers = new Headers();
  for (const line of headerText.split('\r\n').filter(Boolean)) {
    const colonIndex = line.indexOf(':');
    headers.append(line.slice(0, colonIndex), line.slice(colonIndex + 1).trim());
  }
  return headers;
}

function sendAndWait(request: XMLHttpRequest, {body, signal}: HttpRequestInit): Promise<void> {
  const abortRequest = (): void => request.abort();
  signal?.addEventListener('abort', abortRequest);
  return new Promise<void>((resolve, reject) => {
    request.onload = () => resolve();
    request.onerror = () => reject(new Error('the network request failed'));
    request.onabort = () => reject(new Error('signal aborted the request'));
    request.ontimeout = () => reject(new Error(`no response within ${request.timeout} ms`));
    request.send(body);
  }).finally(() => signal?.removeEventListener('abort', abortRequest));
}

/**
 * Uses `XMLHttpRequest` and its native timeout. React Native's `fetch` settles through
 * `setTimeout`, which Android pauses while the app is in the background.
 */
export function createHttpTransport({
  createRequest,
  getMaxTimeoutMs,
}: HttpTransportOptions): Platform['sendHttpRequest'] {
  return async (url, init) => {
    const timeoutMs = Math.ceil(Math.min(init.timeoutMs, getMaxTimeoutMs()));
    // `XMLHttpRequest` reads 0 as no timeout.
    if (timeoutMs <= 0) {
      throw new Error(`the request was not sent, because timeoutMs is ${timeoutMs}`);
    }
    const request = createRequest();
    request.open(init.method, url);
    request.timeout = timeoutMs;
    // The HTTP client's disk cache is not encrypted.
    for (const [name, value] of Object.entries({...init.headers, 'cache-control': 'no-store'})) {
      request.setRequestHeader(name, value);
    }
    await sendAndWait(request, init);
    return new Response(request.responseText || null, {
      status: request.status,
      headers: parseHeaders(request.getAllResponseHeaders()),
    });
  };
}
