import type {
  ConflictReason,
  LedgerMethod,
  PaymentType,
  SaleCorrection,
  SellerSnapshot,
  SellUnit,
  SyncState,
} from '@torit/domain';
import {sql} from 'drizzle-orm';
import {index, integer, real, sqliteTable, text} from 'drizzle-orm/sqlite-core';
import {defineBooleanColumn, defineIdColumn, defineJsonColumn} from './columns';

export const sales = sqliteTable(
  'sales',
  {
    id: defineIdColumn(),
    branchId: text().notNull(),
    staffId: text().notNull(),
    fiscalYear: text().notNull(),
    seq: integer(),
    receiptNo: text(),
    provisionalNo: text().notNull(),
    seller: defineJsonColumn<SellerSnapshot>(),
    customerId: text(),
    customerName: text(),
    customerPhone: text(),
    customerAddress: text(),
    customerBin: text(),
    subtotalMinor: integer().notNull(),
    discountMinor: integer().notNull(),
    vatMinor: integer().notNull(),
    totalMinor: integer().notNull(),
    cashTenderedMinor: integer(),
    createdAt: text().notNull(),
    saleDate: text().notNull(),
    syncState: text().$type<SyncState>().notNull(),
    conflictReason: text().$type<ConflictReason>(),
    voided: defineBooleanColumn(),
    voidReason: text(),
    corrections: defineJsonColumn<SaleCorrection[]>().default([]),
  },
  table => [
    index('sales_branch_date').on(table.branchId, table.saleDate, table.createdAt),
    index('sales_date').on(table.saleDate, table.createdAt),
    index('sales_receipt_no').on(table.receiptNo),
    index('sales_seq').on(table.seq),
    index('sales_provisional_no').on(table.provisionalNo),
    index('sales_customer_search').on(table.customerName, table.customerPhone, table.createdAt),
    index('sales_customer')
      .on(table.customerId, table.saleDate, table.createdAt)
      .where(sql`customer_id is not null`),
    index('sales_total').on(table.totalMinor, table.createdAt),
    index('sales_corrections')
      .on(table.corrections)
      .where(sql`corrections <> '[]'`),
    index('sales_sync_state').on(table.syncState),
  ],
);

export const saleLines = sqliteTable(
  'sale_lines',
  {
    id: defineIdColumn(),
    saleId: text().notNull(),
    lineIndex: integer().notNull(),
    productId: text(),
    isService: defineBooleanColumn().default(false),
    claimId: text(),
    nameBn: text().notNull(),
    nameEn: text().notNull(),
    brand: text(),
    variant: text(),
    stockUnitId: text(),
    serial: text(),
    secondarySerial: text(),
    isUsed: defineBooleanColumn(),
    sellUnit: text().$type<SellUnit>().notNull(),
    piecesPerUnit: integer().notNull(),
    qty: integer().notNull(),
    returnedQty: integer().notNull(),
    listPriceMinor: integer().notNull(),
    unitPriceMinor: integer().notNull(),
    discountMinor: integer().notNull(),
    totalMinor: integer().notNull(),
    vatRatePct: real().notNull(),
    vatMinor: integer().notNull(),
    costMinor: integer(),
    warrantyUntil: text(),
    warrantyTermsText: text().notNull(),
    hasConflict: defineBooleanColumn(),
  },
  table => [
    index('sale_lines_sale').on(table.saleId),
    index('sale_lines_product').on(table.productId, table.saleId),
    index('sale_lines_unit').on(table.stockUnitId),
    index('sale_lines_claim')
      .on(table.claimId)
      .where(sql`claim_id is not null`),
  ],
);

export const payments = sqliteTable(
  'payments',
  {
    id: defineIdColumn(),
    paymentType: text().$type<PaymentType>().notNull(),
    referenceId: text(),
    saleId: text(),
    collectionId: text(),
    creditId: text(),
    reversedPaymentId: text(),
    paymentIndex: integer().notNull(),
    branchId: text().notNull(),
    staffId: text(),
    method: text().$type<LedgerMethod>().notNull(),
    amountMinor: integer().notNull(),
    trxId: text(),
    note: text(),
    createdAt: text().notNull(),
    paymentDate: text().notNull(),
    reconciled: defineBooleanColumn(),
    hasConflict: defineBooleanColumn(),
  },
  table => [
    index('payments_sale').on(table.saleId),
    index('payments_collection')
      .on(table.collectionId)
      .where(sql`collection_id is not null`),
    index('payments_credit')
      .on(table.creditId, table.method, table.amountMinor, table.branchId)
      .where(sql`credit_id is not null`),
    index('payments_reversed_payment')
      .on(table.reversedPaymentId)
      .where(sql`reversed_payment_id is not null`),
    index('payments_trx_id').on(table.trxId),
    index('payments_date').on(table.paymentDate, table.branchId),
  ],
);

export const creditNotes = sqliteTable(
  'credit_notes',
  {
    id: defineIdColumn(),
    saleId: text().notNull(),
    branchId: text().notNull(),
    staffId: text().notNull(),
    fiscalYear: text().notNull(),
    seq: integer(),
    creditNoteNo: text(),
    provisionalNo: text().notNull(),
    seller: defineJsonColumn<SellerSnapshot>(),
    reason: text().notNull(),
    totalMinor: integer().notNull(),
    vatMinor: integer().notNull(),
    createdAt: text().notNull(),
    issueDate: text().notNull(),
  },
  table => [
    index('credit_notes_sale').on(table.saleId),
    index('credit_notes_date').on(table.issueDate, table.branchId),
  ],
);

export const creditNoteLines = sqliteTable(
  'credit_note_lines',
  {
    id: defineIdColumn(),
    creditNoteId: text().notNull(),
    saleLineId: text().notNull(),
    qty: integer().notNull(),
    isFaulty: defineBooleanColumn(),
    totalMinor: integer().notNull(),
    vatMinor: integer().notNull(),
  },
  table => [index('credit_note_lines_credit_note').on(table.creditNoteId)],
);
