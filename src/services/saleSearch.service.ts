import {normalizeDigitString, normalizeCode, parseMoney} from '@torit/domain';
import {and, desc, eq, inArray, isNull, or, sql, type SQL} from 'drizzle-orm';
import type {SQLiteColumn} from 'drizzle-orm/sqlite-core';
import {creditNotes, payments, products, rmaClaims, saleLines, sales} from '../database/schema';
import type {Orm} from '../database/shopDatabase';
import {findUnitsBySerial} from './stockUnit.service';
import {matchSearchTerm} from './textSearch';

// Every index holds the rowid, so a subquery that selects it reads no table row.
export const SALE_ROWID = sql<number>`${sales}.rowid`;

/** `48`, `2-48` or text that ends in `P2-48`. Other input skips the scan of provisional numbers. */
const PROVISIONAL_SUFFIX_PATTERN = /(^|^\d+-|P\d+-)[1-9]\d{0,5}$/;

/**
 * A sale has the id of its cart, which can be older than the sale. Lines are ordered by that id,
 * so this many further sales are read in order to find the newest.
 */
const ID_ORDER_MARGIN = 1_000;

interface SaleSearch {
  /** Normalized, and not blank. */
  searchText: string;
  date: string | undefined;
  /** How many of the newest matches the caller needs. */
  rowCount: number;
}

export function matchSaleDate(date: string | undefined): SQL | undefined {
  return date === undefined ? undefined : eq(sales.saleDate, date);
}

function matchSuffix(column: SQLiteColumn, suffix: string): SQL {
  return sql`substr(${column}, ${-suffix.length}) = ${suffix}`;
}

/** The digits that end `code` are a whole sequence number, so `412` finds 000412 and not 001412. */
function matchDocumentNumbers(orm: Orm, code: string): SQL | undefined {
  const seqText = /\d+$/.exec(code)?.[0];
  if (!seqText) {
    return undefined;
  }
  const matchFinalNo = (seqColumn: SQLiteColumn, numberColumn: SQLiteColumn): SQL | undefined =>
    and(eq(seqColumn, Number(seqText)), matchSuffix(numberColumn, code));
  const matchProvisionalNo = (column: SQLiteColumn): SQL =>
    matchSuffix(column, code === seqText ? `-${code}` : code);
  const matchSales = (condition: SQL | undefined): SQL =>
    inArray(SALE_ROWID, orm.select({rowid: SALE_ROWID}).from(sales).where(condition));
  const creditedSaleIds = orm
    .select({saleId: creditNotes.saleId})
    .from(creditNotes)
    .where(
      or(
        matchFinalNo(creditNotes.seq, creditNotes.creditNoteNo),
        matchProvisionalNo(creditNotes.provisionalNo),
      ),
    );
  return or(
    matchSales(matchFinalNo(sales.seq, sales.receiptNo)),
    PROVISIONAL_SUFFIX_PATTERN.test(code)
      ? matchSales(matchProvisionalNo(sales.provisionalNo))
      : undefined,
    inArray(sales.id, creditedSaleIds),
  );
}

/** Holds if each term of `searchText` is in one of `columns`. */
function matchAllTerms(columns: SQLiteColumn[], searchText: string): SQL | undefined {
  return and(
    ...searchText
      .split(' ')
      .map(term => or(...columns.map(column => matchSearchTerm(column, term)))),
  );
}

/** A part of a phone number needs five digits; fewer would match too many phones for a receipt number. */
function matchCustomerPhone(searchText: string): SQL | undefined {
  const digitString = normalizeDigitString(searchText).replace(/^(\+|00)?88(?=01)/, '');
  return /^\d{5,}$/.test(digitString)
    ? sql`instr(${sales.customerPhone}, ${digitString}) > 0`
    : undefined;
}

/** A common name or amount matches thousands of sales, of which only the newest are read. */
function matchNewestSales(orm: Orm, {date, rowCount}: SaleSearch, condition: SQL | undefined): SQL {
  return inArray(
    SALE_ROWID,
    orm
      .select({rowid: SALE_ROWID})
      .from(sales)
      .where(and(condition, matchSaleDate(date)))
      .orderBy(desc(sales.createdAt), desc(SALE_ROWID))
      .limit(rowCount),
  );
}

function matchCustomer(orm: Orm, search: SaleSearch): SQL {
  // The range makes SQLite use the customer index and skip the sales without a customer.
  const hasCustomer = sql`${sales.customerName} > ''`;
  const {searchText} = search;
  const condition =
    matchCustomerPhone(searchText) ?? matchAllTerms([sales.customerName], searchText);
  return matchNewestSales(orm, search, and(hasCustomer, condition));
}

function matchTotal(orm: Orm, search: SaleSearch): SQL | undefined {
  const totalMinor = parseMoney(search.searchText);
  return totalMinor === null
    ? undefined
    : matchNewestSales(orm, search, eq(sales.totalMinor, totalMinor));
}

function matchLines(orm: Orm, {date, rowCount}: SaleSearch, condition: SQL | undefined): SQL {
  const query = orm.selectDistinct({saleId: saleLines.saleId});
  // A cross join makes SQLite start from the few sales of the date.
  const saleIds =
    date === undefined
      ? query
          .from(saleLines)
          .where(condition)
          .orderBy(desc(saleLines.saleId))
          .limit(rowCount + ID_ORDER_MARGIN)
      : query
          .from(sales)
          .crossJoin(saleLines)
          .where(and(matchSaleDate(date), eq(saleLines.saleId, sales.id), condition));
  return inArray(sales.id, saleIds);
}

/** One character, a number or an amount would match too many model names. */
function matchGoods(orm: Orm, search: SaleSearch): SQL | undefined {
  const {searchText} = search;
  if (searchText.length < 2 || !/\p{L}/u.test(searchText)) {
    return undefined;
  }
  const {id, nameBn, nameEn, brand, model, variant} = products;
  const productIds = orm
    .select({id})
    .from(products)
    .where(matchAllTerms([nameBn, nameEn, brand, model, variant], searchText));
  const oneOffCondition = and(
    isNull(saleLines.productId),
    matchAllTerms([saleLines.nameBn, saleLines.nameEn], searchText),
  );
  return or(
    matchLines(orm, search, inArray(saleLines.productId, productIds)),
    matchLines(orm, search, oneOffCondition),
  );
}

function matchPreviousUnits(orm: Orm, unitIds: string[]): SQL {
  // The literal selects the partial index, which holds only the corrected sales.
  const condition = sql`${sales.corrections} <> '[]' and exists (
    select 1 from json_each(${sales.corrections}) where value ->> 'previousUnitId' in ${unitIds}
  )`;
  return inArray(SALE_ROWID, orm.select({rowid: SALE_ROWID}).from(sales).where(condition));
}

async function matchSerial(orm: Orm, code: string): Promise<SQL | undefined> {
  const unitIds = (await findUnitsBySerial(orm, code)).map(unit => unit.id);
  if (unitIds.length === 0) {
    return undefined;
  }
  const saleIds = orm
    .select({saleId: saleLines.saleId})
    .from(saleLines)
    .where(inArray(saleLines.stockUnitId, unitIds));
  const replacementSaleIds = orm
    .select({saleId: rmaClaims.saleId})
    .from(rmaClaims)
    .where(inArray(rmaClaims.replacementUnitId, unitIds));
  return or(
    inArray(sales.id, replacementSaleIds.unionAll(saleIds)),
    matchPreviousUnits(orm, unitIds),
  );
}

function matchTrxId(orm: Orm, code: string): SQL {
  return inArray(
    sales.id,
    orm.select({saleId: payments.saleId}).from(payments).where(eq(payments.trxId, code)),
  );
}

/**
 * Returns a condition on `sales` that holds for at least the newest `search.rowCount` matches. It
 * reads only indexes of `sales` and `sale_lines`, as a table scan would delay a sale.
 */
export async function buildSaleSearchCondition(
  orm: Orm,
  search: SaleSearch,
): Promise<SQL | undefined> {
  const code = normalizeCode(search.searchText);
  return or(
    matchDocumentNumbers(orm, code),
    matchCustomer(orm, search),
    matchTotal(orm, search),
    matchGoods(orm, search),
    await matchSerial(orm, code),
    matchTrxId(orm, code),
  );
}
