import {deriveId, type OperationPayload, type SellerIdentity} from '@torit/domain';
import type {DataCipher} from '../security/dataCipher';
import type {StoredRow} from '../store/rows';
import type {TenantTransaction} from '../store/store';

export function deriveSellerVerificationId(tradeInId: string, phone: string): string {
  return deriveId(tradeInId, phone);
}

/** Stores the NID of an applied trade-in, and keeps `otp` only if this server verified the phone. */
export async function recordSellerIdentity(
  cipher: DataCipher,
  transaction: TenantTransaction,
  {id, sellerNid, nidPhotoId, sellerPhone}: OperationPayload<'tradeIn.create'>,
): Promise<void> {
  const encryptedNid = cipher.encryptBytes(transaction.businessId, Buffer.from(sellerNid));
  await transaction.insertRows('sellerIdentities', [{id, encryptedNid, nidPhotoId}]);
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
