import {ApiError, type Membership, type NewBusiness} from '@torit/domain';
import {requireMembership} from '../auth/memberships';
import {createUnauthorizedError} from '../auth/requestCredentials';
import type {Store, TenantTransaction} from '../store/store';
import {assignVersions} from '../sync/assignVersions';
import {runWithBusinessLock} from './businessLock';

export function createSlugTakenError(slug: string): ApiError {
  return new ApiError('slug_taken', `another business has slug ${slug}`);
}

/** A device stores the slug when it registers, and the other fields when it syncs. */
async function isCorrectionAllowed(
  transaction: TenantTransaction,
  {business, staff}: Membership,
  slug: string,
): Promise<boolean> {
  const devices = await transaction.listRows('devices');
  return (
    staff.roles.includes('owner') &&
    devices.every(device => device.lastSyncedAt === null) &&
    (slug === business.slug || devices.length === 0)
  );
}

/** Applies the values of a retried `POST /businesses` to the business that the first request made. */
export function correctBusiness(
  store: Store,
  businessId: string,
  email: string,
  {slug, ownerName, branchName, branchAddress, ...businessFields}: NewBusiness,
): Promise<Membership> {
  return runWithBusinessLock(store, businessId, async transaction => {
    const previousMembership = await requireMembership(transaction, email);
    if (!(await isCorrectionAllowed(transaction, previousMembership, slug))) {
      throw createUnauthorizedError();
    }
    if (!(await transaction.updateSlug(slug))) {
      throw createSlugTakenError(slug);
    }
    const branchId = previousMembership.branches[0].id;
    const staffId = previousMembership.staff.id;
    await transaction.updateRow('businesses', businessId, businessFields);
    await transaction.updateRow('branches', branchId, {name: branchName, address: branchAddress});
    await transaction.updateRow('staff', staffId, {name: ownerName});
    await assignVersions(transaction, [
      {tableName: 'businesses', rowId: businessId},
      {tableName: 'branches', rowId: branchId},
      {tableName: 'staff', rowId: staffId},
    ]);
    const membership = await requireMembership(transaction, email);
    // A recovery creates a lost business from this entry, which no device has received yet.
    await transaction.updateRow('journalEntries', businessId, {
      event: {eventType: 'businessCreated', membership},
    });
    return membership;
  });
}
