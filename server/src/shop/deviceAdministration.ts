import {
  ApiError,
  type DeviceChanges,
  type DeviceSummary,
  type DeviceWithStaff,
  type ErasureReport,
  type RegisteredDevice,
} from '@torit/domain';
import type {TenantTransaction} from '../store/store';
import {revokeSessions} from './staffAdministration';

/** Omits `id`, which is the device's secret. */
export function summarizeDevice({id, ...summary}: RegisteredDevice): DeviceSummary {
  return summary;
}

export function sortDevices(devices: RegisteredDevice[]): RegisteredDevice[] {
  return [...devices].sort((left, right) => left.deviceNumber - right.deviceNumber);
}

export async function listDevices(transaction: TenantTransaction): Promise<DeviceWithStaff[]> {
  const sessions = await transaction.listRows('sessions');
  const staffMembers = await transaction.listRows('staff');
  return sortDevices(await transaction.listRows('devices')).map(device => {
    const staffIds = sessions
      .filter(session => session.deviceId === device.id)
      .map(session => session.staffId);
    const staffNames = staffMembers.filter(({id}) => staffIds.includes(id)).map(({name}) => name);
    return {...summarizeDevice(device), staffNames};
  });
}

/** The caller holds the business lock. */
export async function updateDevice(
  transaction: TenantTransaction,
  deviceNumber: number,
  changes: DeviceChanges,
): Promise<void> {
  const devices = await transaction.listRows('devices');
  const device = devices.find(candidate => candidate.deviceNumber === deviceNumber);
  if (!device) {
    throw new ApiError('not_found', `deviceNumber ${deviceNumber} does not exist`);
  }
  if (device.status !== 'retired') {
    await transaction.updateRow('devices', device.id, changes);
  }
}

/** Returns whether the device is signed out and has not reported its erasure. */
export async function isErasureRequired(
  transaction: TenantTransaction,
  deviceId: string,
): Promise<boolean> {
  const device = await transaction.getRow('devices', deviceId);
  return device !== null && device.status !== 'active' && device.undeliveredCount === null;
}

/**
 * Revokes the device's tokens, and retires it if it has delivered everything. The caller holds the
 * business lock.
 */
export async function recordErasure(
  transaction: TenantTransaction,
  {deviceId, undeliveredCount}: ErasureReport,
): Promise<void> {
  if (await isErasureRequired(transaction, deviceId)) {
    await revokeSessions(transaction, 'deviceId', deviceId);
    await transaction.updateRow('devices', deviceId, {
      undeliveredCount,
      ...(undeliveredCount === 0 && {status: 'retired'}),
    });
  }
}
