import {ApiError, deriveId, type DeviceRegistration, type RegisteredDevice} from '@torit/domain';
import {createDeviceSignedOutError} from '../auth/requestCredentials';
import type {TenantTransaction} from '../store/store';
import {revokeSessions} from './staffAdministration';

/** Devices are never deleted, so no number is reused. */
export async function getNextDeviceNumber(transaction: TenantTransaction): Promise<number> {
  const devices = await transaction.listRows('devices');
  return Math.max(0, ...devices.map(device => device.deviceNumber)) + 1;
}

/**
 * Records that `staffId` has signed in on the device. A signed-out device becomes active only with
 * `isNewToken`, and loses its earlier tokens. The caller holds the business lock.
 */
export async function registerDevice(
  transaction: TenantTransaction,
  {deviceId, branchId}: DeviceRegistration,
  {staffId, isNewToken}: {staffId: string; isNewToken: boolean},
): Promise<RegisteredDevice> {
  if (!(await transaction.hasRow('branches', 'id', branchId))) {
    throw new ApiError('not_found', `branch ${branchId} does not exist`);
  }
  const knownDevice = await transaction.getRow('devices', deviceId);
  if (knownDevice && knownDevice.status !== 'active') {
    if (!isNewToken) {
      throw createDeviceSignedOutError();
    }
    await revokeSessions(transaction, 'deviceId', deviceId);
  }
  const device: RegisteredDevice = {
    id: deviceId,
    deviceNumber: knownDevice?.deviceNumber ?? (await getNextDeviceNumber(transaction)),
    branchId,
    lastSyncedAt: knownDevice?.lastSyncedAt ?? null,
    status: 'active',
    undeliveredCount: null,
  };
  await transaction.upsertRow('devices', device);
  await transaction.upsertRow('deviceSignIns', {
    id: deriveId(deviceId, staffId),
    deviceId,
    staffId,
  });
  return device;
}
