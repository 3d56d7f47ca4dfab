import {screen, within} from '@testing-library/react-native';
import {pressButton} from '../../../__tests__/support/appDriver';
import {setUpShop} from '../../../__tests__/support/fakeShop';
import {
  findTile,
  loadCartLines,
  openSell,
  pressTile,
  SEARCH_LABEL,
  typeSearch,
} from '../../../__tests__/support/sellDriver';
import {stockBulkProduct, type SignedInDevice} from '../../../dev/devices';
import {FONT_FAMILIES} from '../../theme';

let device: SignedInDevice;

beforeEach(async () => {
  ({device} = await setUpShop());
  await stockBulkProduct(device, 10);
  await stockBulkProduct(device, 10, {nameEn: '64 GB pendrive'});
  device.setConnected(false);
  await openSell(device);
});

test('says what it corrected and shows the matched word in bold', async () => {
  await typeSearch('pendrve');

  expect(await screen.findByText('Showing results for pendrive')).toBeVisible();
  const row = within(await findTile('64 GB pendrive'));
  expect(row.getByText('pendrive')).toHaveStyle({fontFamily: FONT_FAMILIES.bold});
});

test('keeps a leading specification in the text after Add', async () => {
  await typeSearch('64 gb pendrive');
  await pressTile('64 GB pendrive');

  await pressButton('Add · ৳50.00');

  expect(screen.getByLabelText(SEARCH_LABEL)).toHaveDisplayValue('64 gb pendrive');
});

describe('after adding "3 cable"', () => {
  beforeEach(async () => {
    await typeSearch('3 cable');
    await pressTile('Type-C cable');
    await pressButton('Add · ৳150.00');
  });

  test('selects the text without its quantity', () => {
    expect(screen.getByLabelText(SEARCH_LABEL)).toHaveDisplayValue('cable');
    expect(screen.getByLabelText(SEARCH_LABEL)).toHaveProp('selection', {start: 0, end: 5});
  });

  test('a second tap adds one more', async () => {
    await pressTile('Type-C cable');

    expect(await loadCartLines(device)).toMatchObject([{qty: 4}]);
  });

  test('a newly typed quantity counts', async () => {
    await typeSearch('2 cable');

    await pressTile('Type-C cable');

    expect(await screen.findByLabelText('Quantity')).toHaveDisplayValue('2');
  });

  test('a keystroke does not re-render the cart bar', async () => {
    // A host element receives a new props object whenever its component renders.
    const previousProps = screen.getByRole('button', {name: 'Pay'}).props;

    await typeSearch('p');
    await findTile('64 GB pendrive');

    expect(screen.getByRole('button', {name: 'Pay'}).props === previousProps).toBe(true);
  });

  test.each([
    ['finished', ['Pay', 'Confirm sale', 'New sale']],
    ['held', [/^Cart, /, 'Hold']],
  ])('a %s sale clears the text', async (_description, buttonNames) => {
    for (const buttonName of buttonNames) {
      await pressButton(buttonName);
    }

    expect(await screen.findByLabelText(SEARCH_LABEL)).toHaveDisplayValue('');
  });

  test('a held cart stays visible beside the next Undo', async () => {
    await pressButton(/^Cart, /);
    await pressButton('Hold');

    await pressTile('64 GB pendrive');
    await pressButton('Add · ৳50.00');

    expect(screen.getByRole('button', {name: 'Undo'})).toBeVisible();
    expect(screen.getByRole('button', {name: '1 held'})).toBeVisible();
  });
});
