import type {DeviceChanges, DeviceWithStaff} from '@torit/domain';
import type {ShopSession} from '../session/shopSession';

export interface DeviceUpdate {
  deviceNumber: number;
  changes: DeviceChanges;
}

export async function fetchDevices({apiClient}: ShopSession): Promise<DeviceWithStaff[]> {
  return (await apiClient.sendRequest<{devices: DeviceWithStaff[]}>('GET', '/devices')).devices;
}

/** For the session's own device, the next request ends the session. */
export async function updateDevice(
  session: ShopSession,
  {deviceNumber, changes}: DeviceUpdate,
): Promise<void> {
  const {apiClient, syncEngine} = session;
  if (deviceNumber === session.deviceNumber) {
    // Afterwards its sales would be flagged, and its changes of settings rejected.
    await syncEngine.syncNow();
  }
  await apiClient.sendRequest('PATCH', `/devices/${deviceNumber}`, changes);
  syncEngine.requestSync();
}
