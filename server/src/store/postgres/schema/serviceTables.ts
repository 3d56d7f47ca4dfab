import {
  CLAIM_STATUSES,
  PAYOUT_METHODS,
  PHONE_VERIFICATION_METHODS,
  TRADE_IN_GRADES,
  type ClaimHistoryEntry,
} from '@torit/domain';
import {boolean, date, integer, json, text, uuid} from 'drizzle-orm/pg-core';
import {bytea, isoTimestamp, money} from './columnTypes';
import {defineTenantTable} from './defineTenantTable';
import {stockUnits} from './inventoryTables';
import {sales} from './saleTables';

export const rmaClaims = defineTenantTable(
  'rma_claims',
  {
    stockUnitId: uuid(),
    saleId: uuid(),
    saleLineId: uuid(),
    pieceCount: integer().notNull().default(1),
    deviceName: text(),
    deviceSerial: text(),
    customerName: text(),
    customerPhone: text(),
    branchId: uuid().notNull(),
    fault: text().notNull(),
    photoIds: uuid().array().notNull(),
    status: text({enum: CLAIM_STATUSES}).notNull(),
    history: json().$type<ClaimHistoryEntry[]>().notNull(),
    isPaidRepair: boolean().notNull(),
    replacementUnitId: uuid(),
    chargeMinor: money(),
    chargeSaleIds: uuid().array().notNull().default([]),
    createdAt: isoTimestamp().notNull(),
  },
  {
    indexes: ['replacementUnitId', 'deviceSerial'],
    foreignKeys: [
      ['stockUnitId', stockUnits],
      ['saleId', sales],
    ],
  },
);

export const tradeIns = defineTenantTable(
  'trade_ins',
  {
    stockUnitId: uuid().notNull(),
    branchId: uuid().notNull(),
    staffId: uuid().notNull(),
    sellerName: text().notNull(),
    sellerPhone: text().notNull(),
    phoneVerified: text({enum: PHONE_VERIFICATION_METHODS}).notNull(),
    photoIds: uuid().array().notNull(),
    grade: text({enum: TRADE_IN_GRADES}).notNull(),
    priceMinor: money().notNull(),
    payoutMethod: text({enum: PAYOUT_METHODS}).notNull(),
    productId: uuid(),
    resalePriceMinor: money(),
    resaleWarrantyMonths: integer(),
    createdAt: isoTimestamp().notNull(),
    tradeInDate: date().notNull(),
  },
  {foreignKeys: [['stockUnitId', stockUnits]]},
);

export const sellerVerifications = defineTenantTable('seller_verifications', {
  verifiedAt: isoTimestamp().notNull(),
});

export const sellerIdentities = defineTenantTable('seller_identities', {
  encryptedNid: bytea().notNull(),
  nidPhotoId: uuid().notNull(),
});
