import type {FakeDevice} from '../../dev/devices';
import type {HttpMethod} from '../../src/sync/apiClient';

type Route = `${HttpMethod} /${string}`;
type RequestHandler = (sendRequest: () => Promise<Response>, body: string) => Promise<Response>;

/** Passes the next `requestCount` requests of `route` to `handleRequest`. Returns the undo function. */
export function interceptRequests(
  {platform}: FakeDevice,
  route: Route,
  handleRequest: RequestHandler,
  requestCount = Infinity,
) {
  const {sendHttpRequest} = platform;
  let remainingCount = requestCount;
  platform.sendHttpRequest = (url, init) => {
    if (remainingCount === 0 || `${init.method} ${new URL(url).pathname}` !== route) {
      return sendHttpRequest(url, init);
    }
    remainingCount -= 1;
    return handleRequest(() => sendHttpRequest(url, init), String(init.body));
  };
  return () => {
    remainingCount = 0;
  };
}

/** Runs `action` after the server has processed the next request of `route`, before its response arrives. */
export function runDuringNextRequest(device: FakeDevice, route: Route, action: () => unknown) {
  interceptRequests(device, route, sendRequest => sendRequest().finally(action), 1);
}

export function loseNextResponse(device: FakeDevice, route: Route) {
  runDuringNextRequest(device, route, () =>
    Promise.reject(new TypeError('Network request failed')),
  );
}
