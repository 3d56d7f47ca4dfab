import type {HttpRequestInit, Platform} from '../../src/platform';

interface FakeNetwork extends Pick<Platform, 'sendHttpRequest' | 'subscribeToConnectivity'> {
  /** False is airplane mode: listeners are notified and every request fails. */
  setConnected(isConnected: boolean): void;
}

/** Aborts the request after `init.timeoutMs`, which `fetch` and the fake server ignore. */
async function sendWithTimeout(
  sendHttpRequest: Platform['sendHttpRequest'],
  url: string,
  init: HttpRequestInit,
): Promise<Response> {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const timeoutId = setTimeout(abortRequest, init.timeoutMs);
  init.signal?.addEventListener('abort', abortRequest);
  try {
    return await sendHttpRequest(url, {...init, signal: controller.signal});
  } finally {
    clearTimeout(timeoutId);
    init.signal?.removeEventListener('abort', abortRequest);
  }
}

export function createFakeNetwork(sendHttpRequest: Platform['sendHttpRequest']): FakeNetwork {
  const listeners = new Set<(isConnected: boolean) => void>();
  let isConnected = true;
  return {
    sendHttpRequest: (url, init) =>
      isConnected
        ? sendWithTimeout(sendHttpRequest, url, init)
        : Promise.reject(new TypeError('Network request failed')),
    subscribeToConnectivity(listener) {
      listeners.add(listener);
      listener(isConnected);
      return () => listeners.delete(listener);
    },
    setConnected(nextIsConnected) {
      isConnected = nextIsConnected;
      listeners.forEach(listener => listener(isConnected));
    },
  };
}
