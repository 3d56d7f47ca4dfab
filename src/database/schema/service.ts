import type {
  ClaimHistoryEntry,
  ClaimStatus,
  PayoutMethod,
  PhoneVerificationMethod,
  TradeInGrade,
} from '@torit/domain';
import {sql} from 'drizzle-orm';
import {index, integer, sqliteTable, text} from 'drizzle-orm/sqlite-core';
import {defineBooleanColumn, defineIdColumn, defineJsonColumn} from './columns';

export const rmaClaims = sqliteTable(
  'rma_claims',
  {
    id: defineIdColumn(),
    stockUnitId: text(),
    saleId: text(),
    saleLineId: text(),
    pieceCount: integer().notNull().default(1),
    deviceName: text(),
    deviceSerial: text(),
    customerName: text(),
    customerPhone: text(),
    branchId: text().notNull(),
    fault: text().notNull(),
    photoIds: defineJsonColumn<string[]>(),
    status: text().$type<ClaimStatus>().notNull(),
    history: defineJsonColumn<ClaimHistoryEntry[]>(),
    isPaidRepair: defineBooleanColumn(),
    replacementUnitId: text(),
    chargeMinor: integer(),
    chargeSaleIds: defineJsonColumn<string[]>().default([]),
    createdAt: text().notNull(),
  },
  table => [
    index('rma_claims_unit').on(table.stockUnitId),
    index('rma_claims_sale').on(table.saleId),
    index('rma_claims_branch').on(table.branchId, table.status),
    index('rma_claims_replacement').on(table.replacementUnitId),
    index('rma_claims_device').on(table.deviceSerial),
    index('rma_claims_unpaid')
      .on(table.branchId, table.createdAt)
      .where(sql`charge_minor > 0 and charge_sale_ids = '[]'`),
  ],
);

export const tradeIns = sqliteTable(
  'trade_ins',
  {
    id: defineIdColumn(),
    stockUnitId: text().notNull(),
    branchId: text().notNull(),
    staffId: text().notNull(),
    sellerName: text().notNull(),
    sellerPhone: text().notNull(),
    phoneVerified: text().$type<PhoneVerificationMethod>().notNull(),
    photoIds: defineJsonColumn<string[]>(),
    grade: text().$type<TradeInGrade>().notNull(),
    priceMinor: integer().notNull(),
    payoutMethod: text().$type<PayoutMethod>().notNull(),
    productId: text(),
    resalePriceMinor: integer(),
    resaleWarrantyMonths: integer(),
    createdAt: text().notNull(),
    tradeInDate: text().notNull(),
  },
  table => [
    index('trade_ins_unit').on(table.stockUnitId),
    index('trade_ins_date').on(table.tradeInDate, table.branchId),
  ],
);
