import {deriveId, type OperationPayload, type SellerIdentity} from '@torit/domain';
import type {DataCipher} from '../security/dataCipher';
import type {StoredRow} from '../store/rows';
import type {TenantTransaction} from '../store/store';

/** Replaces the NID data in a retained payload, which must still pass the schema. */
export const REMOVED_IDENTITY = {
  sellerNid: '0000000000',
  nidPhotoId: '00000000-0000-0000-0000-000000000000',
};

export function isIdentityRemoved({nidPhotoId}: {nidPhotoId: string}): boolean {
  return nidPhotoId === REMOVED_IDENTITY.nidPhotoId;
}

export function deriveSellerVerificationId(tradeInId: string, phone: string): string {
  return deriveId(tradeInId, phone);
}

/** Stores the NID of an applied trade-in, and keeps `otp` only if this server verified the phone. */
export async function recordSellerIdentity(
  cipher: DataCipher,
  transaction: TenantTransaction,
  {id, sellerNid, nidPhotoId, sellerPhone}: OperationPayload<'tradeIn.create'>,
): Promise<void> {
  if (!isIdentityRemoved({nidPhotoId})) {
    const encryptedNid = cipher.encryptBytes(transaction.businessId, Buffer.from(sellerNid));
    await transaction.insertRows('sellerIdentities', [{id, encryptedNid, nidPhotoId}]);
  }
  const verificationId = deriveSellerVerificationId(id, sellerPhone);
  if (!(await transaction.hasRow('sellerVerifications', 'id', verificationId))) {
    await transaction.updateRow('tradeIns', id, {phoneVerified: 'manual'});
  }
}

export function decryptSellerIdentity(
  cipher: DataCipher,
  businessId: string,
  {id, encryptedNid, nidPhotoId}: StoredRow<'sellerIdentities'>,
): SellerIdentity {
  return {
    tradeInId: id,
    sellerNid: cipher.decryptBytes(businessId, encryptedNid).toString(),
    nidPhotoId,
  };
}
