import {getMonthRange, sumBy} from '@torit/domain';
import type {Orm} from '../../database/shopDatabase';
import {getTranslator} from '../../i18n';
import {waitForDuration} from '../../platform/timers';
import {assertNotAborted} from '../abortSignal';
import {
  listCreditNoteSeriesIds,
  listCreditNotesWithLines,
  listSaleSeriesIds,
  listSalesWithLines,
} from '../../services/taxDocument.service';
import {sumAmountsByRate, type RatedAmounts} from './vatTotals';
import type {WorksheetRow, WorksheetWriter} from './worksheet';
import {
  buildCreditNoteEntry,
  buildLargeInvoiceRow,
  buildTotalRows,
  buildVatByRateRows,
  createSaleEntryBuilder,
  isLargeInvoice,
  type DocumentEntry,
  type RowOptions,
} from './worksheetRows';

const PAGE_DOCUMENT_COUNT = 100;

export interface SectionOptions extends RowOptions {
  /** Reports the share of the sales that is written, from 0 to 1. */
  onProgress?(completedFraction: number): void;
  /** Aborting it rejects the export before its next page. */
  signal?: AbortSignal;
}

interface RegisterSummary {
  saleTotals: RatedAmounts[];
  largeInvoiceRows: WorksheetRow[];
}

/** Yields to the event loop before each page, so that touches and renders are handled. */
async function processInPages(
  ids: string[],
  {signal, onProgress}: Pick<SectionOptions, 'signal' | 'onProgress'>,
  processPage: (pageIds: string[]) => Promise<void>,
): Promise<void> {
  for (let offset = 0; offset < ids.length; offset += PAGE_DOCUMENT_COUNT) {
    await waitForDuration(0);
    assertNotAborted(signal);
    const pageIds = ids.slice(offset, offset + PAGE_DOCUMENT_COUNT);
    await processPage(pageIds);
    onProgress?.((offset + pageIds.length) / ids.length);
  }
}

/** Cash memos and their returns are in Reports but in no VAT total. This row is the difference. */
function buildMemoTotalRows(labelCells: WorksheetRow, totalMinor: number): WorksheetRow[] {
  return totalMinor > 0 ? [{...labelCells, totalMinor, isTotal: true}] : [];
}

async function writeRegister(
  orm: Orm,
  writer: WorksheetWriter,
  saleIds: string[],
  options: SectionOptions,
): Promise<RegisterSummary> {
  const t = getTranslator(options.language);
  const buildSaleEntry = createSaleEntryBuilder(options);
  const largeInvoiceRows: WorksheetRow[] = [];
  let saleTotals: RatedAmounts[] = [];
  let memoMinor = 0;

  await writer.startSection('register');
  await processInPages(saleIds, options, async pageIds => {
    const sales = await listSalesWithLines(orm, pageIds);
    const entries = sales.map(buildSaleEntry);
    const largeSales = sales.filter(({sale}) => isLargeInvoice(sale, options.month));
    largeInvoiceRows.push(...largeSales.map(({sale}) => buildLargeInvoiceRow(sale)));
    saleTotals = sumAmountsByRate([...saleTotals, ...entries.flatMap(entry => entry.countedLines)]);
    memoMinor += sumBy(entries, entry => entry.memoMinor ?? 0);
    await writer.appendRows(entries.flatMap(entry => entry.rows));
  });
  await writer.appendRows(buildTotalRows({invoiceNo: t('reports.worksheet.total')}, saleTotals));
  await writer.appendRows(
    buildMemoTotalRows({invoiceNo: t('reports.worksheet.memoTotal')}, memoMinor),
  );
  return {saleTotals, largeInvoiceRows};
}

async function readCreditNoteEntries(
  orm: Orm,
  creditNoteIds: string[],
  options: SectionOptions,
): Promise<DocumentEntry[]> {
  const entries: DocumentEntry[] = [];
  await processInPages(creditNoteIds, {signal: options.signal}, async pageIds => {
    const creditNotes = await listCreditNotesWithLines(orm, pageIds);
    entries.push(...creditNotes.map(creditNote => buildCreditNoteEntry(creditNote, options)));
  });
  return entries;
}

/**
 * Sync continues during an export. The ids are therefore fixed first and every total is summed from
 * the rows written, so that each document appears once and the sections agree.
 */
export async function writeSections(
  orm: Orm,
  writer: WorksheetWriter,
  options: SectionOptions,
): Promise<void> {
  const {month, language} = options;
  const t = getTranslator(language);
  const creditNoteIds = await listCreditNoteSeriesIds(orm, getMonthRange(month));
  const saleIds = await listSaleSeriesIds(orm, getMonthRange(month));
  const creditNoteEntries = await readCreditNoteEntries(orm, creditNoteIds, options);
  const creditNoteTotals = sumAmountsByRate(creditNoteEntries.flatMap(entry => entry.countedLines));

  const {saleTotals, largeInvoiceRows} = await writeRegister(orm, writer, saleIds, options);

  await writer.startSection('vatByRate');
  await writer.appendRows(buildVatByRateRows(saleTotals, creditNoteTotals, language));

  await writer.startSection('creditNotes');
  await writer.appendRows(creditNoteEntries.flatMap(entry => entry.rows));
  await writer.appendRows(
    buildTotalRows({creditNoteNo: t('reports.worksheet.total')}, creditNoteTotals),
  );
  await writer.appendRows(
    buildMemoTotalRows(
      {creditNoteNo: t('reports.worksheet.memoTotal')},
      sumBy(creditNoteEntries, entry => entry.memoMinor ?? 0),
    ),
  );

  await writer.startSection('largeInvoices');
  await writer.appendRows(largeInvoiceRows);
}
