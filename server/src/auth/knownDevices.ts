import {deriveId, type DeviceKey} from '@torit/domain';
import type {Store} from '../store/store';

/** Returns the id of the first of `deviceKeys` on which `email` has ever signed in. */
export async function findKnownDeviceId(
  store: Store,
  email: string,
  deviceKeys: DeviceKey[],
): Promise<string | null> {
  for (const {businessId, deviceId} of deviceKeys) {
    const signIn = await store.readSnapshot(businessId, async transaction => {
      const [staff] = await transaction.findRows('staff', 'email', email);
      return staff && transaction.getRow('deviceSignIns', deriveId(deviceId, staff.id));
    });
    if (signIn) {
      return signIn.deviceId;
    }
  }
  return null;
}
