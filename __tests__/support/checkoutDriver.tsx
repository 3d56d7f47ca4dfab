import {fireEvent, screen} from '@testing-library/react-native';
import {stockBulkProduct, type SignedInDevice} from '../../dev/devices';
import {buildBulkLine} from '../../dev/fixtures';
import type {Cart} from '../../src/cart/cart';
import {saveActiveCart} from '../../src/services/cart.service';
import {openTab, pressButton, renderApp, runInApp, selectOption} from './appDriver';
import {buildCart} from './carts';
import {setUpShop} from './fakeShop';
import {findPreviewText} from './receiptDriver';

type CartOptions = Partial<Cart> & {priceMinor?: number; qty?: number};

/** Returns a shop with 10 Type-C cables in stock, of which the stored cart holds `qty`. */
export async function setUpShopWithCart({
  priceMinor = 850_00,
  qty = 1,
  ...overrides
}: CartOptions = {}) {
  const {device} = await setUpShop();
  const product = await stockBulkProduct(device, 10, {priceMinor});
  if (overrides.customer) {
    await device.commitOperation('customer.create', overrides.customer);
  }
  await saveActiveCart(device.session, buildCart([buildBulkLine(product, {qty})], overrides));
  return {device, product};
}

export async function openCart() {
  await openTab('Sell');
  await pressButton(/^Cart, /);
}

export async function openCheckout() {
  await openTab('Sell');
  await pressButton('Pay');
}

export async function renderCart(device: SignedInDevice) {
  await renderApp(device);
  await openCart();
}

export async function renderCheckout(device: SignedInDevice) {
  await renderApp(device);
  await openCheckout();
}

export async function pressDigitKeys(digitString: string) {
  for (const digit of digitString) {
    await pressButton(digit);
  }
}

export async function openSplitSheet(method = 'bKash') {
  await selectOption(method);
  await pressButton('Split');
}

export async function selectSheetMethod(method: string) {
  // Checkout, behind the sheet, has an option of the same name.
  const [, sheetOption] = screen.getAllByRole('radio', {name: method});
  await runInApp(() => fireEvent.press(sheetOption));
}

/** Checkout, behind the sheet, can have a field of the same label. */
export function getSheetField(label: string) {
  return screen.getAllByLabelText(label).at(-1);
}

/** Fills and submits the open partial payment sheet. */
export async function submitPartialPayment(method: string, valuesByLabel: Record<string, string>) {
  await selectSheetMethod(method);
  for (const [label, text] of Object.entries(valuesByLabel)) {
    await runInApp(() => fireEvent.changeText(getSheetField(label), text));
  }
  await pressButton('Add payment');
}

export async function completeSale() {
  await pressButton('Confirm sale');
  await findPreviewText(/BR1-/);
}
