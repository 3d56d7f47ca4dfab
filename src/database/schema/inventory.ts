import {
  DEFAULT_LOW_STOCK_THRESHOLD,
  type CorrectableUnitFields,
  type TransferredItem,
  type MovementType,
  type ProductCategory,
  type SellUnit,
  type UnitEventType,
  type UnitSource,
  type UnitStatus,
} from '@torit/domain';
import {sql} from 'drizzle-orm';
import {index, integer, real, sqliteTable, text} from 'drizzle-orm/sqlite-core';
import {defineBooleanColumn, defineIdColumn, defineJsonColumn} from './columns';

export const products = sqliteTable(
  'products',
  {
    id: defineIdColumn(),
    catalogItemId: text(),
    nameBn: text().notNull(),
    nameEn: text().notNull(),
    category: text().$type<ProductCategory>().notNull(),
    brand: text(),
    model: text(),
    variant: text(),
    barcode: text(),
    serialized: defineBooleanColumn(),
    isService: defineBooleanColumn().default(false),
    sellUnit: text().$type<SellUnit>().notNull(),
    packSize: integer().notNull(),
    priceMinor: integer().notNull(),
    alternateUnitPriceMinor: integer(),
    costMinor: integer().notNull(),
    vatRatePct: real().notNull(),
    warrantyMonths: integer().notNull(),
    warrantyTermsText: text().notNull(),
    lowStockThreshold: integer().notNull().default(DEFAULT_LOW_STOCK_THRESHOLD),
    specs: defineJsonColumn<Record<string, string>>(),
    photoUrls: defineJsonColumn<string[]>(),
    photoIds: defineJsonColumn<string[]>(),
    isArchived: defineBooleanColumn(),
  },
  table => [index('products_barcode').on(table.barcode), index('products_model').on(table.model)],
);

export const stockUnits = sqliteTable(
  'stock_units',
  {
    id: defineIdColumn(),
    productId: text().notNull(),
    branchId: text().notNull(),
    serial: text().notNull(),
    secondarySerial: text(),
    status: text().$type<UnitStatus>().notNull(),
    source: text().$type<UnitSource>().notNull(),
    supplier: text(),
    costMinor: integer().notNull(),
    resalePriceMinor: integer(),
    resaleWarrantyMonths: integer(),
    receivedAt: text().notNull(),
    currentSaleId: text(),
    currentSaleLineId: text(),
    warrantyUntil: text(),
  },
  table => [
    index('stock_units_product').on(
      table.productId,
      table.branchId,
      table.status,
      table.receivedAt,
    ),
    index('stock_units_in_stock')
      .on(table.branchId, table.costMinor)
      .where(sql`status = 'in_stock'`),
    index('stock_units_serial').on(table.serial),
    index('stock_units_secondary_serial').on(table.secondarySerial),
    index('stock_units_current_sale').on(table.currentSaleId),
  ],
);

export const unitEvents = sqliteTable(
  'unit_events',
  {
    id: defineIdColumn(),
    stockUnitId: text().notNull(),
    eventIndex: integer().notNull(),
    eventType: text().$type<UnitEventType>().notNull(),
    referenceId: text(),
    note: text(),
    previousFields: text({mode: 'json'}).$type<Partial<CorrectableUnitFields>>(),
    staffId: text().notNull(),
    createdAt: text().notNull(),
  },
  table => [index('unit_events_unit').on(table.stockUnitId, table.eventIndex)],
);

export const bulkStocks = sqliteTable(
  'bulk_stocks',
  {
    id: defineIdColumn(),
    productId: text().notNull(),
    branchId: text().notNull(),
    qty: integer().notNull(),
    countedAt: text(),
  },
  table => [
    index('bulk_stocks_product').on(table.productId, table.branchId),
    index('bulk_stocks_negative')
      .on(table.qty, table.id)
      .where(sql`qty < 0`),
  ],
);

export const stockMovements = sqliteTable(
  'stock_movements',
  {
    id: defineIdColumn(),
    productId: text().notNull(),
    branchId: text().notNull(),
    movementType: text().$type<MovementType>().notNull(),
    pieceDelta: integer().notNull(),
    referenceId: text(),
    note: text(),
    totalCostMinor: integer(),
    countedPieceCount: integer(),
    staffId: text().notNull(),
    createdAt: text().notNull(),
  },
  table => [index('stock_movements_product').on(table.productId, table.branchId, table.createdAt)],
);

export const stockTransfers = sqliteTable(
  'stock_transfers',
  {
    id: defineIdColumn(),
    sourceBranchId: text().notNull(),
    targetBranchId: text().notNull(),
    items: defineJsonColumn<TransferredItem[]>(),
    staffId: text().notNull(),
    createdAt: text().notNull(),
  },
  table => [index('stock_transfers_time').on(table.createdAt, table.id)],
);

export const deliveryTotals = sqliteTable('delivery_totals', {
  id: defineIdColumn(),
  pieceCount: integer().notNull(),
  totalCostMinor: integer().notNull(),
});

export const priceChanges = sqliteTable(
  'price_changes',
  {
    id: defineIdColumn(),
    productId: text().notNull(),
    sellUnit: text().$type<SellUnit>().notNull(),
    previousPriceMinor: integer().notNull(),
    priceMinor: integer().notNull(),
    staffId: text().notNull(),
    createdAt: text().notNull(),
  },
  table => [index('price_changes_product').on(table.productId, table.createdAt)],
);
