import {normalizeDigitString, normalizeCode} from '@torit/domain';
import {and, desc, eq, inArray, or, sql, type SQL} from 'drizzle-orm';
import type {SQLiteColumn} from 'drizzle-orm/sqlite-core';
import {creditNotes, payments, rmaClaims, saleLines, sales} from '../database/schema';
import type {Orm} from '../database/shopDatabase';
import {findUnitsBySerial} from './stockUnit.service';
import {matchSearchTerm} from './textSearch';

// Every index holds the rowid, so a subquery that selects it reads no table row.
export const SALE_ROWID = sql<number>`${sales}.rowid`;

/** `48`, `2-48` or text that ends in `P2-48`. Other input skips the scan of provisional numbers. */
const PROVISIONAL_SUFFIX_PATTERN = /(^|^\d+-|P\d+-)[1-9]\d{0,5}$/;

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

function matchCustomerName(searchText: string): SQL | undefined {
  return and(...searchText.split(' ').map(term => matchSearchTerm(sales.customerName, term)));
}

/** A part of a phone number needs five digits; fewer would bury a receipt number among phones. */
function matchCustomerPhone(searchText: string): SQL | undefined {
  const digitString = normalizeDigitString(searchText).replace(/^(\+|00)?88(?=01)/, '');
  return /^\d{5,}$/.test(digitString)
    ? sql`instr(${sales.customerPhone}, ${digitString}) > 0`
    : undefined;
}

/** A common name matches thousands of sales, of which only the newest `rowCount` are read. */
function matchCustomer(orm: Orm, searchText: string, rowCount: number): SQL {
  // The range makes SQLite use the customer index and skip the sales without a customer.
  const hasCustomer = sql`${sales.customerName} > ''`;
  return inArray(
    SALE_ROWID,
    orm
      .select({rowid: SALE_ROWID})
      .from(sales)
      .where(and(hasCustomer, matchCustomerPhone(searchText) ?? matchCustomerName(searchText)))
      .orderBy(desc(sales.createdAt), desc(SALE_ROWID))
      .limit(rowCount),
  );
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
  return inArray(sales.id, saleIds.unionAll(replacementSaleIds));
}

function matchTrxId(orm: Orm, code: string): SQL {
  return inArray(
    sales.id,
    orm.select({saleId: payments.saleId}).from(payments).where(eq(payments.trxId, code)),
  );
}

/**
 * Returns a condition on `sales` that holds for at least the newest `rowCount` matches of the
 * normalized `searchText`. It reads only indexes of `sales`, as a table scan would delay a sale.
 */
export async function buildSaleSearchCondition(
  orm: Orm,
  searchText: string,
  rowCount: number,
): Promise<SQL | undefined> {
  const code = normalizeCode(searchText);
  return or(
    matchDocumentNumbers(orm, code),
    matchCustomer(orm, searchText, rowCount),
    await matchSerial(orm, code),
    matchTrxId(orm, code),
  );
}
