import {ROLES, type FlagReason, type IssueItem} from '@torit/domain';
import {sql} from 'drizzle-orm';
import {boolean, index, json, pgPolicy, text, uuid} from 'drizzle-orm/pg-core';
import {isoTimestamp, money} from './columnTypes';
import {defineTenantTable} from './defineTenantTable';
import {readSetting, STAFF_EMAIL_SETTING} from './tenantPolicy';

export const branches = defineTenantTable(
  'branches',
  {
    name: text().notNull(),
    code: text().notNull(),
    address: text().notNull(),
    phone: text(),
    walletQrPayload: text(),
    walletBQrPayload: text(),
  },
  {uniqueIndexes: ['code']},
);

export const staff = defineTenantTable(
  'staff',
  {
    name: text().notNull(),
    email: text().notNull(),
    roles: text({enum: ROLES}).array().notNull(),
    active: boolean().notNull(),
  },
  {
    uniqueIndexes: ['email'],
    // Sign-in finds the businesses of one verified email. No other query crosses businesses.
    buildExtraConfig: table => [
      index('staff_sign_in_idx').on(table.email),
      pgPolicy('sign_in_lookup', {
        for: 'select',
        using: sql`email = ${readSetting(STAFF_EMAIL_SETTING)}`,
      }),
    ],
  },
);

export const customers = defineTenantTable(
  'customers',
  {
    name: text().notNull(),
    phone: text(),
    address: text(),
    bin: text(),
    mergedIntoId: uuid(),
  },
  {indexes: ['phone']},
);

export const flaggedOperations = defineTenantTable('flagged_operations', {
  operationType: text().notNull(),
  reason: text().$type<FlagReason>().notNull(),
  detail: text(),
  amountMinor: money(),
  items: json().$type<IssueItem[]>().notNull().default([]),
  referenceId: uuid(),
  staffId: uuid().notNull(),
  createdAt: isoTimestamp().notNull(),
  isReviewed: boolean().notNull(),
});

export const approvals = defineTenantTable('approvals', {
  operationType: text().notNull(),
  referenceId: uuid(),
  staffId: uuid().notNull(),
  approverId: uuid().notNull(),
  createdAt: isoTimestamp().notNull(),
});

export const editTimes = defineTenantTable('edit_times', {
  timesByFieldName: json().$type<Partial<Record<string, string>>>().notNull(),
});
