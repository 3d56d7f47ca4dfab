import {
  BUSINESS_ID_HEADER,
  STAFF_TOKENS_HEADER,
  type OutboxOp,
  type PushResponse,
} from '@torit/domain';
import {createDataCipher} from '../../server/src/security/dataCipher';
import type {ApiEndpoint} from '../devices';
import type {FakeServer} from '../fakeServer';
import {DEV_SERVER_OPTIONS} from '../fakeServer/devServerOptions';
import type {SimulationContext} from './context';

const FAULT_PROBABILITY = 0.25;

const NETWORK_FAULTS = [
  'dropped request',
  'lost response',
  'duplicated request',
  'delayed request',
  'proxy 502',
  'proxy 413',
  'write during request',
  'crash before commit',
] as const;

/** What the device does between a server's commit and the arrival of its response. */
interface DeviceFaults {
  performWrite(): Promise<void>;
  failCommits(): void;
}

interface FaultyNetwork extends ApiEndpoint {
  setFaultsEnabled(areFaultsEnabled: boolean): void;
  /** Lets a server process the requests that timed out on the device. */
  deliverDelayedRequests(): Promise<void>;
}

async function hasUnknownStaffToken({store}: FakeServer, init: RequestInit): Promise<boolean> {
  const headers = init.headers as Record<string, string>;
  const {hashSecret} = createDataCipher(DEV_SERVER_OPTIONS.encryptionKey);
  const tokenHashes = headers[STAFF_TOKENS_HEADER]?.split(',').map(hashSecret) ?? [];
  const sessions = await store.readSnapshot(headers[BUSINESS_ID_HEADER], transaction =>
    transaction.findSessions(tokenHashes),
  );
  return sessions.length < tokenHashes.length;
}

/** Returns one device's route to the cluster. Faults affect only the sync routes. */
export function createFaultyNetwork(
  {cluster, random, events, serverResults, restores}: SimulationContext,
  deviceFaults: DeviceFaults,
): FaultyNetwork {
  const delayedRequests: [url: string, init: RequestInit][] = [];
  let areFaultsEnabled = false;

  function readOperations({body}: RequestInit): OutboxOp[] {
    return body ? (JSON.parse(String(body)).operations ?? []) : [];
  }

  async function deliverRequest(
    url: string,
    init: RequestInit,
    instance: FakeServer = random.pickItem(cluster.instances),
  ): Promise<Response> {
    const response = await instance.sendHttpRequest(url, init);
    const operations = readOperations(init);
    if (response.ok && operations.length > 0) {
      const {results}: PushResponse = await response.clone().json();
      const hasLostToken = restores.length > 0 && (await hasUnknownStaffToken(instance, init));
      serverResults.push(
        ...results.map((result, index) => ({
          ...result,
          operationType: operations[index].operationType,
          payload: operations[index].payload,
          createdAt: operations[index].createdAt,
          restoreCount: restores.length,
          hasLostToken,
        })),
      );
    }
    return response;
  }

  async function sendWithFault(url: string, init: RequestInit): Promise<Response> {
    // The simulated proxy's body limit is above the size of any one operation.
    const fault = random.pickItem(
      NETWORK_FAULTS.filter(name => name !== 'proxy 413' || readOperations(init).length > 1),
    );
    events.push(`fault: ${fault} (${new URL(url).pathname})`);
    switch (fault) {
      case 'proxy 413':
        return new Response('Request Entity Too Large', {status: 413});
      case 'proxy 502':
        await deliverRequest(url, init);
        return new Response('Bad Gateway', {status: 502});
      case 'write during request':
        return deliverRequest(url, init).finally(deviceFaults.performWrite);
      case 'crash before commit':
        return deliverRequest(url, init).finally(deviceFaults.failCommits);
      case 'dropped request':
        break;
      case 'lost response':
        await deliverRequest(url, init);
        break;
      case 'duplicated request':
        // Both responses are lost, because the order in which the instances lock is not seeded.
        await Promise.all(cluster.instances.map(instance => deliverRequest(url, init, instance)));
        break;
      case 'delayed request':
        delayedRequests.push([url, init]);
        break;
    }
    throw new TypeError('Network request failed');
  }

  return {
    baseUrl: cluster.instances[0].baseUrl,
    getSignInCode: cluster.mailer.getSignInCode,
    sendHttpRequest: (url, init) =>
      areFaultsEnabled && url.includes('/sync/') && random.generateBoolean(FAULT_PROBABILITY)
        ? sendWithFault(url, init)
        : deliverRequest(url, init),
    setFaultsEnabled(isEnabled) {
      areFaultsEnabled = isEnabled;
    },
    async deliverDelayedRequests() {
      for (const [url, init] of delayedRequests.splice(0)) {
        await deliverRequest(url, init);
      }
    },
  };
}
