import {DEFAULT_REDUCTION_LIMIT_PCT, LANGUAGES} from '@torit/domain';
import {sql} from 'drizzle-orm';
import {boolean, check, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {isoTimestamp, percentage} from './columnTypes';
import {createTenantPolicy} from './tenantPolicy';

/** Has both `businessId` and `id`, so that it is queried like every other tenant table. */
export const businesses = pgTable(
  'businesses',
  {
    businessId: uuid().primaryKey(),
    id: uuid().notNull(),
    name: text().notNull(),
    slug: text().notNull().unique(),
    bin: text(),
    tin: text(),
    language: text({enum: LANGUAGES}).notNull(),
    receiptFooter: text(),
    reductionLimitPct: percentage().notNull().default(DEFAULT_REDUCTION_LIMIT_PCT),
    requiresReductionApproval: boolean().notNull().default(false),
    createdAt: isoTimestamp().notNull(),
  },
  () => [check('businesses_id_check', sql`id = business_id`), createTenantPolicy()],
);

export const deletedBusinesses = pgTable(
  'deleted_businesses',
  {businessId: uuid().primaryKey()},
  () => [createTenantPolicy()],
);
