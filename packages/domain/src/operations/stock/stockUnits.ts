// Every write to a unit goes through this module, so that its timeline is complete.
import {deriveChildId, deriveId, deriveStockUnitId} from '../../entities/ids';
import type {StockUnit, UnitEvent, UnitEventType} from '../../entities/inventory';
import type {Sale, SaleLine} from '../../entities/sales';
import {listSerialForms, normalizeSerial} from '../../text/identifiers';
import type {OperationContext} from '../definition';
import {OperationRejectedError} from '../outcome';
import {endConflictIfResolved} from '../sales/saleRows';
import {getRowsById, type TenantStore} from '../tenantStore';
import {getUnitCost} from './stockCosts';

export interface UnitEventFields {
  eventType: UnitEventType;
  referenceId?: string;
  note?: string | null;
  previousFields?: UnitEvent['previousFields'];
}

interface UnitReference {
  stockUnitId: string | null;
  serial?: string | null;
}

type SaleLink = Pick<StockUnit, 'currentSaleId' | 'currentSaleLineId' | 'warrantyUntil'>;
type UnitSerials = Pick<StockUnit, 'serial' | 'secondarySerial'>;
type NewUnit = Omit<StockUnit, 'id' | 'status' | 'receivedAt' | keyof SaleLink>;

/** The fields of a unit that no customer holds. */
export const NO_SALE_LINK: SaleLink = {
  currentSaleId: null,
  currentSaleLineId: null,
  warrantyUntil: null,
};

export function listUnitSerials({serial, secondarySerial}: UnitSerials): string[] {
  return secondarySerial === null ? [serial] : [serial, secondarySerial];
}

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
  serials: UnitSerials,
): Promise<StockUnit[]> {
  const unitsById = new Map<string, StockUnit>();
  for (const value of listUnitSerials(serials)) {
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
 * Maps each of the normalized `serials` to the unit that has it or, failing that, to the unit that
 * was received with it and then corrected. The number of queries is constant.
 */
export async function findReceivedUnits(
  {store, businessId}: Pick<OperationContext, 'store' | 'businessId'>,
  serials: string[],
): Promise<Map<string, StockUnit>> {
  const serialsById = new Map(
    serials.map(serial => [deriveStockUnitId(businessId, serial), serial]),
  );
  const unitsById = await getRowsById(store, 'stockUnits', [...serialsById.keys()]);
  const unitsBySerial = new Map<string, StockUnit>();
  for (const [id, serial] of serialsById) {
    const unit = unitsById.get(id);
    if (unit) {
      unitsBySerial.set(serial, unit);
    }
  }
  for (const columnName of ['secondarySerial', 'serial'] as const) {
    const units = await store.findRowsByValues('stockUnits', columnName, [...serialsById.values()]);
    units.forEach(unit => unitsBySerial.set(unit[columnName] ?? unit.serial, unit));
  }
  return unitsBySerial;
}

/**
 * Returns the unit that a device knew by `stockUnitId` and `serial`. After a correction the two can
 * name different units. The serial then decides, because it is what the user saw. Every payload
 * that names a unit must therefore have its serial.
 */
export async function resolveUnit(
  store: TenantStore,
  {stockUnitId, serial}: UnitReference,
): Promise<StockUnit | null> {
  if (stockUnitId === null) {
    return null;
  }
  const unit = await store.getRow('stockUnits', stockUnitId);
  if (!serial || unit?.serial === serial) {
    return unit;
  }
  return (await findUnitBySerial(store, serial)) ?? unit;
}

export async function requireInStockUnit(
  store: TenantStore,
  reference: UnitReference,
): Promise<StockUnit> {
  const unit = await resolveUnit(store, reference);
  if (!unit) {
    throw new OperationRejectedError(
      'missing_reference',
      `stockUnits has no row with id ${reference.stockUnitId}`,
    );
  }
  if (unit.status !== 'in_stock') {
    throw new OperationRejectedError(
      'serial_already_sold',
      `unit ${unit.id} has status ${unit.status}`,
      unit.serial,
    );
  }
  return unit;
}

function buildUnitEvent(
  {operationId, authorId, createdAt}: OperationContext,
  stockUnitId: string,
  eventIndex: number,
  {eventType, referenceId, note, previousFields}: UnitEventFields,
): UnitEvent {
  return {
    id: deriveChildId(operationId, `unitEvent/${stockUnitId}`),
    stockUnitId,
    eventIndex,
    eventType,
    referenceId: referenceId ?? null,
    note: note ?? null,
    previousFields: previousFields ?? null,
    staffId: authorId,
    createdAt,
  };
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

/** Inserts in-stock units, each with the first event of its timeline. Their ids must be unused. */
export async function insertUnits(
  context: OperationContext,
  newUnits: (NewUnit & Pick<StockUnit, 'id'>)[],
  event: UnitEventFields,
): Promise<void> {
  const {store} = context;
  const units = newUnits.map<StockUnit>(fields => {
    const serial = normalizeSerial(fields.serial);
    const secondarySerial = fields.secondarySerial && normalizeSerial(fields.secondarySerial);
    return {
      ...fields,
      ...NO_SALE_LINK,
      serial,
      secondarySerial: secondarySerial === serial ? null : secondarySerial,
      status: 'in_stock',
      receivedAt: context.createdAt,
    };
  });
  const unitIds = units.map(unit => unit.id);
  await store.insertRows('stockUnits', units);
  await store.insertRows(
    'unitEvents',
    unitIds.map(id => buildUnitEvent(context, id, 0, event)),
  );

  // A unit's sale arrives first if this operation was rejected and is now retried.
  const saleLines = await store.findRowsByValues('saleLines', 'stockUnitId', unitIds);
  const soldUnitIds = new Set(saleLines.map(line => line.stockUnitId));
  for (const unit of units.filter(({id}) => soldUnitIds.has(id))) {
    await settleUnitConflict(context, unit);
  }
}

/** Like `insertUnits` for one unit, whose id it derives and returns. */
export async function insertUnit(
  context: OperationContext,
  fields: NewUnit,
  event: UnitEventFields,
): Promise<string> {
  // Later operations in the same outbox refer to the id of the serial as it was written.
  const id = await deriveUnusedUnitId(context, fields.serial);
  await insertUnits(context, [{...fields, id}], event);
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
  await context.store.insertRows('unitEvents', [
    buildUnitEvent(context, stockUnitId, earlierEvents.length, event),
  ]);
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
