import {getDhakaDayStart, getMonthRange, type RegisteredDevice} from '@torit/domain';
import type {ShopSession} from '../../session/shopSession';
import {shiftMonth} from '../../reports/months';

/** Omits this device, which syncs as part of the export. */
export async function fetchOtherDevices({
  apiClient,
  deviceNumber,
}: ShopSession): Promise<RegisteredDevice[]> {
  const {devices} = await apiClient.sendRequest<{devices: RegisteredDevice[]}>('GET', '/devices');
  return devices.filter(device => device.deviceNumber !== deviceNumber);
}

/** Returns the devices that have not synced since `month` ended. Until it ends, that is all of them. */
export function findUnsyncedDevices(
  devices: RegisteredDevice[],
  month: string,
): RegisteredDevice[] {
  const monthEnd = getDhakaDayStart(getMonthRange(shiftMonth(month, 1)).firstDate);
  return devices.filter(
    ({lastSyncedAt}) => lastSyncedAt === null || new Date(lastSyncedAt) < monthEnd,
  );
}
