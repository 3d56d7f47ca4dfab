import type {OperationResult, OutboxOp} from '@torit/domain';
import type {RandomGenerator} from '../fixtures';
import type {MoneyRecord} from './moneyRecord';
import type {Restore} from './restores';
import type {ServerCluster} from './servers';

/** The state of one seed's run. */
export interface SimulationContext {
  cluster: ServerCluster;
  random: RandomGenerator;
  /** What happened, in order. An event holds no id, because operation ids are not seeded. */
  events: string[];
  /** The total of each sale that a device confirmed to its cashier, by sale id. */
  confirmedSaleTotals: Map<string, number>;
  moneyRecord: MoneyRecord;
  /** Every result that a server produced, whether or not a device received it. */
  serverResults: (OperationResult &
    Pick<OutboxOp, 'operationType' | 'payload' | 'createdAt'> & {
      restoreCount: number;
      /** Whether the push followed a restore and had a token that the server lacks. */
      hasLostToken: boolean;
    })[];
  restores: Restore[];
}
