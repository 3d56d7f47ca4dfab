import {runWithBusinessLock} from '../../../server/src/shop/businessLock';
import type {Store} from '../../../server/src/store/store';

/** Takes the business lock, as a long push does, and returns the function that releases it. */
export function holdBusinessLock(store: Store, businessId: string) {
  return new Promise<() => Promise<void>>(resolveLocked => {
    const transaction = runWithBusinessLock(
      store,
      businessId,
      () =>
        new Promise<void>(endTransaction =>
          resolveLocked(() => {
            endTransaction();
            return transaction;
          }),
        ),
    );
  });
}
