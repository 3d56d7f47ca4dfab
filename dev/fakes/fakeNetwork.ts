import type {Platform} from '../../src/platform';

interface FakeNetwork extends Pick<Platform, 'sendHttpRequest' | 'subscribeToConnectivity'> {
  /** False is airplane mode: listeners are notified and every request fails. */
  setConnected(isConnected: boolean): void;
}

export function createFakeNetwork(sendHttpRequest: Platform['sendHttpRequest']): FakeNetwork {
  const listeners = new Set<(isConnected: boolean) => void>();
  let isConnected = true;
  return {
    sendHttpRequest: (url, init) =>
      isConnected
        ? sendHttpRequest(url, init)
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
