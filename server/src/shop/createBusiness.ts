import {
  DEFAULT_REDUCTION_LIMIT_PCT,
  deriveId,
  generateId,
  suggestBranchCode,
  type Business,
  type Membership,
  type NewBusiness,
} from '@torit/domain';
import {requireMembership} from '../auth/memberships';
import {assertBusinessNotDeleted} from '../auth/requestCredentials';
import {recordCommit} from '../recovery/journal';
import {getTimestamp, type ServerContext} from '../serverContext';
import type {SignInToken} from '../store/signInStore';
import type {TenantTransaction} from '../store/store';
import {assignVersions} from '../sync/assignVersions';
import {correctBusiness, createSlugTakenError} from './correctBusiness';

export function buildBusinessRow(
  id: string,
  {name, slug, bin, tin, language}: NewBusiness,
  createdAt: string,
): Business {
  return {
    id,
    name,
    slug,
    bin,
    tin,
    language,
    receiptFooter: null,
    reductionLimitPct: DEFAULT_REDUCTION_LIMIT_PCT,
    requiresReductionApproval: false,
    createdAt,
  };
}

async function insertFirstRows(
  transaction: TenantTransaction,
  {ownerName, branchName, branchAddress}: NewBusiness,
  email: string,
): Promise<void> {
  const branchId = generateId();
  const staffId = generateId();
  await transaction.insertRows('branches', [
    {
      id: branchId,
      name: branchName,
      code: suggestBranchCode([]),
      address: branchAddress,
      phone: null,
      walletQrPayload: null,
      walletBQrPayload: null,
    },
  ]);
  await transaction.insertRows('staff', [
    {id: staffId, name: ownerName, email, roles: ['owner'], active: true},
  ]);
  await assignVersions(transaction, [
    {tableName: 'businesses', rowId: transaction.businessId},
    {tableName: 'branches', rowId: branchId},
    {tableName: 'staff', rowId: staffId},
  ]);
}

/** The id derives from the token, so a retry after a lost response corrects the same business. */
export async function createBusiness(
  {store, clock}: ServerContext,
  signInToken: SignInToken,
  newBusiness: NewBusiness,
): Promise<Membership> {
  const {slug} = newBusiness;
  const id = deriveId(signInToken.id, 'business');
  const business = buildBusinessRow(id, newBusiness, getTimestamp(clock));
  const newMembership = await store.runTransaction(id, async transaction => {
    await assertBusinessNotDeleted(transaction);
    if (await transaction.insertBusiness(business)) {
      await insertFirstRows(transaction, newBusiness, signInToken.email);
      const membership = await requireMembership(transaction, signInToken.email);
      await recordCommit(transaction, [{id, event: {eventType: 'businessCreated', membership}}]);
      return membership;
    }
    if (!(await transaction.hasRow('businesses', 'id', id))) {
      throw createSlugTakenError(slug);
    }
    return null;
  });
  return newMembership ?? correctBusiness(store, id, signInToken.email, newBusiness);
}
