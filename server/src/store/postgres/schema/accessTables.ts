import {DEVICE_STATUSES, GATEWAYS, ROLES} from '@torit/domain';
import {integer, text, uuid} from 'drizzle-orm/pg-core';
import {bytea, isoTimestamp} from './columnTypes';
import {defineTenantTable} from './defineTenantTable';
import {branches, staff} from './shopTables';

export const devices = defineTenantTable(
  'devices',
  {
    deviceNumber: integer().notNull(),
    branchId: uuid().notNull(),
    lastSyncedAt: isoTimestamp(),
    status: text({enum: DEVICE_STATUSES}).notNull().default('active'),
    undeliveredCount: integer(),
  },
  {uniqueIndexes: ['deviceNumber'], foreignKeys: [['branchId', branches]]},
);

export const deviceSignIns = defineTenantTable(
  'device_sign_ins',
  {deviceId: uuid().notNull(), staffId: uuid().notNull()},
  {
    foreignKeys: [
      ['deviceId', devices],
      ['staffId', staff],
    ],
  },
);

export const sessions = defineTenantTable(
  'sessions',
  {
    tokenHash: text().notNull(),
    staffId: uuid().notNull(),
    deviceId: uuid().notNull(),
    lastUsedAt: isoTimestamp().notNull(),
  },
  {
    uniqueIndexes: ['tokenHash'],
    foreignKeys: [
      ['staffId', staff],
      ['deviceId', devices],
    ],
  },
);

export const formerRoles = defineTenantTable('former_roles', {
  roles: text({enum: ROLES}).array().notNull(),
});

export const gatewayCredentials = defineTenantTable('gateway_credentials', {
  gateway: text({enum: GATEWAYS}).notNull(),
  encryptedCredentials: bytea().notNull(),
  updatedAt: isoTimestamp().notNull(),
});
