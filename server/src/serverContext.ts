import type {Clock} from '@torit/domain';
import type {FastifyPluginAsyncZod} from 'fastify-type-provider-zod';
import type {Mailer} from './messaging/mailer';
import type {SmsGateway} from './messaging/smsGateway';
import type {DataCipher} from './security/dataCipher';
import type {RateLimits} from './security/rateLimits';
import type {StorageLimits} from './security/storageLimits';
import type {Store} from './store/store';

export interface ServerContext {
  store: Store;
  mailer: Mailer;
  /** Null when the operator has configured no gateway. */
  smsGateway: SmsGateway | null;
  clock: Clock;
  cipher: DataCipher;
  rateLimits: RateLimits;
  storageLimits: StorageLimits;
  /** The most rows in one page of a pull or an export. */
  pageSize: number;
}

/** A Fastify instance whose routes take zod schemas. */
export type RouteScope = Parameters<FastifyPluginAsyncZod>[0];

/** Returns the current time plus `offsetMs` in ISO 8601, whose text order is time order. */
export function getTimestamp(clock: Clock, offsetMs = 0): string {
  return new Date(clock.getCurrentTime().getTime() + offsetMs).toISOString();
}
