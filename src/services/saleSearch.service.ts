import {normalizeDigitString, normalizeSerial} from '@torit/domain';
import {and, desc, eq, inArray, or, sql, type SQL} from 'drizzle-orm';
import type {SQLiteColumn} from 'drizzle-orm/sqlite-core';
import {
  creditNotes,
  emiPlans,
  instalments,
  payments,
  rmaClaims,
  saleLines,
  sales,
} from '../database/schema';
import type {Orm} from '../database/shopDatabase';
import {findUnitsBySerial} from './stockUnit.service';

// Every index holds the rowid, so a subquery that selects it reads no table row.
export const SALE_ROWID = sql<number>`${sales}.rowid`;

/** ড়, ঢ় and য়, which keyboards type as one code point or two. NFC always gives two. */
const PRECOMPOSED_NUKTA_LETTERS = ['\u09DC', '\u09DD', '\u09DF'];

function matchSuffix(column: SQLiteColumn, suffix: string): SQL {
  return sql`substr(${column}, ${-suffix.length}) = ${suffix}`;
}

/** The digits that end `code` are a whole sequence number, so `412` finds 000412 and not 001412. */
function matchDocumentNumbers(orm: Orm, code: string): SQL[] {
  const seqText = /\d+$/.exec(code)?.[0];
  if (!seqText) {
    return [];
  }
  const matchFinalNo = (seqColumn: SQLiteColumn, numberColumn: SQLiteColumn): SQL | undefined =>
    and(eq(seqColumn, Number(seqText)), matchSuffix(numberColumn, code));
  const matchProvisionalNo = (column: SQLiteColumn): SQL | undefined =>
    and(matchSuffix(column, `-${seqText}`), matchSuffix(column, code));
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
  return [
    matchSales(matchFinalNo(sales.seq, sales.receiptNo)),
    matchSales(matchProvisionalNo(sales.provisionalNo)),
    inArray(sales.id, creditedSaleIds),
  ];
}

function matchCustomerName(searchText: string): SQL | undefined {
  const normalizedName = PRECOMPOSED_NUKTA_LETTERS.reduce(
    (name, letter) => sql`replace(${name}, ${letter}, ${letter.normalize('NFC')})`,
    sql`lower(${sales.customerName})`,
  );
  const terms = searchText.normalize('NFC').split(/\s+/);
  return and(...terms.map(term => sql`instr(${normalizedName}, lower(${term})) > 0`));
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
      .where(and(hasCustomer, or(matchCustomerPhone(searchText), matchCustomerName(searchText))))
      .orderBy(desc(sales.createdAt), desc(SALE_ROWID))
      .limit(rowCount),
  );
}

async function matchSerial(orm: Orm, code: string): Promise<SQL> {
  const unitIds = (await findUnitsBySerial(orm, code)).map(unit => unit.id);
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
    orm
      .select({saleId: sql`coalesce(${payments.saleId}, ${emiPlans.saleId})`})
      .from(payments)
      .leftJoin(instalments, eq(instalments.id, payments.instalmentId))
      .leftJoin(emiPlans, eq(emiPlans.id, instalments.emiPlanId))
      .where(eq(payments.trxId, code)),
  );
}

/**
 * Returns a condition on `sales` that holds for at least the newest `rowCount` matches of the
 * trimmed `searchText`. Each alternative reads an index, as a table scan would delay other statements.
 */
export async function buildSaleSearchCondition(
  orm: Orm,
  searchText: string,
  rowCount: number,
): Promise<SQL | undefined> {
  const code = normalizeSerial(searchText);
  return or(
    ...matchDocumentNumbers(orm, code),
    matchCustomer(orm, searchText, rowCount),
    await matchSerial(orm, code),
    matchTrxId(orm, code),
  );
}
