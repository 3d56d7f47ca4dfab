import type {PlanType} from '@torit/domain';
import {sql} from 'drizzle-orm';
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
    planType: text().$type<PlanType>().notNull(),
    saleId: text().notNull(),
    customerId: text().notNull(),
    months: integer().notNull(),
    markupPct: real().notNull(),
    downMinor: integer().notNull(),
    isCancelled: defineBooleanColumn(),
    balanceMinor: integer().notNull(),
    nextDueDate: text(),
    createdAt: text().notNull(),
  },
  table => [
    index('emi_plans_sale').on(table.saleId),
    index('emi_plans_customer').on(table.customerId, table.balanceMinor),
    index('emi_plans_open')
      .on(table.nextDueDate, table.createdAt, table.id, table.balanceMinor)
      .where(sql`balance_minor > 0`),
    index('emi_plans_closed')
      .on(table.createdAt, table.id)
      .where(sql`balance_minor = 0`),
  ],
);

export const instalments = sqliteTable(
  'instalments',
  {
    id: defineIdColumn(),
    emiPlanId: text().notNull(),
    instalmentIndex: integer().notNull(),
    dueDate: text(),
    amountMinor: integer().notNull(),
  },
  table => [index('instalments_plan').on(table.emiPlanId, table.instalmentIndex)],
);
