import {PAYMENT_METHODS, PAYMENT_TYPES} from '@torit/domain';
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
    paymentType: text({enum: PAYMENT_TYPES}).notNull(),
    referenceId: uuid(),
    saleId: uuid(),
    instalmentId: uuid(),
    reversedPaymentId: uuid(),
    paymentIndex: integer().notNull(),
    branchId: uuid().notNull(),
    staffId: uuid(),
    method: text({enum: PAYMENT_METHODS}).notNull(),
    amountMinor: money().notNull(),
    trxId: text(),
    note: text(),
    createdAt: isoTimestamp().notNull(),
    paymentDate: date().notNull(),
    reconciled: boolean().notNull(),
    hasConflict: boolean().notNull(),
  },
  {
    indexes: ['trxId', 'reversedPaymentId'],
    foreignKeys: [
      ['saleId', sales],
      ['instalmentId', instalments],
    ],
  },
);
