import type {Membership, SignInResult} from '@torit/domain';
import type {Store, TenantTransaction} from '../store/store';
import {createUnauthorizedError} from './requestCredentials';

/** Returns null unless `email` belongs to a staff member of the business, active or not. */
async function findMembership(
  transaction: TenantTransaction,
  email: string,
): Promise<Membership | null> {
  const business = await transaction.getRow('businesses', transaction.businessId);
  const [staff] = await transaction.findRows('staff', 'email', email);
  if (!business || !staff) {
    return null;
  }
  const branches = await transaction.listRows('branches');
  branches.sort((left, right) => left.code.localeCompare(right.code));
  return {business, staff, branches};
}

/** Throws `unauthorized` unless `email` belongs to an active staff member of the business. */
export async function requireMembership(
  transaction: TenantTransaction,
  email: string,
): Promise<Membership> {
  const membership = await findMembership(transaction, email);
  if (!membership?.staff.active) {
    throw createUnauthorizedError();
  }
  return membership;
}

export async function listMemberships(
  store: Store,
  email: string,
): Promise<Omit<SignInResult, 'token'>> {
  const memberships: Membership[] = [];
  for (const businessId of await store.findBusinessIds(email)) {
    const membership = await store.readSnapshot(businessId, transaction =>
      findMembership(transaction, email),
    );
    if (membership) {
      memberships.push(membership);
    }
  }
  memberships.sort((left, right) => left.business.name.localeCompare(right.business.name));
  return {
    memberships: memberships.filter(({staff}) => staff.active),
    deactivatedBusinessNames: memberships
      .filter(({staff}) => !staff.active)
      .map(({business}) => business.name),
  };
}
