import type {CreditNote, CreditNoteLine, DateRange, Sale, SaleLine} from '@torit/domain';
import {and, between, eq, inArray, max, min, or, sql} from 'drizzle-orm';
import type {SQLiteColumn} from 'drizzle-orm/sqlite-core';
import {getPreparedQuery} from '../database/preparedQueries';
import {branches, creditNoteLines, creditNotes, saleLines, sales} from '../database/schema';
import type {Orm} from '../database/shopDatabase';
import {selectJsonObject} from './jsonRows';

const INVOICE_COLUMNS = {
  id: sales.id,
  receiptNo: sales.receiptNo,
  provisionalNo: sales.provisionalNo,
  saleDate: sales.saleDate,
  seller: sales.seller,
  customerName: sales.customerName,
  customerBin: sales.customerBin,
  customerPhone: sales.customerPhone,
  customerAddress: sales.customerAddress,
  totalMinor: sales.totalMinor,
  vatMinor: sales.vatMinor,
  voided: sales.voided,
  syncState: sales.syncState,
};

const INVOICE_LINE_COLUMNS = {
  saleId: saleLines.saleId,
  nameEn: saleLines.nameEn,
  nameBn: saleLines.nameBn,
  brand: saleLines.brand,
  variant: saleLines.variant,
  serial: saleLines.serial,
  secondarySerial: saleLines.secondarySerial,
  sellUnit: saleLines.sellUnit,
  qty: saleLines.qty,
  discountMinor: saleLines.discountMinor,
  vatRatePct: saleLines.vatRatePct,
  totalMinor: saleLines.totalMinor,
  vatMinor: saleLines.vatMinor,
};

const SALE_IDS = sql`(select value from json_each(${sql.placeholder('saleIdsJson')}))`;

/** The fields of a sale that the NBR worksheet shows. */
export type Invoice = Pick<Sale, keyof typeof INVOICE_COLUMNS>;
type InvoiceLine = Pick<SaleLine, keyof typeof INVOICE_LINE_COLUMNS>;

export interface SaleWithLines {
  sale: Invoice;
  lines: InvoiceLine[];
}

export interface CreditNoteWithLines {
  creditNote: CreditNote;
  sale: Sale;
  lines: {creditNoteLine: CreditNoteLine; saleLine: SaleLine}[];
}

/**
 * Returns the documents dated in `range`, and those of other dates whose numbers lie between
 * theirs. They are ordered by branch and number, with a branch's unnumbered documents last.
 */
async function listSeriesIds(
  orm: Orm,
  table: typeof sales | typeof creditNotes,
  dateColumn: SQLiteColumn,
  range: DateRange,
): Promise<string[]> {
  const isInRange = between(dateColumn, range.firstDate, range.lastDate);
  const series = orm
    .select({
      branchId: table.branchId,
      fiscalYear: table.fiscalYear,
      firstSeq: min(table.seq).as('first_seq'),
      lastSeq: max(table.seq).as('last_seq'),
    })
    .from(table)
    .where(isInRange)
    .groupBy(table.branchId, table.fiscalYear)
    .as('series');
  const rows = await orm
    .select({id: table.id})
    .from(table)
    .innerJoin(
      series,
      and(eq(series.branchId, table.branchId), eq(series.fiscalYear, table.fiscalYear)),
    )
    .leftJoin(branches, eq(branches.id, table.branchId))
    .where(or(isInRange, between(table.seq, series.firstSeq, series.lastSeq)))
    .orderBy(branches.code, sql`${table.seq} nulls last`, table.createdAt)
    // Raw values, because mapping a month of rows to objects would block the JavaScript thread.
    .values();
  return rows.map(([id]) => id as string);
}

export function listSaleSeriesIds(orm: Orm, range: DateRange): Promise<string[]> {
  return listSeriesIds(orm, sales, sales.saleDate, range);
}

export function listCreditNoteSeriesIds(orm: Orm, range: DateRange): Promise<string[]> {
  return listSeriesIds(orm, creditNotes, creditNotes.issueDate, range);
}

/** Returns the sales in the order of `saleIds`. */
export async function listSalesWithLines(orm: Orm, saleIds: string[]): Promise<SaleWithLines[]> {
  const saleQuery = getPreparedQuery(orm, 'invoices', () =>
    orm
      .select({json: selectJsonObject(INVOICE_COLUMNS)})
      .from(sales)
      .where(inArray(sales.id, SALE_IDS))
      .prepare(),
  );
  const lineQuery = getPreparedQuery(orm, 'invoiceLines', () =>
    orm
      .select({json: selectJsonObject(INVOICE_LINE_COLUMNS)})
      .from(saleLines)
      .where(inArray(saleLines.saleId, SALE_IDS))
      .orderBy(saleLines.lineIndex)
      .prepare(),
  );
  const parameters = {saleIdsJson: JSON.stringify(saleIds)};
  const saleRows = (await saleQuery.all(parameters)).map(({json}): Invoice => JSON.parse(json));
  const lineRows = (await lineQuery.all(parameters)).map(({json}): InvoiceLine => JSON.parse(json));
  const salesById = new Map<string, SaleWithLines>(
    saleRows.map(sale => [sale.id, {sale, lines: []}]),
  );
  for (const line of lineRows) {
    salesById.get(line.saleId)?.lines.push(line);
  }
  return saleIds.flatMap(saleId => salesById.get(saleId) ?? []);
}

/** Returns the credit notes in the order of `creditNoteIds`. */
export async function listCreditNotesWithLines(
  orm: Orm,
  creditNoteIds: string[],
): Promise<CreditNoteWithLines[]> {
  const rows = await orm
    .select({
      creditNote: creditNotes,
      sale: sales,
      creditNoteLine: creditNoteLines,
      saleLine: saleLines,
    })
    .from(creditNotes)
    .innerJoin(sales, eq(sales.id, creditNotes.saleId))
    .innerJoin(creditNoteLines, eq(creditNoteLines.creditNoteId, creditNotes.id))
    .innerJoin(saleLines, eq(saleLines.id, creditNoteLines.saleLineId))
    .where(inArray(creditNotes.id, creditNoteIds))
    .orderBy(saleLines.lineIndex);
  const creditNotesById = new Map<string, CreditNoteWithLines>(
    rows.map(({creditNote, sale}) => [creditNote.id, {creditNote, sale, lines: []}]),
  );
  for (const {creditNote, creditNoteLine, saleLine} of rows) {
    creditNotesById.get(creditNote.id)?.lines.push({creditNoteLine, saleLine});
  }
  return creditNoteIds.flatMap(creditNoteId => creditNotesById.get(creditNoteId) ?? []);
}

export function listConflictedSales(orm: Orm, {firstDate, lastDate}: DateRange): Promise<Sale[]> {
  return orm
    .select()
    .from(sales)
    .where(
      and(
        eq(sales.syncState, 'conflict'),
        eq(sales.voided, false),
        between(sales.saleDate, firstDate, lastDate),
      ),
    )
    .orderBy(sales.createdAt);
}
