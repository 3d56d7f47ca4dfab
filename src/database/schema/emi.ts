import {index, integer, real, sqliteTable, text} from 'drizzle-orm/sqlite-core';
import {defineBooleanColumn, defineIdColumn} from './columns';

export const emiTenures = sqliteTable('emi_tenures', {
  id: defineIdColumn(),
  months: integer().notNull(),
  markupPct: real().notNull(),
  isArchived: defineBooleanColumn(),
});

export const emiPlans = sqliteTable(
  'emi_plans',
  {
    id: defineIdColumn(),
    saleId: text().notNull(),
    months: integer().notNull(),
    markupPct: real().notNull(),
    downMinor: integer().notNull(),
    isCancelled: defineBooleanColumn(),
  },
  table => [index('emi_plans_sale').on(table.saleId)],
);

export const instalments = sqliteTable(
  'instalments',
  {
    id: defineIdColumn(),
    emiPlanId: text().notNull(),
    instalmentIndex: integer().notNull(),
    dueDate: text().notNull(),
    amountMinor: integer().notNull(),
    paidAt: text(),
  },
  table => [index('instalments_plan').on(table.emiPlanId, table.instalmentIndex)],
);
