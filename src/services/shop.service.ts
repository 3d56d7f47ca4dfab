import {requireRow, type Branch, type Business, type EmiTenure, type Staff} from '@torit/domain';
import {desc, eq} from 'drizzle-orm';
import {branches, emiTenures, staff} from '../database/schema';
import type {Orm} from '../database/shopDatabase';
import {createSqliteTenantStore} from '../database/sqliteTenantStore';
import type {ShopSession} from '../session/shopSession';

/** The session's business, the device's branch and the signed-in staff member. */
export interface ShopProfile {
  business: Business;
  branch: Branch;
  staff: Staff;
}

export async function getShopProfile(
  orm: Orm,
  {businessId, branchId, staffId}: ShopSession,
): Promise<ShopProfile> {
  const store = createSqliteTenantStore(orm);
  return {
    business: await requireRow(store, 'businesses', businessId),
    branch: await requireRow(store, 'branches', branchId),
    staff: await requireRow(store, 'staff', staffId),
  };
}

export function listBranches(orm: Orm): Promise<Branch[]> {
  return orm.select().from(branches).orderBy(branches.code);
}

export function listStaff(orm: Orm): Promise<Staff[]> {
  return orm.select().from(staff).orderBy(desc(staff.active), staff.name);
}

export function listEmiTenures(orm: Orm): Promise<EmiTenure[]> {
  return orm
    .select()
    .from(emiTenures)
    .where(eq(emiTenures.isArchived, false))
    .orderBy(emiTenures.months);
}
