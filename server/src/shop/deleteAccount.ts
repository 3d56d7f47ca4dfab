import type {ServerContext} from '../serverContext';
import {runWithBusinessLock} from './businessLock';

/** Deletes the business, and the codes and tokens of each staff email that no other business has. */
export async function deleteAccount(
  {store, cipher}: ServerContext,
  businessId: string,
): Promise<void> {
  const emails = await runWithBusinessLock(store, businessId, async transaction => {
    const staffMembers = await transaction.listRows('staff');
    await transaction.deleteBusiness();
    return staffMembers.map(staff => staff.email);
  });
  for (const email of emails) {
    const otherBusinessIds = await store.findBusinessIds(email);
    if (otherBusinessIds.length === 0) {
      await store.deleteSignInTokens('email', email);
      await store.deleteCode(cipher.hashSecret(email));
    }
  }
}
