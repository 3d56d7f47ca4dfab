import {index, integer, sqliteTable, text} from 'drizzle-orm/sqlite-core';
import {defineBooleanColumn, defineIdColumn} from './columns';

export const dayCloses = sqliteTable(
  'day_closes',
  {
    id: defineIdColumn(),
    branchId: text().notNull(),
    staffId: text().notNull(),
    previousCloseId: text(),
    isRecount: defineBooleanColumn(),
    openingMinor: integer().notNull(),
    expectedMinor: integer().notNull(),
    saleCount: integer().notNull(),
    countedMinor: integer().notNull(),
    retainedMinor: integer().notNull(),
    note: text(),
    createdAt: text().notNull(),
    closeDate: text().notNull(),
  },
  table => [
    index('day_closes_branch').on(table.branchId, table.createdAt, table.id),
    index('day_closes_date').on(table.closeDate, table.branchId),
  ],
);
