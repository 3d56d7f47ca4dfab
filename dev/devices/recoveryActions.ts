import {isRecoveryError} from '../../src/sync/recovery';
import type {FakeDevice} from './fakeDevice';
import {openDeviceSession, signInDevice, type SignedInDevice} from './signedInDevice';

function ignoreRecoveryError(error: unknown): void {
  if (!isRecoveryError(error)) {
    throw error;
  }
}

/** Lets each device report, push once the recovery has ended, and pull what the others pushed. */
export async function syncDevices(...devices: SignedInDevice[]): Promise<void> {
  for (const device of [...devices, ...devices, ...devices]) {
    await device.syncNow().catch(ignoreRecoveryError);
  }
}

/** Like `signInDevice`, also while a recovery refuses the first sync. */
export function signInDuringRecovery(
  device: FakeDevice,
  login: {email: string; branchId?: string},
): Promise<SignedInDevice> {
  return signInDevice(device, login).catch(error => {
    ignoreRecoveryError(error);
    return openDeviceSession(device);
  });
}
