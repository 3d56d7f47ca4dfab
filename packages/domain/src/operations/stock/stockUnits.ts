// Every write to a unit goes through this module, so that its timeline is complete.
import {deriveChildId, deriveId, deriveStockUnitId} from '../../entities/ids';
import type {StockUnit, UnitEvent, UnitEventType} from '../../entities/inventory';
import type {Sale, SaleLine} from '../../entities/sales';
import {listSerialForms, normalizeSerial} from '../../text/identifiers';
import type {OperationContext} from '../definition';
import {OperationRejectedError} from '../outcome';
import {endConflictIfResolved} from '../sales/saleRows';
import {requireRow, type TenantStore} from '../tenantStore';
import {getUnitCost} from './stockCosts';

export interface UnitEventFields {
  eventType: UnitEventType;
  referenceId?: string;
  note?: string | null;
  previousFields?: UnitEvent['previousFields'];
}

type SaleLink = Pick<StockUnit, 'currentSaleId' | 'currentSaleLineId' | 'warrantyUntil'>;
type UnitSerials = Pick<StockUnit, 'serial' | 'secondarySerial'>;

/** The fields of a unit that no customer holds. */
export const NO_SALE_LINK: SaleLink = {
  currentSaleId: null,
  currentSaleLineId: null,
  warrantyUntil: null,
};

export async function findUnitBySerial(
  store: TenantStore,
  serial: string,
): Promise<StockUnit | null> {
  for (const form of listSerialForms(serial)) {
    for (const columnName of ['serial', 'secondarySerial'] as const) {
      const [unit] = await store.findRows('stockUnits', columnName, form);
      if (unit) {
        return unit;
      }
    }
  }
  return null;
}

/** Returns each unit that has either given serial as its first or its second serial. */
export async function listUnitsBySerials(
  store: TenantStore,
  {serial, secondarySerial}: UnitSerials,
): Promise<StockUnit[]> {
  const unitsById = new Map<string, StockUnit>();
  for (const value of secondarySerial === null ? [serial] : [serial, secondarySerial]) {
    const unit = await findUnitBySerial(store, value);
    if (unit) {
      unitsById.set(unit.id, unit);
    }
  }
  return [...unitsById.values()];
}

export async function findUnitBySerials(
  store: TenantStore,
  serials: UnitSerials,
): Promise<StockUnit | null> {
  const [unit] = await listUnitsBySerials(store, serials);
  return unit ?? null;
}

/**
 * Returns the unit that a device knew by `stockUnitId` and `serial`. After a correction the two can
 * name different units. The serial then decides, because it is what the user saw.
 */
export async function resolveUnit(
  store: TenantStore,
  {stockUnitId, serial}: Pick<SaleLine, 'stockUnitId' | 'serial'>,
): Promise<StockUnit | null> {
  if (stockUnitId === null) {
    return null;
  }
  const unit = await store.getRow('stockUnits', stockUnitId);
  if (serial === null || unit?.serial === serial) {
    return unit;
  }
  return (await findUnitBySerial(store, serial)) ?? unit;
}

export async function requireInStockUnit(
  store: TenantStore,
  stockUnitId: string,
): Promise<StockUnit> {
  const unit = await requireRow(store, 'stockUnits', stockUnitId);
  if (unit.status !== 'in_stock') {
    throw new OperationRejectedError(
      'serial_already_sold',
      `unit ${unit.id} has status ${unit.status}`,
      unit.serial,
    );
  }
  return unit;
}

async function insertUnitEvent(
  {store, operationId, authorId, createdAt}: OperationContext,
  stockUnitId: string,
  eventIndex: number,
  {eventType, referenceId, note, previousFields}: UnitEventFields,
): Promise<void> {
  await store.insertRows('unitEvents', [
    {
      id: deriveChildId(operationId, `unitEvent/${stockUnitId}`),
      stockUnitId,
      eventIndex,
      eventType,
      referenceId: referenceId ?? null,
      note: note ?? null,
      previousFields: previousFields ?? null,
      staffId: authorId,
      createdAt,
    },
  ]);
}

/** A unit whose serial was corrected keeps the id of the old serial, so that id can be taken. */
async function deriveUnusedUnitId(
  {store, businessId}: OperationContext,
  serial: string,
): Promise<string> {
  let id = deriveStockUnitId(businessId, serial);
  while (await store.hasRow('stockUnits', 'id', id)) {
    id = deriveId(id, serial);
  }
  return id;
}

/** Inserts an in-stock unit with the first event of its timeline, and returns its id. */
export async function insertUnit(
  context: OperationContext,
  fields: Omit<StockUnit, 'id' | 'status' | 'receivedAt' | keyof SaleLink>,
  event: UnitEventFields,
): Promise<string> {
  // Later operations in the same outbox refer to the id of the serial as it was written.
  const id = await deriveUnusedUnitId(context, fields.serial);
  const serial = normalizeSerial(fields.serial);
  const secondarySerial = fields.secondarySerial && normalizeSerial(fields.secondarySerial);
  const unit: StockUnit = {
    ...fields,
    ...NO_SALE_LINK,
    id,
    serial,
    secondarySerial: secondarySerial === serial ? null : secondarySerial,
    status: 'in_stock',
    receivedAt: context.createdAt,
  };
  await context.store.insertRows('stockUnits', [unit]);
  await insertUnitEvent(context, id, 0, event);
  // The unit's sale arrives first if this operation was rejected and is now retried.
  await settleUnitConflict(context, unit);
  return id;
}

/** Applies `changes` and appends `event`. An operation updates a unit at most once. */
export async function updateUnit(
  context: OperationContext,
  stockUnitId: string,
  changes: Partial<StockUnit>,
  event: UnitEventFields,
): Promise<void> {
  const earlierEvents = await context.store.findRows('unitEvents', 'stockUnitId', stockUnitId);
  await context.store.updateRow('stockUnits', stockUnitId, changes);
  await insertUnitEvent(context, stockUnitId, earlierEvents.length, event);
}

export function markUnitSold(
  context: OperationContext,
  stockUnitId: string,
  line: SaleLine,
): Promise<void> {
  return updateUnit(
    context,
    stockUnitId,
    {
      status: 'sold',
      currentSaleId: line.saleId,
      currentSaleLineId: line.id,
      warrantyUntil: line.warrantyUntil,
    },
    {eventType: 'sold', referenceId: line.saleId},
  );
}

/** Gives an in-stock unit to the oldest sale that is in conflict because it sold the unit. */
export async function settleUnitConflict(
  context: OperationContext,
  unit: StockUnit,
): Promise<void> {
  const {store} = context;
  const candidates: {sale: Sale; line: SaleLine}[] = [];
  for (const line of await store.findRows('saleLines', 'stockUnitId', unit.id)) {
    const sale = await store.getRow('sales', line.saleId);
    const isSameCondition = line.isUsed === (unit.source === 'trade_in');
    if (line.hasConflict && isSameCondition && sale?.syncState === 'conflict') {
      candidates.push({sale, line});
    }
  }
  const oldest = candidates
    .sort((left, right) => left.sale.createdAt.localeCompare(right.sale.createdAt))
    .at(0);
  if (oldest) {
    // The id of a unit event derives from operationId, and this is the unit's second event.
    const operationId = deriveChildId(context.operationId, 'settlement');
    await markUnitSold({...context, operationId}, unit.id, oldest.line);
    await store.updateRow('saleLines', oldest.line.id, {
      hasConflict: false,
      costMinor: getUnitCost(unit),
    });
    await endConflictIfResolved(store, oldest.sale);
  }
}
