import {screen} from '@testing-library/react-native';
import {pressButton, pressElement} from '../../../__tests__/support/appDriver';
import {setUpShop} from '../../../__tests__/support/fakeShop';
import {
  enterSerial,
  openInventoryOffline,
  openReceiveStock,
  saveDelivery,
} from '../../../__tests__/support/inventoryDriver';
import {scanWithoutClearing} from '../../../__tests__/support/keyboardScanner';
import {stockSerializedProduct, type SignedInDevice} from '../../../dev/devices';

let device: SignedInDevice;

beforeEach(async () => {
  ({device} = await setUpShop());
  await stockSerializedProduct(device, ['STORED']);
  await openInventoryOffline(device);
  await openReceiveStock('Galaxy A55');
});

/** Saves the delivery and returns the serials of each new unit, joined by a plus sign. */
async function saveAndListUnits() {
  await saveDelivery();
  return (await device.listRows('stockUnits'))
    .filter(unit => unit.serial !== 'STORED')
    .map(unit => [unit.serial, unit.secondarySerial].filter(Boolean).join('+'))
    .sort();
}

test('separates scans that concatenate', async () => {
  await scanWithoutClearing('Serial or IMEI', ['A1', 'A2', 'A3']);

  expect(await saveAndListUnits()).toEqual(['A1', 'A2', 'A3']);
});

describe('a pasted list', () => {
  test('adds a unit for each IMEI', async () => {
    await enterSerial('490154203237518 356938035643809');

    expect(await saveAndListUnits()).toEqual(['356938035643809', '490154203237518']);
  });

  test('names the refused serials and adds the others', async () => {
    await enterSerial('A1\nSTORED\nA2\nA1');

    expect(await screen.findByText('Serial already exists STORED A1')).toBeVisible();
    expect(screen.getByRole('button', {name: 'Save · 2 units'})).toBeVisible();
  });

  test('continues after a confirmation', async () => {
    await enterSerial('352099001761482\nA1');

    await pressButton('It is correct');

    expect(await saveAndListUnits()).toEqual(['352099001761482', 'A1']);
  });
});

describe('with two IMEIs per unit', () => {
  beforeEach(() => pressElement('switch', 'Two IMEIs per unit'));

  test('scanning stops at a refusal', async () => {
    for (const serial of ['STORED', 'A2', 'B1', 'B2']) {
      await enterSerial(serial);
    }

    expect(await screen.findByText(/^Scanning has stopped/)).toBeVisible();
    expect(screen.queryByRole('button', {name: /^Remove /})).toBeNull();
  });

  test.each(['STORED,A2,B1,B2', 'A1,STORED,B1,B2'])(
    'skipping the refused box of %s keeps the next pair together',
    async text => {
      await enterSerial(text);

      await pressButton('Skip box');

      expect(await saveAndListUnits()).toEqual(['B1+B2']);
    },
  );

  test('Edit returns the refused serial and those after it to the field', async () => {
    await enterSerial('STORED,A2,B1');

    await pressButton('Edit');

    expect(screen.getByLabelText('Serial or IMEI')).toHaveDisplayValue('STORED, A2, B1');
  });
});
