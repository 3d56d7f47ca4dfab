import {
  DEFAULT_LOW_STOCK_THRESHOLD,
  MOVEMENT_TYPES,
  SELL_UNITS,
  UNIT_EVENT_TYPES,
  UNIT_SOURCES,
  UNIT_STATUSES,
  type CorrectableUnitFields,
  type TransferredItem,
} from '@torit/domain';
import {sql} from 'drizzle-orm';
import {bigint, boolean, date, index, integer, json, text, uuid} from 'drizzle-orm/pg-core';
import {isoTimestamp, money, percentage} from './columnTypes';
import {defineTenantTable} from './defineTenantTable';
import {sales} from './saleTables';

export const products = defineTenantTable('products', {
  catalogItemId: text(),
  nameBn: text().notNull(),
  nameEn: text().notNull(),
  category: text().notNull(),
  brand: text(),
  model: text(),
  variant: text(),
  barcode: text(),
  serialized: boolean().notNull(),
  isService: boolean().notNull().default(false),
  sellUnit: text({enum: SELL_UNITS}).notNull(),
  packSize: integer().notNull(),
  priceMinor: money().notNull(),
  alternateUnitPriceMinor: money(),
  costMinor: money().notNull(),
  vatRatePct: percentage().notNull(),
  warrantyMonths: integer().notNull(),
  warrantyTermsText: text().notNull(),
  lowStockThreshold: integer().notNull().default(DEFAULT_LOW_STOCK_THRESHOLD),
  // jsonb would reorder the lines of the spec sheet.
  specs: json().$type<Record<string, string>>().notNull(),
  photoUrls: text().array().notNull(),
  photoIds: uuid().array().notNull(),
  isArchived: boolean().notNull(),
});

export const stockUnits = defineTenantTable(
  'stock_units',
  {
    productId: uuid().notNull(),
    branchId: uuid().notNull(),
    serial: text().notNull(),
    secondarySerial: text(),
    status: text({enum: UNIT_STATUSES}).notNull(),
    source: text({enum: UNIT_SOURCES}).notNull(),
    supplier: text(),
    costMinor: money().notNull(),
    resalePriceMinor: money(),
    resaleWarrantyMonths: integer(),
    receivedAt: isoTimestamp().notNull(),
    currentSaleId: uuid(),
    currentSaleLineId: uuid(),
    warrantyUntil: date(),
  },
  {
    uniqueIndexes: ['serial', 'secondarySerial'],
    foreignKeys: [
      ['productId', products],
      ['currentSaleId', sales],
    ],
    buildExtraConfig: table => [
      index('stock_units_unsold_idx')
        .on(table.businessId, table.id)
        .where(sql`status <> 'sold'`),
    ],
  },
);

export const unitEvents = defineTenantTable(
  'unit_events',
  {
    stockUnitId: uuid().notNull(),
    eventIndex: integer().notNull(),
    eventType: text({enum: UNIT_EVENT_TYPES}).notNull(),
    referenceId: uuid(),
    note: text(),
    previousFields: json().$type<Partial<CorrectableUnitFields>>(),
    staffId: uuid().notNull(),
    createdAt: isoTimestamp().notNull(),
  },
  {foreignKeys: [['stockUnitId', stockUnits]]},
);

// A sale of a missing product or branch still moves stock, so these two tables reference neither.
export const bulkStocks = defineTenantTable('bulk_stocks', {
  productId: uuid().notNull(),
  branchId: uuid().notNull(),
  qty: bigint({mode: 'number'}).notNull(),
  countedAt: isoTimestamp(),
});

export const stockMovements = defineTenantTable(
  'stock_movements',
  {
    productId: uuid().notNull(),
    branchId: uuid().notNull(),
    movementType: text({enum: MOVEMENT_TYPES}).notNull(),
    pieceDelta: integer().notNull(),
    referenceId: uuid(),
    note: text(),
    totalCostMinor: money(),
    countedPieceCount: integer(),
    staffId: uuid().notNull(),
    createdAt: isoTimestamp().notNull(),
  },
  {
    buildExtraConfig: table => [
      index('stock_movements_time_idx')
        .on(table.businessId, table.productId, table.branchId, table.createdAt)
        .where(sql`product_id is not null`),
    ],
  },
);

export const stockTransfers = defineTenantTable('stock_transfers', {
  sourceBranchId: uuid().notNull(),
  targetBranchId: uuid().notNull(),
  items: json().$type<TransferredItem[]>().notNull(),
  staffId: uuid().notNull(),
  createdAt: isoTimestamp().notNull(),
});

export const deliveryTotals = defineTenantTable('delivery_totals', {
  pieceCount: bigint({mode: 'number'}).notNull(),
  totalCostMinor: money().notNull(),
});

export const priceChanges = defineTenantTable('price_changes', {
  productId: uuid().notNull(),
  sellUnit: text({enum: SELL_UNITS}).notNull(),
  previousPriceMinor: money().notNull(),
  priceMinor: money().notNull(),
  staffId: uuid().notNull(),
  createdAt: isoTimestamp().notNull(),
});
