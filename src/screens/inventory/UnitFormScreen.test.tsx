import {screen} from '@testing-library/react-native';
import {fillField, pressButton} from '../../../__tests__/support/appDriver';
import {openInventoryOffline, openUnit} from '../../../__tests__/support/inventoryDriver';
import {getUnit, setUpStockedShop} from '../../../__tests__/support/stockedShop';
import {stockSerializedProduct} from '../../../dev/devices';
import {buildTradeInPayload} from '../../../dev/fixtures';

let device;
let phone;

beforeEach(async () => {
  ({device, phone} = await setUpStockedShop());
});

async function openUnitForm(serial) {
  await openInventoryOffline(device);
  await openUnit(serial);
  await pressButton('Correct');
}

test('shows the replaced product, serial and cost on the timeline', async () => {
  await stockSerializedProduct(device, [], {nameEn: 'Redmi Note 13'});
  await openUnitForm('A1');
  await pressButton(/Tap to choose another product/);
  await pressButton(/^Redmi Note 13/);
  await fillField('Serial or IMEI', 'B1');
  await fillField('Cost', '21000');

  await pressButton('Save');

  expect(await screen.findByText('Was: Galaxy A55 8/256 GB · A1 · Cost ৳40,000.00')).toBeVisible();
});

test("changes a used unit's price and warranty", async () => {
  const {branchId} = device.session;
  await device.commitOperation(
    'tradeIn.create',
    buildTradeInPayload({branchId, productId: phone.id, serial: 'U1'}),
  );
  await openUnitForm('U1');
  await fillField('Price', '20500');
  await fillField('Warranty in months', '3');

  await pressButton('Save');

  await screen.findByText('Corrected');
  expect(await getUnit(device, 'U1')).toMatchObject({
    resalePriceMinor: 20_500_00,
    resaleWarrantyMonths: 3,
  });
});

test("refuses another unit's serial", async () => {
  await openUnitForm('A1');
  await fillField('IMEI 2', 'a2');

  await pressButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(/already/);
});

test('asks about an IMEI with a wrong check digit', async () => {
  await openUnitForm('A1');
  await fillField('Serial or IMEI', '356938035643808');

  await pressButton('Save');

  expect(await screen.findByText(/^A digit may be wrong/)).toBeVisible();
});
