import type {Membership} from '@torit/domain';
import type {Store, TenantTransaction} from '../store/store';

/** Returns null unless `email` belongs to an active staff member of the business. */
export async function findMembership(
  transaction: TenantTransaction,
  email: string,
): Promise<Membership | null> {
  const business = await transaction.getRow('businesses', transaction.businessId);
  const [staff] = await transaction.findRows('staff', 'email', email);
  if (!business || !staff?.active) {
    return null;
  }
  const branches = await transaction.listRows('branches');
  branches.sort((left, right) => left.code.localeCompare(right.code));
  return {business, staff, branches};
}

export async function listMemberships(store: Store, email: string): Promise<Membership[]> {
  const memberships: Membership[] = [];
  for (const businessId of await store.findBusinessIds(email)) {
    const membership = await store.readSnapshot(businessId, transaction =>
      findMembership(transaction, email),
    );
    if (membership) {
      memberships.push(membership);
    }
  }
  return memberships.sort((left, right) => left.business.name.localeCompare(right.business.name));
}
