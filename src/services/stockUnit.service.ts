import {listSerialForms, type StockUnit} from '@torit/domain';
import {and, eq, or, sql, type Placeholder, type SQL} from 'drizzle-orm';
import type {SQLiteColumn} from 'drizzle-orm/sqlite-core';
import {stockUnits} from '../database/schema';
import type {Orm} from '../database/shopDatabase';

export const MIN_SERIAL_SUFFIX_LENGTH = 4;
const MAX_SERIAL_MATCH_COUNT = 50;

export type SerialLookup = (input: string) => Promise<StockUnit[]>;

// The first condition uses the index on a serial's last four characters. A shorter `suffix`
// therefore matches only a whole serial.
function matchSerialSuffix(column: SQLiteColumn, suffix: Placeholder): SQL {
  return sql`(substr(${column}, -4) = substr(${suffix}, -4) and substr(${column}, -length(${suffix})) = ${suffix})`;
}

/** Builds the query of `findUnitsBySerial` once, for a caller that runs it on every keystroke. */
export function prepareSerialLookup(orm: Orm): SerialLookup {
  const suffix = sql.placeholder('suffix');
  const query = orm
    .select()
    .from(stockUnits)
    .where(
      or(
        matchSerialSuffix(stockUnits.serial, suffix),
        matchSerialSuffix(stockUnits.secondarySerial, suffix),
      ),
    )
    .orderBy(
      sql`(${suffix} in (${stockUnits.serial}, ${stockUnits.secondarySerial})) is not true`,
      stockUnits.serial,
    )
    .limit(MAX_SERIAL_MATCH_COUNT)
    .prepare();
  return async input => {
    const lookups = listSerialForms(input).map(form => query.all({suffix: form}));
    const units = (await Promise.all(lookups)).flat();
    return [...new Map(units.map(unit => [unit.id, unit])).values()];
  };
}

/**
 * Returns the units, of any branch and status, with a serial that equals `input` or ends with it.
 * A suffix needs at least four characters. An exact match comes first.
 */
export function findUnitsBySerial(orm: Orm, input: string): Promise<StockUnit[]> {
  return prepareSerialLookup(orm)(input);
}

/** Returns the unit with the serial `input`, or else the units with a serial that ends with it. */
export async function identifyUnits(orm: Orm, input: string): Promise<StockUnit[]> {
  const forms = listSerialForms(input);
  const units = await findUnitsBySerial(orm, input);
  const exactMatch = units.find(unit =>
    forms.some(form => form === unit.serial || form === unit.secondarySerial),
  );
  return exactMatch ? [exactMatch] : units;
}

/** Returns the in-stock units of a product in a branch, oldest first. */
export function listInStockUnits(
  orm: Orm,
  productId: string,
  branchId: string,
): Promise<StockUnit[]> {
  return orm
    .select()
    .from(stockUnits)
    .where(
      and(
        eq(stockUnits.productId, productId),
        eq(stockUnits.branchId, branchId),
        eq(stockUnits.status, 'in_stock'),
      ),
    )
    .orderBy(stockUnits.receivedAt, stockUnits.serial);
}

/** Matches the joined row of `units` if either of its serials contains `searchText`. */
export function matchSerialSubstring(
  searchText: string,
  units: Record<'serial' | 'secondarySerial', SQLiteColumn> = stockUnits,
): SQL | undefined {
  return or(
    ...listSerialForms(searchText).flatMap(form => [
      sql`instr(${units.serial}, ${form})`,
      sql`instr(${units.secondarySerial}, ${form})`,
    ]),
  );
}

/** Returns the `units` of which either serial contains `searchText`. */
export function filterUnitsBySerial(units: StockUnit[], searchText: string): StockUnit[] {
  const forms = listSerialForms(searchText);
  return units.filter(unit =>
    forms.some(form => unit.serial.includes(form) || unit.secondarySerial?.includes(form)),
  );
}
