import {getDhakaDayStart, getMonthRange, type DeviceSummary} from '@torit/domain';
import {fetchDevices} from '../../services/device.service';
import type {ShopSession} from '../../session/shopSession';
import {shiftMonth} from '../../reports/months';

/** Omits retired devices, and this device, which syncs as part of the export. */
export async function fetchOtherDevices(session: ShopSession): Promise<DeviceSummary[]> {
  return (await fetchDevices(session)).filter(
    ({deviceNumber, status}) => deviceNumber !== session.deviceNumber && status !== 'retired',
  );
}

/** Returns the devices that have not synced since `month` ended. Until it ends, that is all of them. */
export function findUnsyncedDevices(devices: DeviceSummary[], month: string): DeviceSummary[] {
  const monthEnd = getDhakaDayStart(getMonthRange(shiftMonth(month, 1)).firstDate);
  return devices.filter(
    ({lastSyncedAt}) => lastSyncedAt === null || new Date(lastSyncedAt) < monthEnd,
  );
}
