import {sql, type SQL} from 'drizzle-orm';
import {pgPolicy, type PgPolicy} from 'drizzle-orm/pg-core';

export const BUSINESS_ID_SETTING = 'torit.business_id';
export const STAFF_EMAIL_SETTING = 'torit.staff_email';

/** A setting that an earlier transaction of the connection set locally reads as '', not NULL. */
export function readSetting(settingName: string): SQL {
  return sql.raw(`nullif(current_setting('${settingName}', true), '')`);
}

/** Applies to reads and writes: PostgreSQL also checks new rows against `using`. */
export function createTenantPolicy(): PgPolicy {
  return pgPolicy('tenant_isolation', {
    using: sql`business_id = (select ${readSetting(BUSINESS_ID_SETTING)}::uuid)`,
  });
}
