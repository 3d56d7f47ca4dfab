import {screen} from '@testing-library/react-native';
import type {SignedInDevice} from '../../dev/devices';
import {fillField, openTab, pressButton, renderApp, submitField} from './appDriver';
import {switchToSecondDevice} from './serviceDriver';

export const INVENTORY_SEARCH_LABEL = 'Name, barcode or IMEI';

export async function openInventoryTab(device: SignedInDevice) {
  await renderApp(device);
  await openTab('Inventory');
}

export async function openInventoryOffline(device: SignedInDevice) {
  device.setConnected(false);
  await openInventoryTab(device);
}

/** Syncs the rendered app, then opens the inventory on a new device of a stock clerk. */
export async function openInventoryOnSecondDevice(device: SignedInDevice) {
  await openInventoryTab(await switchToSecondDevice(device, ['stock_clerk']));
}

export async function openReceiveStock(productName: string) {
  await pressButton('Receive stock');
  await pressButton(productName);
}

export async function enterSerial(serial: string, label = 'Serial or IMEI') {
  await fillField(label, serial);
  await submitField(label);
}

export async function saveDelivery() {
  await pressButton(/^Save/);
  await screen.findByText(/ added to stock$/);
}

export async function saveProduct() {
  await pressButton('Save');
  await screen.findByText('Product saved');
}

export async function openUnit(serial: string) {
  await enterSerial(serial, INVENTORY_SEARCH_LABEL);
  await screen.findByRole('heading', {name: 'Timeline'});
}
