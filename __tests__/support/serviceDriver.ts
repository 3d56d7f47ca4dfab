import {screen, waitFor} from '@testing-library/react-native';
import type {Role} from '@torit/domain';
import {eq} from 'drizzle-orm';
import {addDevice, sellUnit, stockSerializedProduct, type SignedInDevice} from '../../dev/devices';
import {outbox, photos} from '../../src/database/schema';
import {fillField, openTab, pressButton, renderApp, runInApp} from './appDriver';
import {setUpShop} from './fakeShop';

export const SOLD_IMEI = '490154203237518';
export const IN_STOCK_IMEI = '356938035643809';

/** Returns a shop with one Galaxy A55 in stock, and one sold on 7 January 2027 with a year's warranty. */
export async function setUpShopWithSoldUnit() {
  const shop = await setUpShop();
  const product = await stockSerializedProduct(shop.device, [SOLD_IMEI, IN_STOCK_IMEI]);
  const saleId = await sellUnit(shop.device, product, SOLD_IMEI);
  await shop.device.syncNow();
  return {...shop, product, saleId};
}

export async function openServiceTab(device: SignedInDevice) {
  await renderApp(device);
  await openTab('Service');
}

export async function takePhotos(fieldLabel: string, photoCount: number) {
  await pressButton(`Add photo: ${fieldLabel}`);
  for (let photoIndex = 0; photoIndex < photoCount; photoIndex += 1) {
    await pressButton('Take photo');
  }
}

export async function fillClaimForm(serial = SOLD_IMEI) {
  await pressButton('New claim');
  await fillField('Serial or IMEI', serial);
  await fillField('Fault', 'Does not charge');
}

export async function confirmTransition(buttonLabel: string) {
  await pressButton(buttonLabel);
  await pressButton('Confirm');
  await waitFor(() => expect(screen.queryByRole('button', {name: buttonLabel})).toBeNull());
}

/** Reconnects the rendered app, and waits until it has sent its operations and photos. */
export async function reconnectAndUpload(device: SignedInDevice) {
  const {orm} = device.session.database;
  await runInApp(() => device.setConnected(true));
  await waitFor(async () => {
    expect(await orm.$count(outbox)).toBe(0);
    expect(await orm.$count(photos, eq(photos.isUploaded, false))).toBe(0);
  });
}

/** Lets the rendered app upload everything, closes it, and returns a device of a new staff member. */
export async function switchToSecondDevice(device: SignedInDevice, roles: Role[]) {
  await reconnectAndUpload(device);
  await runInApp(() => screen.unmount());
  return addDevice(device, {roles});
}
