import {PAYMENT_METHODS} from '@torit/domain';
import {sql} from 'drizzle-orm';
import {boolean, date, integer, text, uuid} from 'drizzle-orm/pg-core';
import {isoTimestamp, money, percentage} from './columnTypes';
import {defineTenantTable} from './defineTenantTable';
import {sales} from './saleTables';

export const emiTenures = defineTenantTable('emi_tenures', {
  months: integer().notNull(),
  markupPct: percentage().notNull(),
  isArchived: boolean().notNull(),
});

export const emiPlans = defineTenantTable(
  'emi_plans',
  {
    saleId: uuid().notNull(),
    months: integer().notNull(),
    markupPct: percentage().notNull(),
    downMinor: money().notNull(),
    isCancelled: boolean().notNull(),
  },
  {foreignKeys: [['saleId', sales]]},
);

export const instalments = defineTenantTable(
  'instalments',
  {
    emiPlanId: uuid().notNull(),
    instalmentIndex: integer().notNull(),
    dueDate: date().notNull(),
    amountMinor: money().notNull(),
    paidAt: isoTimestamp(),
  },
  {foreignKeys: [['emiPlanId', emiPlans]]},
);

export const payments = defineTenantTable(
  'payments',
  {
    saleId: uuid(),
    instalmentId: uuid(),
    paymentIndex: integer().notNull(),
    branchId: uuid().notNull(),
    method: text({enum: PAYMENT_METHODS}).notNull(),
    amountMinor: money().notNull(),
    trxId: text(),
    createdAt: isoTimestamp().notNull(),
    paymentDate: date().notNull(),
    reconciled: boolean().notNull(),
    hasConflict: boolean().notNull(),
    voided: boolean().notNull(),
  },
  {
    indexes: ['trxId'],
    foreignKeys: [
      ['saleId', sales],
      ['instalmentId', instalments],
    ],
    checks: {
      parent: sql`num_nonnulls(sale_id, instalment_id) = 1`,
      amount: sql`amount_minor >= 0`,
    },
  },
);
