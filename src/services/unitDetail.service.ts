import {
  findUnitBySerials,
  requireRow,
  type Branch,
  type CreditNote,
  type Product,
  type RmaClaim,
  type Sale,
  type StockUnit,
  type TradeIn,
  type UnitEvent,
} from '@torit/domain';
import {desc, eq, inArray, or} from 'drizzle-orm';
import {creditNotes, rmaClaims, sales, tradeIns, unitEvents} from '../database/schema';
import type {Orm} from '../database/shopDatabase';
import {createSqliteTenantStore} from '../database/sqliteTenantStore';

/** `events` are oldest first, and the other lists are newest first. */
export interface UnitDetail {
  unit: StockUnit;
  /** Null until the pull delivers it, as is `branch`. */
  product: Product | null;
  branch: Branch | null;
  events: UnitEvent[];
  /** The products that corrections have replaced. */
  previousProducts: Product[];
  /** Every sale through which a customer has held the unit. */
  sales: Sale[];
  /** The claims on the unit, and those whose replacement it is. */
  claims: RmaClaim[];
  creditNotes: CreditNote[];
  tradeIns: TradeIn[];
}

export async function getUnitDetail(orm: Orm, stockUnitId: string): Promise<UnitDetail> {
  const store = createSqliteTenantStore(orm);
  const unit = await requireRow(store, 'stockUnits', stockUnitId);
  const events = await orm
    .select()
    .from(unitEvents)
    .where(eq(unitEvents.stockUnitId, stockUnitId))
    .orderBy(unitEvents.eventIndex);
  const referenceIds = [unit.currentSaleId, ...events.map(event => event.referenceId)].filter(
    referenceId => referenceId !== null,
  );
  return {
    unit,
    events,
    product: await store.getRow('products', unit.productId),
    previousProducts: await store.getRows(
      'products',
      events.flatMap(event => event.previousFields?.productId ?? []),
    ),
    branch: await store.getRow('branches', unit.branchId),
    sales: await orm
      .select()
      .from(sales)
      .where(inArray(sales.id, referenceIds))
      .orderBy(desc(sales.createdAt)),
    claims: await orm
      .select()
      .from(rmaClaims)
      .where(
        or(eq(rmaClaims.stockUnitId, stockUnitId), eq(rmaClaims.replacementUnitId, stockUnitId)),
      )
      .orderBy(desc(rmaClaims.createdAt)),
    creditNotes: await orm
      .select()
      .from(creditNotes)
      .where(inArray(creditNotes.id, referenceIds))
      .orderBy(desc(creditNotes.createdAt)),
    tradeIns: await orm
      .select()
      .from(tradeIns)
      .where(eq(tradeIns.stockUnitId, stockUnitId))
      .orderBy(desc(tradeIns.createdAt)),
  };
}

/** Returns whether any unit of the business has the normalized `serial` as either of its serials. */
export async function isSerialStored(orm: Orm, serial: string): Promise<boolean> {
  const store = createSqliteTenantStore(orm);
  return (await findUnitBySerials(store, {serial, secondarySerial: null})) !== null;
}
