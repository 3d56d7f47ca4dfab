import {
  listSaleLedger,
  listSaleLines,
  OperationRejectedError,
  requireRow,
  sumBy,
  type SaleLine,
  type TenantStore,
} from '@torit/domain';
import type {Orm} from '../database/shopDatabase';
import {createSqliteTenantStore} from '../database/sqliteTenantStore';
import type {
  ClaimSlipRecord,
  CreditNoteRecord,
  DocumentRecord,
  DocumentReference,
  ReceiptRecord,
} from '../printing/documents/documentRecord';
import {getSaleRecord} from './saleRecord.service';

/** A pull can deliver a document before some of its lines. It must not print without them. */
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
  return {documentType: 'receipt', ...saleRecord};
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
  const refunds = saleLedger.filter(payment => payment.referenceId === creditNoteId);
  return {documentType: 'creditNote', creditNote, sale, lines, refunds};
}

async function getClaimSlipRecord(
  store: TenantStore,
  businessId: string,
  claimId: string,
): Promise<ClaimSlipRecord> {
  const claim = await requireRow(store, 'rmaClaims', claimId);
  const unit = await requireRow(store, 'stockUnits', claim.stockUnitId);
  const business = await requireRow(store, 'businesses', businessId);
  const branch = await requireRow(store, 'branches', claim.branchId);
  return {
    documentType: 'claimSlip',
    claim,
    unit,
    product: await requireRow(store, 'products', unit.productId),
    sale: await requireRow(store, 'sales', claim.saleId),
    shop: {businessName: business.name, branchName: branch.name, branchAddress: branch.address},
  };
}

export function getDocumentRecord(
  orm: Orm,
  businessId: string,
  {documentType, documentId}: DocumentReference,
): Promise<DocumentRecord> {
  switch (documentType) {
    case 'receipt':
      return getReceiptRecord(orm, documentId);
    case 'creditNote':
      return getCreditNoteRecord(createSqliteTenantStore(orm), documentId);
    case 'claimSlip':
      return getClaimSlipRecord(createSqliteTenantStore(orm), businessId, documentId);
  }
}
