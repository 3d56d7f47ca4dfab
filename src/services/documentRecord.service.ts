import {
  deriveCreditPayoutId,
  excludeCorrectedPayments,
  listSaleLedger,
  listSaleLines,
  OperationRejectedError,
  requireRow,
  sumBy,
  type Language,
  type SaleLine,
  type TenantStore,
} from '@torit/domain';
import type {Orm} from '../database/shopDatabase';
import {createSqliteTenantStore} from '../database/sqliteTenantStore';
import type {
  CreditNoteRecord,
  DocumentRecord,
  ReceiptRecord,
  SlipRecord,
} from '../printing/documents/documentRecord';
import {createDocumentLocale} from '../printing/documents/documentText';
import {buildShopBlocks, getShopDetails} from '../printing/documents/slipBlocks';
import type {SlipBlock} from '../printing/slip/slip';
import {getCreditSource} from './credit.service';
import {getSaleRecord} from './saleRecord.service';
import {SLIP_DEFINITIONS, type SlipType} from './slips/registry';
import type {SlipContent} from './slips/slipDefinition';

export interface DocumentReference {
  documentType: 'receipt' | 'creditNote' | SlipType;
  /** The id of the sale or credit note, or the id that the slip's `loadContent` takes. */
  documentId: string;
}

/** A download of history can deliver a document before some of its lines. It must not print without them. */
function assertLinesComplete(
  lines: SaleLine[],
  {id, totalMinor}: {id: string; totalMinor: number},
): void {
  if (lines.length === 0 || sumBy(lines, line => line.totalMinor) !== totalMinor) {
    throw new OperationRejectedError(
      'missing_reference',
      `the lines of document ${id} do not sum to totalMinor ${totalMinor}`,
    );
  }
}

async function getReceiptRecord(orm: Orm, saleId: string): Promise<ReceiptRecord> {
  const saleRecord = await getSaleRecord(orm, saleId);
  assertLinesComplete(saleRecord.lines, saleRecord.sale);
  const store = createSqliteTenantStore(orm);
  const credits: ReceiptRecord['credits'] = [];
  for (const creditId of saleRecord.payments.flatMap(payment => payment.creditId ?? [])) {
    credits.push({
      source: await getCreditSource(store, creditId),
      payout: await store.getRow('payments', deriveCreditPayoutId(saleId, creditId)),
    });
  }
  return {documentType: 'receipt', ...saleRecord, credits};
}

async function getCreditNoteRecord(
  store: TenantStore,
  creditNoteId: string,
): Promise<CreditNoteRecord> {
  const creditNote = await requireRow(store, 'creditNotes', creditNoteId);
  const sale = await requireRow(store, 'sales', creditNote.saleId);
  const returnedLines = await store.findRows('creditNoteLines', 'creditNoteId', creditNoteId);
  const lines = (await listSaleLines(store, sale.id)).flatMap(saleLine =>
    returnedLines
      .filter(({saleLineId}) => saleLineId === saleLine.id)
      .map(({qty, totalMinor, vatMinor}) => ({...saleLine, qty, totalMinor, vatMinor})),
  );
  assertLinesComplete(lines, creditNote);
  const saleLedger = await listSaleLedger(store, sale.id);
  // A later payout of its credit does not change the credit note.
  const refunds = excludeCorrectedPayments(saleLedger).filter(
    ({id, referenceId, creditId}) =>
      referenceId === creditNoteId && (creditId === null || creditId === id),
  );
  return {documentType: 'creditNote', creditNote, sale, lines, refunds};
}

async function getSlipRecord(
  store: TenantStore,
  businessId: string,
  {branchId, identifier, labelDate, buildBlocks}: SlipContent,
): Promise<SlipRecord> {
  const shop = getShopDetails(
    await requireRow(store, 'businesses', businessId),
    await requireRow(store, 'branches', branchId),
  );
  function buildSlip(language: Language): SlipBlock[] {
    const locale = createDocumentLocale(language);
    return [...buildShopBlocks(shop, locale), ...buildBlocks(locale)];
  }
  return {
    documentType: 'slip',
    identifier,
    labelDate,
    blocksByLanguage: {bn: buildSlip('bn'), en: buildSlip('en')},
  };
}

export async function getDocumentRecord(
  orm: Orm,
  businessId: string,
  {documentType, documentId}: DocumentReference,
): Promise<DocumentRecord> {
  switch (documentType) {
    case 'receipt':
      return getReceiptRecord(orm, documentId);
    case 'creditNote':
      return getCreditNoteRecord(createSqliteTenantStore(orm), documentId);
    default: {
      const content = await SLIP_DEFINITIONS[documentType].loadContent(orm, documentId);
      return getSlipRecord(createSqliteTenantStore(orm), businessId, content);
    }
  }
}
