import {ApiError} from '@torit/domain';

/** The most that one business can store. A photo from the app has about 200 KB. */
export const DEFAULT_STORAGE_LIMITS = {
  photoCount: 200_000,
  photoBytes: 20 * 1024 ** 3,
  statementCount: 10_000,
  statementRowCount: 5_000_000,
};

export type StorageLimits = typeof DEFAULT_STORAGE_LIMITS;

/** `totalAmount` includes the upload that is about to be stored. */
export function enforceStorageLimit(
  storageLimits: StorageLimits,
  limitName: keyof StorageLimits,
  totalAmount: number,
): void {
  if (totalAmount > storageLimits[limitName]) {
    throw new ApiError(
      'storage_limit_reached',
      `${limitName} ${totalAmount} exceeds the limit of ${storageLimits[limitName]} per business`,
    );
  }
}
