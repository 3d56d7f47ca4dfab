import {
  getStockType,
  type Product,
  type Row,
  type StockType,
  type StockUnit,
  type Tender,
  type UnitStatus,
} from '@torit/domain';
import type {SignedInDevice} from '../../devices';
import type {SimulationContext} from '../context';

/** Small, so that two devices often enter the same serial or transaction ID. */
const SERIAL_COUNT = 40;
const TRX_ID_COUNT = 12;
/** A pick is among the first few candidates, so that devices often act on the same row. */
const CANDIDATE_COUNT = 3;

export interface ActionContext extends SimulationContext {
  device: SignedInDevice;
}

/** Performs one operation as a user would, choosing among the rows that the device has. */
export type Action = (context: ActionContext) => Promise<void>;

/** The device has no row to which the action applies. */
export class NoCandidateError extends Error {}

/** `getSortKey` must return a seeded value, or the seed would not reproduce the pick. */
export function pickCandidate<Item>(
  {random}: ActionContext,
  candidates: Item[],
  getSortKey: (item: Item) => string,
): Item {
  if (candidates.length === 0) {
    throw new NoCandidateError('candidates is empty');
  }
  return random.pickItem(
    candidates
      .toSorted((left, right) => getSortKey(left).localeCompare(getSortKey(right)))
      .slice(0, CANDIDATE_COUNT),
  );
}

/** The ids of these tables are seeded or derived from a seeded id. */
type SeededTableName = 'products' | 'customers' | 'sales' | 'emiPlans' | 'rmaClaims';

export async function pickRow<Name extends SeededTableName>(
  context: ActionContext,
  tableName: Name,
  isCandidate: (row: Row<Name>) => boolean = () => true,
): Promise<Row<Name>> {
  const rows = await context.device.listRows(tableName);
  return pickCandidate(context, rows.filter(isCandidate), row => row.id);
}

export function pickProduct(context: ActionContext, stockType: StockType): Promise<Product> {
  return pickRow(context, 'products', product => getStockType(product) === stockType);
}

export async function pickUnit(context: ActionContext, statuses: UnitStatus[]): Promise<StockUnit> {
  const {listRows, session} = context.device;
  const units = (await listRows('stockUnits')).filter(
    unit => unit.branchId === session.branchId && statuses.includes(unit.status),
  );
  return pickCandidate(context, units, unit => unit.serial);
}

export function generateSerial({random}: ActionContext): string {
  return `SN${random.generateInteger(1, SERIAL_COUNT)}`;
}

export function generateTender({random}: ActionContext): Tender {
  return random.generateBoolean(0.6)
    ? {method: 'cash', trxId: null}
    : {method: 'walletA', trxId: `TRX00000${random.generateInteger(1, TRX_ID_COUNT)}`};
}
