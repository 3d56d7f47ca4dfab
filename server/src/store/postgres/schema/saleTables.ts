// A sale is stored even if its product, unit, customer or branch is missing, so no table here
// has a foreign key to one of those.
import {
  CONFLICT_REASONS,
  SELL_UNITS,
  SYNC_STATES,
  type SaleCorrection,
  type SellerSnapshot,
} from '@torit/domain';
import {sql} from 'drizzle-orm';
import {boolean, date, integer, json, text, uuid} from 'drizzle-orm/pg-core';
import {isoTimestamp, money, percentage} from './columnTypes';
import {defineTenantTable} from './defineTenantTable';

export const sales = defineTenantTable(
  'sales',
  {
    branchId: uuid().notNull(),
    staffId: uuid().notNull(),
    fiscalYear: text().notNull(),
    seq: integer(),
    receiptNo: text(),
    provisionalNo: text().notNull(),
    seller: json().$type<SellerSnapshot>().notNull(),
    customerId: uuid(),
    customerName: text(),
    customerPhone: text(),
    customerAddress: text(),
    customerBin: text(),
    subtotalMinor: money().notNull(),
    discountMinor: money().notNull(),
    vatMinor: money().notNull(),
    totalMinor: money().notNull(),
    cashTenderedMinor: money(),
    createdAt: isoTimestamp().notNull(),
    saleDate: date().notNull(),
    syncState: text({enum: SYNC_STATES}).notNull(),
    conflictReason: text({enum: CONFLICT_REASONS}),
    voided: boolean().notNull(),
    voidReason: text(),
    corrections: json().$type<SaleCorrection[]>().notNull().default([]),
  },
  {
    indexes: ['branchId', 'customerId'],
    uniqueIndexes: ['receiptNo'],
    checks: {
      total: sql`total_minor = subtotal_minor - discount_minor and total_minor >= 0`,
      number: sql`(seq is null) = (receipt_no is null)`,
    },
  },
);

export const saleLines = defineTenantTable(
  'sale_lines',
  {
    saleId: uuid().notNull(),
    lineIndex: integer().notNull(),
    productId: uuid(),
    isService: boolean().notNull().default(false),
    claimId: uuid(),
    nameBn: text().notNull(),
    nameEn: text().notNull(),
    brand: text(),
    variant: text(),
    stockUnitId: uuid(),
    serial: text(),
    secondarySerial: text(),
    isUsed: boolean().notNull(),
    sellUnit: text({enum: SELL_UNITS}).notNull(),
    piecesPerUnit: integer().notNull(),
    qty: integer().notNull(),
    returnedQty: integer().notNull(),
    listPriceMinor: money().notNull(),
    unitPriceMinor: money().notNull(),
    discountMinor: money().notNull(),
    totalMinor: money().notNull(),
    vatRatePct: percentage().notNull(),
    vatMinor: money().notNull(),
    costMinor: money(),
    warrantyUntil: date(),
    warrantyTermsText: text().notNull(),
    hasConflict: boolean().notNull(),
  },
  {
    indexes: ['stockUnitId', 'claimId'],
    foreignKeys: [['saleId', sales]],
    checks: {qty: sql`qty > 0 and returned_qty between 0 and qty`},
  },
);

export const creditNotes = defineTenantTable(
  'credit_notes',
  {
    saleId: uuid().notNull(),
    branchId: uuid().notNull(),
    staffId: uuid().notNull(),
    fiscalYear: text().notNull(),
    seq: integer(),
    creditNoteNo: text(),
    provisionalNo: text().notNull(),
    seller: json().$type<SellerSnapshot>().notNull(),
    reason: text().notNull(),
    totalMinor: money().notNull(),
    vatMinor: money().notNull(),
    createdAt: isoTimestamp().notNull(),
    issueDate: date().notNull(),
  },
  {
    indexes: ['branchId'],
    uniqueIndexes: ['creditNoteNo'],
    foreignKeys: [['saleId', sales]],
    checks: {number: sql`(seq is null) = (credit_note_no is null)`},
  },
);

export const creditNoteLines = defineTenantTable(
  'credit_note_lines',
  {
    creditNoteId: uuid().notNull(),
    saleLineId: uuid().notNull(),
    qty: integer().notNull(),
    isFaulty: boolean().notNull(),
    totalMinor: money().notNull(),
    vatMinor: money().notNull(),
  },
  {
    foreignKeys: [
      ['creditNoteId', creditNotes],
      ['saleLineId', saleLines],
    ],
  },
);
