import type {CatalogItem, PhotoType} from '@torit/domain';
import {customType, index, integer, sqliteTable, text} from 'drizzle-orm/sqlite-core';
import type {Cart} from '../../cart/cart';
import {defineBooleanColumn, defineIdColumn, defineJsonColumn} from './columns';

// Drizzle's own blob column needs Buffer, which Hermes lacks.
const defineBytesColumn = customType<{data: Uint8Array}>({dataType: () => 'blob'});

export const provisionalCounters = sqliteTable('provisional_counters', {
  seriesPrefix: text().primaryKey(),
  lastSeq: integer().notNull(),
});

export const carts = sqliteTable('carts', {
  id: defineIdColumn(),
  branchId: text().notNull(),
  cart: defineJsonColumn<Cart>(),
  /** Null for the branch's active cart. */
  heldAt: text(),
});

/** The sales and credit notes of which this device has issued the original. */
export const printedDocuments = sqliteTable('printed_documents', {
  documentId: defineIdColumn(),
});

/** The sales and credit notes of which this device has issued a copy with the provisional number. */
export const provisionalCopies = sqliteTable('provisional_copies', {
  documentId: defineIdColumn(),
});

/** The print jobs that have neither printed nor been dismissed. */
export const unfinishedPrintJobs = sqliteTable('unfinished_print_jobs', {
  jobKey: defineIdColumn(),
  request: defineJsonColumn<unknown>(),
});

export const photos = sqliteTable(
  'photos',
  {
    id: defineIdColumn(),
    photoType: text().$type<PhotoType>().notNull(),
    isUploaded: defineBooleanColumn(),
    jpeg: defineBytesColumn().notNull(),
  },
  table => [index('photos_is_uploaded').on(table.isUploaded)],
);

/** The last response of `GET /catalog`. */
export const catalogItems = sqliteTable('catalog_items', {
  id: defineIdColumn(),
  item: defineJsonColumn<CatalogItem>(),
});

/**
 * The latest change to each product or its stock, for the search index. Triggers on `products`,
 * `bulk_stocks` and `stock_units` write it, so a migration that recreates one must restore them.
 */
export const productChanges = sqliteTable('product_changes', {
  version: integer().primaryKey({autoIncrement: true}),
  productId: text().notNull().unique(),
});
