import {fireEvent, screen} from '@testing-library/react-native';
import type {SignedInDevice} from '../../dev/devices';
import {createEmptyCart, type CartLine} from '../../src/cart/cart';
import {loadActiveCart, saveActiveCart} from '../../src/services/cart.service';
import {fillField, openTab, renderApp, runInApp} from './appDriver';

export const SEARCH_LABEL = 'Name, IMEI or “3 cable”';

/** Launches the app with `lines` in the cart and opens the Sell tab. */
export async function openSell(device: SignedInDevice, lines: CartLine[] = []) {
  await saveActiveCart(device.session, {...createEmptyCart(), lines});
  await renderApp(device);
  await openTab('Sell');
}

export async function loadCartLines(device: SignedInDevice) {
  return (await loadActiveCart(device.session)).lines;
}

export function findTile(productName: string) {
  return screen.findByRole('button', {name: new RegExp(`^${productName}, `)});
}

export async function pressTile(productName: string, gesture: 'press' | 'longPress' = 'press') {
  const tile = await findTile(productName);
  await runInApp(() => fireEvent(tile, gesture));
}

export function typeSearch(text: string) {
  return fillField(SEARCH_LABEL, text);
}

/** Sends Enter with `text` before it has been rendered, as a fast keyboard scanner does. */
export async function submitSearch(text: string) {
  const field = await screen.findByLabelText(SEARCH_LABEL);
  await runInApp(() => fireEvent(field, 'submitEditing', {nativeEvent: {text}}));
}

/** Opens the scanner of the open sheet, or else of the screen, and presents each of `codes`. */
export async function scanWithCamera(device: SignedInDevice, ...codes: string[]) {
  const scanButtons = await screen.findAllByRole('button', {name: 'Scan'});
  await runInApp(() => fireEvent.press(scanButtons[scanButtons.length - 1]));
  await screen.findByRole('button', {name: 'Turn torch on'});
  await runInApp(() => codes.forEach(device.camera.scanCode));
}
