import {
  DEFAULT_REDUCTION_LIMIT_PCT,
  type FlagReason,
  type IssueItem,
  type Language,
  type Role,
} from '@torit/domain';
import {sql} from 'drizzle-orm';
import {index, integer, real, sqliteTable, text} from 'drizzle-orm/sqlite-core';
import {defineBooleanColumn, defineIdColumn, defineJsonColumn} from './columns';

export const businesses = sqliteTable('businesses', {
  id: defineIdColumn(),
  name: text().notNull(),
  slug: text().notNull(),
  bin: text(),
  tin: text(),
  language: text().$type<Language>().notNull(),
  receiptFooter: text(),
  reductionLimitPct: real().notNull().default(DEFAULT_REDUCTION_LIMIT_PCT),
  requiresReductionApproval: defineBooleanColumn().default(false),
  createdAt: text().notNull(),
});

export const branches = sqliteTable('branches', {
  id: defineIdColumn(),
  name: text().notNull(),
  code: text().notNull(),
  address: text().notNull(),
  phone: text(),
  walletQrPayload: text(),
  walletBQrPayload: text(),
});

export const staff = sqliteTable('staff', {
  id: defineIdColumn(),
  name: text().notNull(),
  email: text().notNull(),
  roles: defineJsonColumn<Role[]>(),
  active: defineBooleanColumn(),
});

export const customers = sqliteTable(
  'customers',
  {
    id: defineIdColumn(),
    name: text().notNull(),
    phone: text(),
    address: text(),
    bin: text(),
    mergedIntoId: text(),
  },
  table => [
    index('customers_name').on(table.name),
    index('customers_phone').on(table.phone),
    index('customers_merged')
      .on(table.mergedIntoId)
      .where(sql`merged_into_id is not null`),
  ],
);

export const flaggedOperations = sqliteTable(
  'flagged_operations',
  {
    id: defineIdColumn(),
    operationType: text().notNull(),
    reason: text().$type<FlagReason>().notNull(),
    detail: text(),
    amountMinor: integer(),
    items: defineJsonColumn<IssueItem[]>().default([]),
    referenceId: text(),
    staffId: text().notNull(),
    createdAt: text().notNull(),
    isReviewed: defineBooleanColumn(),
  },
  table => [index('flagged_operations_review').on(table.isReviewed, table.createdAt)],
);

export const approvals = sqliteTable(
  'approvals',
  {
    id: defineIdColumn(),
    operationType: text().notNull(),
    referenceId: text(),
    staffId: text().notNull(),
    approverId: text().notNull(),
    createdAt: text().notNull(),
  },
  table => [index('approvals_reference').on(table.referenceId)],
);

export const editTimes = sqliteTable('edit_times', {
  id: defineIdColumn(),
  timesByFieldName: defineJsonColumn<Partial<Record<string, string>>>(),
});
