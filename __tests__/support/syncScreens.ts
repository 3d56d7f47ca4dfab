import {waitFor} from '@testing-library/react-native';
import {createFakeDevice, signInDevice, type SignedInDevice} from '../../dev/devices';
import {isOutboxEmpty} from '../../src/sync/outbox';
import {pressButton, renderApp, runInApp} from './appDriver';

export async function openSyncStatus(device: SignedInDevice) {
  await renderApp(device);
  await pressButton(/^Sync status/);
}

export async function openSyncIssuesOffline(device: SignedInDevice) {
  device.setConnected(false);
  await openSyncStatus(device);
  await pressButton(/Sync issues/);
}

export async function openSaleOffline(device: SignedInDevice, name = /BR1-2026-27/) {
  device.setConnected(false);
  await renderApp(device);
  await pressButton('History');
  await pressButton(name);
}

/** Reconnects the rendered `device`, and returns a new device that has downloaded what it pushed. */
export async function syncToNewDevice(device: SignedInDevice) {
  await runInApp(() => device.setConnected(true));
  await waitFor(async () => expect(await isOutboxEmpty(device.session.database.orm)).toBe(true));
  let newDevice!: SignedInDevice;
  await runInApp(async () => {
    newDevice = await signInDevice(createFakeDevice(device.server));
  });
  return newDevice;
}
