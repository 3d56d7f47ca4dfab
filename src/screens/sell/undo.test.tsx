import {screen} from '@testing-library/react-native';
import {fillField, pressButton, runInApp} from '../../../__tests__/support/appDriver';
import {setUpShop} from '../../../__tests__/support/fakeShop';
import {loadCartLines, openSell, pressTile} from '../../../__tests__/support/sellDriver';
import {stockBulkProduct, type SignedInDevice} from '../../../dev/devices';
import {createBulkCartLine} from '../../cart/cartLines';

let device: SignedInDevice;
let initialLine;

beforeEach(async () => {
  ({device} = await setUpShop());
  const cable = await stockBulkProduct(device, 10);
  initialLine = {...createBulkCartLine(cable, 'piece', 2), unitPriceMinor: 45_00};
  await openSell(device, [initialLine]);
  await pressTile('Type-C cable');
});

afterEach(() => {
  jest.useRealTimers();
});

test('shows the addition in place of the chips', () => {
  expect(screen.getByText('1 pc · Type-C cable')).toBeVisible();
  expect(screen.queryByRole('radio', {name: 'All'})).toBeNull();
});

test('restores exactly the previous cart', async () => {
  await pressButton('Undo');

  expect(await loadCartLines(device)).toEqual([initialLine]);
});

test('edits the whole line', async () => {
  await pressButton('Edit');
  await fillField('Price each', '40');
  await pressButton('Update · ৳120.00');

  expect(await loadCartLines(device)).toEqual([{...initialLine, qty: 3, unitPriceMinor: 40_00}]);
});

test.each([
  [4_999, 1],
  [5_000, 0],
])('%i ms after the latest addition shows %i Undo button', async (elapsedMs, buttonCount) => {
  jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate']});
  await pressTile('Type-C cable');

  await runInApp(() => jest.advanceTimersByTime(elapsedMs));

  expect(screen.queryAllByRole('button', {name: 'Undo'}).length).toBe(buttonCount);
});

test.each([
  ['sold', ['Pay', 'Confirm sale']],
  ['held', [/^Cart, /, 'Hold']],
  ['changed', [/^Cart, /, 'Increase Type-C cable quantity']],
])('removes Undo once the cart is %s', async (_description, buttonNames) => {
  for (const buttonName of buttonNames) {
    await pressButton(buttonName);
  }

  expect(screen.queryByText('Undo', {includeHiddenElements: true})).toBeNull();
});
