import {
  hasBranchDocuments,
  requireRow,
  suggestBranchCode,
  type Branch,
  type Business,
  type EmiTenure,
  type Staff,
} from '@torit/domain';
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

/** What the branch form starts from. */
export interface BranchDraft {
  fields: Omit<Branch, 'id'>;
  isCodeLocked: boolean;
}

/** Returns the fields of `branchId` or, for null, those of a new branch with an unused code. */
export async function getBranchDraft(orm: Orm, branchId: string | null): Promise<BranchDraft> {
  if (branchId === null) {
    const code = suggestBranchCode((await listBranches(orm)).map(branch => branch.code));
    return {
      fields: {
        name: '',
        code,
        address: '',
        phone: null,
        walletQrPayload: null,
        walletBQrPayload: null,
      },
      isCodeLocked: false,
    };
  }
  const store = createSqliteTenantStore(orm);
  return {
    fields: await requireRow(store, 'branches', branchId),
    isCodeLocked: await hasBranchDocuments(store, branchId),
  };
}

/** Deletes the business on the server. */
export function deleteAccount({apiClient}: ShopSession): Promise<void> {
  return apiClient.sendRequest('DELETE', '/account');
}
