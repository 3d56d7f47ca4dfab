import {fireEvent, screen} from '@testing-library/react-native';
import {
  fillField,
  pressButton,
  pressElement,
  runInApp,
  selectOption,
} from '../../../__tests__/support/appDriver';
import {setUpShop} from '../../../__tests__/support/fakeShop';
import {
  enterSerial,
  openInventoryOffline,
  openInventoryOnSecondDevice,
  openReceiveStock,
  openUnit,
  saveDelivery,
} from '../../../__tests__/support/inventoryDriver';
import {stockBulkProduct, stockSerializedProduct} from '../../../dev/devices';

const INVALID_IMEI = '352099001761482';
const UPC_A = '194253401179';

async function openSerialForm(storedSerials: string[] = [], barcode = 'SM-A556E') {
  const {device} = await setUpShop();
  await stockSerializedProduct(device, storedSerials, {barcode});
  await openInventoryOffline(device);
  await openReceiveStock('Galaxy A55');
  return device;
}

/** Submits every code before the first has been looked up, as a keyboard scanner can. */
async function submitCodesAtOnce(codes: string[]) {
  const field = await screen.findByLabelText('Serial or IMEI');
  await runInApp(() =>
    codes.forEach(text => fireEvent(field, 'submitEditing', {nativeEvent: {text}})),
  );
}

describe('serialized stock', () => {
  test('received offline appears on a second device', async () => {
    const device = await openSerialForm();
    await pressElement('switch', 'Two IMEIs per unit');
    await enterSerial('490154203237518');
    await enterSerial('356938035643809', 'IMEI 2');
    await fillField('Supplier', 'Excel Telecom');
    await fillField('Cost per unit', '39,500');
    await saveDelivery();

    await openInventoryOnSecondDevice(device);
    await openUnit('490154203237518');

    expect(screen.getByLabelText('IMEI 2: 356938035643809')).toBeVisible();
    expect(screen.getByLabelText('Supplier: Excel Telecom')).toBeVisible();
    expect(screen.getByLabelText('Cost: ৳39,500.00')).toBeVisible();
  });

  test.each([
    [' sn-a1 ', /^Serial already exists/],
    ['SM-A556E', /^This is the product’s barcode/],
    ['X'.repeat(41), /^Use at most 40 characters/],
  ])('refuses the serial "%s"', async (serial, expectedMessage) => {
    await openSerialForm(['SN-A1']);

    await enterSerial(serial);

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
    expect(screen.queryByRole('button', {name: /^Remove /})).toBeNull();
  });

  test('saves a serial that is typed but not added', async () => {
    await openSerialForm();
    await enterSerial('A1');
    await fillField('Serial or IMEI', 'A2');

    await saveDelivery();

    expect(await screen.findByText('2 in stock')).toBeVisible();
  });

  test('saves nothing when the typed serial is refused', async () => {
    const device = await openSerialForm();
    await enterSerial('A1');
    await fillField('Serial or IMEI', 'A1');

    await pressButton(/^Save/);

    expect(await screen.findByText(/^Serial already exists/)).toBeVisible();
    expect(await device.listRows('stockUnits')).toEqual([]);
  });

  test('requires a serial', async () => {
    await openSerialForm();

    await pressButton('Save');

    expect(await screen.findByText('Add at least one serial')).toBeVisible();
  });

  test('does not save a removed serial', async () => {
    const device = await openSerialForm();
    await enterSerial('A1');
    await enterSerial('A2');

    await pressButton('Remove A1');
    await saveDelivery();

    expect(await device.listRows('stockUnits')).toMatchObject([{serial: 'A2'}]);
  });

  test('checks codes that arrive before the previous lookup ends', async () => {
    await openSerialForm();

    await submitCodesAtOnce(['A1', 'A2', 'A1']);

    expect(await screen.findByText(/^Serial already exists/)).toBeVisible();
    expect(screen.getByRole('button', {name: 'Save · 2 units'})).toBeVisible();
  });

  test('keeps the camera open between scans', async () => {
    const device = await openSerialForm();
    await screen.findByLabelText('Serial or IMEI');
    await pressButton('Scan');

    await runInApp(() => device.camera.scanCode('A1'));
    await runInApp(() => device.camera.scanCode('A2'));

    expect(await screen.findByRole('button', {name: 'Done · 2 units'})).toBeVisible();
  });

  test.each([
    [INVALID_IMEI, /^A digit may be wrong/],
    [UPC_A, /looks like the product’s barcode/],
  ])('says why %s needs confirmation', async (serial, expectedMessage) => {
    await openSerialForm();

    await enterSerial(serial);

    expect(await screen.findByText(expectedMessage)).toBeVisible();
  });

  test.each([INVALID_IMEI, UPC_A, '4006381333931'])('saves %s after confirmation', async serial => {
    const device = await openSerialForm();
    await enterSerial(serial);

    await pressButton('It is correct');
    await saveDelivery();

    expect(await device.listRows('stockUnits')).toMatchObject([{serial}]);
  });

  test('keeps an unconfirmed serial when another code follows it at once', async () => {
    await openSerialForm();
    await submitCodesAtOnce([INVALID_IMEI, UPC_A]);

    await pressButton('It is correct');

    expect(screen.getByRole('button', {name: `Remove ${INVALID_IMEI}`})).toBeVisible();
  });

  test.each([UPC_A, `0${UPC_A}`])(
    'refuses the UPC-A of a product with barcode %s',
    async barcode => {
      await openSerialForm([], barcode);

      await enterSerial(UPC_A);

      expect(await screen.findByRole('alert')).toHaveTextContent(/^This is the product’s barcode/);
    },
  );

  test('returns an IMEI with a wrong checksum to the field for correction', async () => {
    await openSerialForm();
    await enterSerial(INVALID_IMEI);

    await pressButton('Edit the number');

    expect(screen.getByLabelText('Serial or IMEI')).toHaveDisplayValue(INVALID_IMEI);
  });

  test('asks before leaving with unsaved serials', async () => {
    await openSerialForm();
    await enterSerial('A1');

    await pressButton('Back');

    expect(await screen.findByText('Discard what you entered?')).toBeVisible();
  });
});

describe('bulk stock', () => {
  test('received offline in packs appears on a second device in pieces', async () => {
    const {device} = await setUpShop();
    await stockBulkProduct(device, 0, {packSize: 5});
    await openInventoryOffline(device);
    await openReceiveStock('Type-C cable');
    await selectOption('Pack of 5');
    await fillField('Quantity', '4');
    await saveDelivery();

    await openInventoryOnSecondDevice(device);
    await pressButton('Type-C cable');

    expect(await screen.findByLabelText('Mirpur: 20 pcs')).toBeVisible();
    expect(await screen.findByText('৳600.00')).toBeVisible();
  });
});
