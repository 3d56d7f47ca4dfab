import {screen} from '@testing-library/react-native';
import {Keyboard, TextInput} from 'react-native';
import {pressButton} from '../../../__tests__/support/appDriver';
import {completeSale} from '../../../__tests__/support/checkoutDriver';
import {setUpShop} from '../../../__tests__/support/fakeShop';
import {
  openSell,
  pressTile,
  SEARCH_LABEL,
  submitSearch,
} from '../../../__tests__/support/sellDriver';
import {stockSerializedProduct} from '../../../dev/devices';

const PHONE_BARCODE = '2001000000012';

// React Native's Jest preset provides this mock.
const focusMock = jest.mocked(TextInput.prototype.focus);

function listFocusedLabels() {
  return focusMock.mock.contexts.map(input => input.props['aria-label']);
}

beforeEach(async () => {
  const {device} = await setUpShop();
  await stockSerializedProduct(device, ['A1', 'A2', 'A3'], {barcode: PHONE_BARCODE});
  await openSell(device);
});

test('focuses the search field again after a sale', async () => {
  await submitSearch('A1');
  await pressButton('Pay');
  await completeSale();
  focusMock.mockClear();

  await pressButton('New sale');

  expect(listFocusedLabels()).toEqual([SEARCH_LABEL]);
});

test.each([
  ['a keyboard scanner', [SEARCH_LABEL], false],
  ['the on-screen keyboard', [], true],
])(
  'after a code from %s, closing a sheet focuses %j',
  async (_source, expectedLabels, isVisible) => {
    const isVisibleSpy = jest.spyOn(Keyboard, 'isVisible').mockReturnValue(isVisible);
    await submitSearch('A1');
    isVisibleSpy.mockRestore();
    await pressTile('Galaxy A55');
    focusMock.mockClear();

    await pressButton('Close');

    expect(listFocusedLabels()).toEqual(expectedLabels);
  },
);

test('focuses the serial filter after the scanned barcode of a phone', async () => {
  await submitSearch(PHONE_BARCODE);

  expect(await screen.findByLabelText('Last digits of the IMEI')).toHaveProp('autoFocus', true);
});
