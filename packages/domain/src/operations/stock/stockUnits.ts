// Every write to a unit goes through this module, so that its timeline is complete.
import {deriveChildId, deriveStockUnitId} from '../../entities/ids';
import type {StockUnit, UnitEventType} from '../../entities/inventory';
import type {SaleLine} from '../../entities/sales';
import {listSerialForms, normalizeSerial} from '../../text/identifiers';
import type {OperationContext} from '../definition';
import {OperationRejectedError} from '../outcome';
import {requireRow, type TenantStore} from '../tenantStore';

export interface UnitEventFields {
  eventType: UnitEventType;
  referenceId?: string;
  note?: string | null;
}

type SaleLink = Pick<StockUnit, 'currentSaleId' | 'currentSaleLineId' | 'warrantyUntil'>;
type UnitSerials = Pick<StockUnit, 'serial' | 'secondarySerial'>;

/** The fields of a unit that no customer holds. */
export const NO_SALE_LINK: SaleLink = {
  currentSaleId: null,
  currentSaleLineId: null,
  warrantyUntil: null,
};

async function findUnitBySerial(store: TenantStore, serial: string): Promise<StockUnit | null> {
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
  {eventType, referenceId, note}: UnitEventFields,
): Promise<void> {
  await store.insertRows('unitEvents', [
    {
      id: deriveChildId(operationId, `unitEvent/${stockUnitId}`),
      stockUnitId,
      eventIndex,
      eventType,
      referenceId: referenceId ?? null,
      note: note ?? null,
      staffId: authorId,
      createdAt,
    },
  ]);
}

/** Inserts an in-stock unit with the first event of its timeline, and returns its id. */
export async function insertUnit(
  context: OperationContext,
  fields: Omit<StockUnit, 'id' | 'status' | 'receivedAt' | keyof SaleLink>,
  event: UnitEventFields,
): Promise<string> {
  // Later operations in the same outbox refer to the id of the serial as it was written.
  const id = deriveStockUnitId(context.businessId, fields.serial);
  const serial = normalizeSerial(fields.serial);
  const secondarySerial = fields.secondarySerial && normalizeSerial(fields.secondarySerial);
  await context.store.insertRows('stockUnits', [
    {
      ...fields,
      ...NO_SALE_LINK,
      id,
      serial,
      secondarySerial: secondarySerial === serial ? null : secondarySerial,
      status: 'in_stock',
      receivedAt: context.createdAt,
    },
  ]);
  await insertUnitEvent(context, id, 0, event);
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
