import {fireEvent, screen} from '@testing-library/react-native';
import {
  fillField,
  pressButton,
  pressElement,
  runInApp,
  selectOption,
} from '../../../__tests__/support/appDriver';
import {setUpShop} from '../../../__tests__/support/fakeShop';
import {scanWithoutClearing, sendKeys} from '../../../__tests__/support/keyboardScanner';
import {
  loadCartLines,
  openSell,
  pressTile,
  scanWithCamera,
  submitSearch,
  typeSearch,
} from '../../../__tests__/support/sellDriver';
import {stockBulkProduct, stockSerializedProduct, type SignedInDevice} from '../../../dev/devices';
import {buildTradeInPayload} from '../../../dev/fixtures';
import {createBulkCartLine} from '../../cart/cartLines';

const IMEI_PATTERN = /^\d{15}/;

let device: SignedInDevice;

beforeEach(async () => {
  ({device} = await setUpShop());
});

describe('23 pieces in packs of 10', () => {
  let pins;

  beforeEach(async () => {
    pins = await stockBulkProduct(device, 23, {
      nameEn: 'Pins',
      sellUnit: 'pack',
      packSize: 10,
      priceMinor: 40_00,
    });
  });

  test('caps a quantity above the stock with a notice', async () => {
    await openSell(device);
    await typeSearch('৫ ');

    await pressTile('Pins');

    expect(await screen.findByText('Only 2 packs available')).toBeVisible();
    expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('2');
  });

  test('adds at most 3 pieces to 2 packs', async () => {
    await openSell(device, [createBulkCartLine(pins, 'pack', 2)]);
    await pressTile('Pins');

    await selectOption('Piece · ৳4');
    await fillField('Quantity', '9');
    await pressButton('Add · ৳12.00');

    expect(await loadCartLines(device)).toMatchObject([{qty: 2}, {sellUnit: 'piece', qty: 3}]);
  });

  test('opens on Piece when only loose pieces are left', async () => {
    await openSell(device, [createBulkCartLine(pins, 'pack', 2)]);

    await pressTile('Pins');

    expect(await screen.findByRole('radio', {name: 'Piece · ৳4'})).toBeChecked();
  });

  test('adds pieces beside packs after a long-press', async () => {
    await openSell(device, [createBulkCartLine(pins, 'pack', 1)]);
    await pressTile('Pins', 'longPress');

    await selectOption('Piece · ৳4');
    await fillField('Quantity', '2');
    await pressButton('Add · ৳8.00');

    expect(await loadCartLines(device)).toMatchObject([
      {sellUnit: 'pack', qty: 1},
      {sellUnit: 'piece', qty: 2},
    ]);
  });

  test('merges an edited line into an equal one', async () => {
    const lines = [createBulkCartLine(pins, 'piece', 1), createBulkCartLine(pins, 'pack', 1)];
    await openSell(device, lines);
    await pressTile('Pins');

    await pressButton('Edit');
    await selectOption('Piece · ৳4');
    await pressButton('Update · ৳8.00');

    expect(await loadCartLines(device)).toMatchObject([{sellUnit: 'piece', qty: 3}]);
  });

  test('adds a prefixed quantity to the line in the cart', async () => {
    await openSell(device, [createBulkCartLine(pins, 'piece', 2)]);
    await typeSearch('3 pin');

    await pressTile('Pins');
    await pressButton('Add · ৳12.00');

    expect(await loadCartLines(device)).toMatchObject([{qty: 5}]);
  });

  describe('in an open sheet', () => {
    beforeEach(async () => {
      await openSell(device);
      await typeSearch('2 pin');
      await pressTile('Pins');
    });

    test('keeps the list price beside an edited price', async () => {
      await fillField('Price each', '৩৫.৫০');
      await pressButton('Add · ৳71.00');

      expect(await loadCartLines(device)).toMatchObject([
        {listPriceMinor: 40_00, unitPriceMinor: 35_50},
      ]);
    });

    test('does not carry an edited price to the other unit', async () => {
      await fillField('Price each', '35');

      await selectOption('Piece · ৳4');

      expect(screen.getByLabelText('Price each')).toHaveDisplayValue('৳4.00');
    });

    test.each([
      ['14500', '৳14,500.00'],
      ['12,50', '12,50'],
    ])('shows the price %s as %s once the field is blurred', async (priceText, expectedText) => {
      await fillField('Price each', priceText);

      await runInApp(() => fireEvent(screen.getByLabelText('Price each'), 'blur'));

      expect(screen.getByLabelText('Price each')).toHaveDisplayValue(expectedText);
    });

    test.each([
      ['12,50', 'Enter an amount in taka, such as 1250.50', 'Enter a price'],
      ['999999999', 'A sale can be at most ৳99,99,99,999.99', /^Add · /],
    ])('refuses the price %s', async (priceText, message, name) => {
      await fillField('Price each', priceText);

      expect(screen.getByText(message)).toBeVisible();
      expect(screen.getByRole('button', {name})).toBeDisabled();
    });

    test.each([
      ['Quantity', '2'],
      ['Price each', '৳40.00'],
    ])('keeps %s at %s when a scanner types into it', async (label, expectedText) => {
      await sendKeys(label, '8806095467306', 20);

      expect(screen.getByLabelText(label)).toHaveDisplayValue(expectedText);
    });

    test.each(['Quantity', 'Price each'])('ignores a whole barcode inserted in %s', async label => {
      await fillField(label, '8806095467306');

      expect(screen.getByRole('button', {name: 'Add · ৳80.00'})).toBeEnabled();
    });

    test('accepts a price that is typed quickly', async () => {
      await sendKeys('Price each', '12000', 120);

      expect(screen.getByLabelText('Price each')).toHaveDisplayValue('12000');
    });

    test('adds once on a double tap', async () => {
      const addButton = await screen.findByRole('button', {name: 'Add · ৳80.00'});

      await runInApp(() => [addButton, addButton].forEach(button => fireEvent.press(button)));

      expect(await loadCartLines(device)).toMatchObject([{qty: 2}]);
    });
  });
});

describe('a phone with two units', () => {
  const FIRST_IMEI = '490154203237518';
  const SECOND_IMEI = '356938035643809';
  let phone;

  beforeEach(async () => {
    phone = await stockSerializedProduct(device, [FIRST_IMEI, SECOND_IMEI]);
  });

  test('needs a serial to be chosen', async () => {
    await openSell(device);

    await pressTile('Galaxy A55');
    await screen.findByRole('checkbox', {name: FIRST_IMEI});

    expect(screen.getByRole('button', {name: 'Choose a serial'})).toBeDisabled();
  });

  test('adds one line per chosen serial', async () => {
    await openSell(device);
    await pressTile('Galaxy A55');

    await pressElement('checkbox', FIRST_IMEI);
    await pressElement('checkbox', SECOND_IMEI);
    await pressButton('Add · 2 pcs · ৳87,000.00');

    expect(await loadCartLines(device)).toMatchObject([
      {serial: SECOND_IMEI, qty: 1},
      {serial: FIRST_IMEI, qty: 1},
    ]);
  });

  test('preselects the only unit that is not in the cart', async () => {
    await openSell(device);
    await submitSearch(FIRST_IMEI);

    await pressTile('Galaxy A55');

    expect(await screen.findByRole('checkbox', {name: SECOND_IMEI})).toBeChecked();
    expect(screen.getAllByRole('checkbox', {name: IMEI_PATTERN})).toHaveLength(1);
  });

  test('preselects the unit of a searched serial suffix', async () => {
    await openSell(device);
    await typeSearch('37518');
    await screen.findByText(FIRST_IMEI);

    await pressTile('Galaxy A55');

    expect(await screen.findByRole('checkbox', {checked: true})).toHaveAccessibleName(FIRST_IMEI);
  });

  test('filters the serials', async () => {
    await openSell(device);
    await pressTile('Galaxy A55');

    await fillField('Last digits of the IMEI', '৮০৯');

    expect(await screen.findByRole('checkbox', {name: IMEI_PATTERN})).toHaveAccessibleName(
      SECOND_IMEI,
    );
  });

  test('selects a serial with the camera', async () => {
    await openSell(device);
    await pressTile('Galaxy A55');
    await screen.findAllByRole('checkbox', {name: IMEI_PATTERN});

    await scanWithCamera(device, SECOND_IMEI);

    expect(screen.getByRole('checkbox', {checked: true})).toHaveAccessibleName(SECOND_IMEI);
  });

  test('sells a used unit with its own price and warranty', async () => {
    const {branchId} = device.session;
    const payload = buildTradeInPayload({branchId, productId: phone.id, serial: 'USED1'});
    await device.commitOperation('tradeIn.create', payload);
    await openSell(device);
    await pressTile('Galaxy A55');

    await pressElement('checkbox', 'USED1, Used · ৳22,000');
    await pressButton('Add · ৳22,000.00');

    expect(await loadCartLines(device)).toMatchObject([
      {isUsed: true, listPriceMinor: 22_000_00, warrantyMonths: 1},
    ]);
  });

  test('moves a scanned unit to the top of the list', async () => {
    await openSell(device);
    await pressTile('Galaxy A55');
    await screen.findAllByRole('checkbox', {name: IMEI_PATTERN});

    await scanWithCamera(device, FIRST_IMEI);

    expect(screen.getAllByRole('checkbox', {name: IMEI_PATTERN})[0]).toHaveAccessibleName(
      FIRST_IMEI,
    );
  });

  test('names a selected unit that the filter hides', async () => {
    await openSell(device);
    await pressTile('Galaxy A55');
    await pressElement('checkbox', FIRST_IMEI);

    await fillField('Last digits of the IMEI', '809');

    expect(screen.getByText('Chosen: …37518')).toBeVisible();
  });

  test('selects two units from scans that concatenate', async () => {
    await openSell(device);
    await pressTile('Galaxy A55');
    await screen.findAllByRole('checkbox', {name: IMEI_PATTERN});

    await scanWithoutClearing('Last digits of the IMEI', [FIRST_IMEI, SECOND_IMEI]);

    expect(screen.getAllByRole('checkbox', {checked: true})).toHaveLength(2);
  });

  describe('and a used one, with a typed price', () => {
    beforeEach(async () => {
      const {branchId} = device.session;
      const payload = buildTradeInPayload({branchId, productId: phone.id, serial: 'USED1'});
      await device.commitOperation('tradeIn.create', payload);
      await openSell(device);
      await pressTile('Galaxy A55');
      await fillField('Price each', '21000');
    });

    test.each([
      ['keeps it for the used unit', [/^USED1/], 'Add · ৳21,000.00'],
      ['keeps it beside the used price', [FIRST_IMEI, /^USED1/], 'Add · 2 pcs · ৳43,000.00'],
      ['discards it with its unit', [/^USED1/, FIRST_IMEI, /^USED1/], 'Add · ৳43,500.00'],
    ])('%s', async (_description, pressedUnits, expectedLabel) => {
      for (const name of pressedUnits) {
        await pressElement('checkbox', name);
      }

      expect(screen.getByRole('button', {name: expectedLabel})).toBeEnabled();
    });
  });

  test('replaces the serial of a line through Edit', async () => {
    await openSell(device);
    await submitSearch(FIRST_IMEI);

    await pressButton('Edit');
    await selectOption(SECOND_IMEI);
    await pressButton('Update · ৳43,500.00');

    expect(await loadCartLines(device)).toMatchObject([{serial: SECOND_IMEI}]);
  });
});
