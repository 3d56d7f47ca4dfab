import {PAYMENT_METHODS, PAYMENT_TYPES, PLAN_TYPES} from '@torit/domain';
import {sql} from 'drizzle-orm';
import {boolean, date, index, integer, text, uuid} from 'drizzle-orm/pg-core';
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
    planType: text({enum: PLAN_TYPES}).notNull(),
    saleId: uuid().notNull(),
    customerId: uuid().notNull(),
    months: integer().notNull(),
    markupPct: percentage().notNull(),
    downMinor: money().notNull(),
    isCancelled: boolean().notNull(),
    balanceMinor: money().notNull(),
    nextDueDate: date(),
    createdAt: isoTimestamp().notNull(),
  },
  {
    indexes: ['customerId'],
    foreignKeys: [['saleId', sales]],
    buildExtraConfig: table => [
      index('emi_plans_open_idx')
        .on(table.businessId, table.saleId)
        .where(sql`balance_minor > 0`),
    ],
  },
);

export const instalments = defineTenantTable(
  'instalments',
  {
    emiPlanId: uuid().notNull(),
    instalmentIndex: integer().notNull(),
    dueDate: date(),
    amountMinor: money().notNull(),
  },
  {foreignKeys: [['emiPlanId', emiPlans]]},
);

export const payments = defineTenantTable(
  'payments',
  {
    paymentType: text({enum: PAYMENT_TYPES}).notNull(),
    referenceId: uuid(),
    saleId: uuid(),
    collectionId: uuid(),
    creditId: uuid(),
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
    indexes: ['trxId', 'reversedPaymentId', 'collectionId', 'creditId'],
    foreignKeys: [['saleId', sales]],
  },
);

export const dayCloses = defineTenantTable('day_closes', {
  branchId: uuid().notNull(),
  staffId: uuid().notNull(),
  previousCloseId: uuid(),
  isRecount: boolean().notNull(),
  openingMinor: money().notNull(),
  expectedMinor: money().notNull(),
  saleCount: integer().notNull(),
  countedMinor: money().notNull(),
  retainedMinor: money().notNull(),
  note: text(),
  createdAt: isoTimestamp().notNull(),
  closeDate: date().notNull(),
});
