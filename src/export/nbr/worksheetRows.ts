import {
  formatBin,
  formatPhone,
  getCreditNoteNumber,
  getSaleNumber,
  isVatRegistered,
  memoizeFunction,
  type Language,
  type SellUnit,
} from '@torit/domain';
import {getTranslator} from '../../i18n';
import {joinDetails} from '../../i18n/joinDetails';
import {
  createDocumentLocale,
  describeProduct,
  describeSerials,
} from '../../printing/documents/documentText';
import type {CreditNoteWithLines, Invoice, SaleWithLines} from '../../services/taxDocument.service';
import {getMonthOfDate} from '../../reports/months';
import {negateAmounts, sumAmounts, type RatedAmounts, type VatAmounts} from './vatTotals';
import type {WorksheetRow} from './worksheet';

/** Mushak 6.10 lists the invoices above this total. */
const LARGE_INVOICE_THRESHOLD_MINOR = 200_000_00;

export interface RowOptions {
  /** `yyyy-MM` */
  month: string;
  language: Language;
}

/** What one sale or credit note adds to the worksheet. */
export interface DocumentEntry {
  rows: WorksheetRow[];
  /** The lines that count in the month's totals. */
  countedLines: RatedAmounts[];
  /** The value of a cash memo or return note, which has no `countedLines`. */
  memoMinor?: number;
}

function buildAmountCells({totalMinor, vatMinor}: VatAmounts): WorksheetRow {
  return {taxableMinor: totalMinor - vatMinor, vatMinor, totalMinor};
}

function buildInvoiceCells(sale: Invoice): WorksheetRow {
  return {
    invoiceNo: getSaleNumber(sale),
    date: sale.saleDate,
    branch: sale.seller.branchName,
    buyerName: sale.customerName,
    buyerBin: sale.customerBin && formatBin(sale.customerBin),
  };
}

function buildOtherMonthEntry(
  cells: WorksheetRow,
  date: string,
  language: Language,
): DocumentEntry {
  const {t, formatMonth} = createDocumentLocale(language);
  const remarks = t('reports.worksheet.otherMonth', {month: formatMonth(getMonthOfDate(date))});
  return {rows: [{...cells, remarks}], countedLines: []};
}

/** A cash memo or return note is listed because it has a number of the series, but with no tax. */
function buildMemoEntry(rows: WorksheetRow[], remarks: string, memoMinor: number): DocumentEntry {
  const memoCells = {taxableMinor: null, vatRatePct: null, vatMinor: null, remarks};
  return {rows: rows.map(row => ({...row, ...memoCells})), countedLines: [], memoMinor};
}

function getSaleStatus({
  voided,
  syncState,
  receiptNo,
}: Invoice): 'voided' | 'conflict' | 'provisional' | null {
  if (voided) {
    return 'voided';
  }
  if (syncState === 'conflict') {
    return 'conflict';
  }
  return receiptNo === null ? 'provisional' : null;
}

/** Returns a function for all of an export's sales, which share its locale and labels. */
export function createSaleEntryBuilder({
  month,
  language,
}: RowOptions): (saleWithLines: SaleWithLines) => DocumentEntry {
  const locale = createDocumentLocale(language);
  const formatSellUnit = memoizeFunction((unit: SellUnit) => locale.t(`labels.sellUnit.${unit}`));
  const memoTitle = locale.t('documents.memo.title');

  return ({sale, lines}) => {
    const invoiceCells = buildInvoiceCells(sale);
    if (getMonthOfDate(sale.saleDate) !== month) {
      return buildOtherMonthEntry(invoiceCells, sale.saleDate, language);
    }
    const status = getSaleStatus(sale);
    const remarks = status && locale.t(`labels.${status}`);
    const rows = lines.map(line => ({
      description: describeProduct(line, locale),
      // The label before each serial keeps a spreadsheet from reading it as a number.
      serial: describeSerials(line, locale).join(', '),
      sellUnit: formatSellUnit(line.sellUnit),
      qty: sale.voided ? 0 : line.qty,
      discountMinor: sale.voided ? 0 : line.discountMinor,
      vatRatePct: line.vatRatePct,
      remarks,
      ...invoiceCells,
      ...buildAmountCells(sale.voided ? {totalMinor: 0, vatMinor: 0} : line),
    }));
    if (!isVatRegistered(sale.seller)) {
      return buildMemoEntry(
        rows,
        joinDetails(memoTitle, remarks),
        sale.voided ? 0 : sale.totalMinor,
      );
    }
    return {rows, countedLines: sale.voided ? [] : lines};
  };
}

export function buildCreditNoteEntry(
  {creditNote, sale, lines}: CreditNoteWithLines,
  {month, language}: RowOptions,
): DocumentEntry {
  const creditNoteCells = {
    ...buildInvoiceCells(sale),
    creditNoteNo: getCreditNoteNumber(creditNote),
    date: creditNote.issueDate,
    branch: creditNote.seller.branchName,
    invoiceDate: sale.saleDate,
  };
  if (getMonthOfDate(creditNote.issueDate) !== month) {
    return buildOtherMonthEntry(creditNoteCells, creditNote.issueDate, language);
  }
  const countedLines = lines.map(({creditNoteLine, saleLine}) => ({
    ...creditNoteLine,
    description: describeProduct(saleLine, createDocumentLocale(language)),
    vatRatePct: saleLine.vatRatePct,
  }));
  const rows = countedLines.map(line => ({
    ...creditNoteCells,
    description: line.description,
    qty: line.qty,
    vatRatePct: line.vatRatePct,
    reason: creditNote.reason,
    ...buildAmountCells(line),
  }));
  if (!isVatRegistered(sale.seller)) {
    const remarks = getTranslator(language)('documents.memo.returnTitle');
    return buildMemoEntry(rows, remarks, creditNote.totalMinor);
  }
  return {rows, countedLines};
}

export function isLargeInvoice(sale: Invoice, month: string): boolean {
  return (
    isVatRegistered(sale.seller) &&
    !sale.voided &&
    getMonthOfDate(sale.saleDate) === month &&
    sale.totalMinor > LARGE_INVOICE_THRESHOLD_MINOR
  );
}

export function buildLargeInvoiceRow(sale: Invoice): WorksheetRow {
  return {
    ...buildInvoiceCells(sale),
    buyerAddress: sale.customerAddress,
    buyerPhone: sale.customerPhone && formatPhone(sale.customerPhone),
    ...buildAmountCells(sale),
  };
}

/** Returns one row that sums `items`, or no row when there are none. */
export function buildTotalRows(labelCells: WorksheetRow, items: VatAmounts[]): WorksheetRow[] {
  return items.length === 0
    ? []
    : [{...labelCells, ...buildAmountCells(sumAmounts(items)), isTotal: true}];
}

export function buildVatByRateRows(
  saleTotals: RatedAmounts[],
  creditNoteTotals: RatedAmounts[],
  language: Language,
): WorksheetRow[] {
  const t = getTranslator(language);
  const items = [
    ...saleTotals.map(totals => ({...totals, description: t('reports.worksheet.sales')})),
    ...creditNoteTotals.map(totals => ({
      ...negateAmounts(totals),
      description: t('reports.worksheet.returns'),
    })),
  ];
  return [
    ...items.map(item => ({...item, ...buildAmountCells(item)})),
    ...buildTotalRows({description: t('reports.worksheet.netTotal')}, items),
  ];
}
