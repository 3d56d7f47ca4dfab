import {fireEvent, screen, within} from '@testing-library/react-native';
import {
  fillField,
  openTab,
  pressButton,
  renderApp,
  runInApp,
  selectOption,
} from '../../../__tests__/support/appDriver';
import {setUpShop} from '../../../__tests__/support/fakeShop';

const PRODUCTS_CSV = 'Name,Price,Qty,Category\nWalton 32 LED,"18,500৳",3,TVs\nRemote,,5,TVs';
let device;

beforeEach(async () => {
  ({device} = await setUpShop());
  device.setConnected(false);
  await renderApp(device);
});

async function chooseFile(content) {
  device.setPickedFile('products.csv', new Blob([content]));
  await pressButton('Choose file');
}

test("an empty shop's Home leads to a preview with each skipped row", async () => {
  await pressButton(/^Import products/);

  await chooseFile(PRODUCTS_CSV);

  expect(await screen.findByLabelText('New products: 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Skipped rows: 1')).toBeOnTheScreen();
  expect(screen.getByText('Row 3: Remote')).toBeOnTheScreen();
  expect(screen.getByText('Skipped: there is no price.')).toBeOnTheScreen();
});

test('Confirm saves the products offline, with the chosen defaults and their category', async () => {
  await openTab('Inventory');
  await pressButton('Import');
  await chooseFile(PRODUCTS_CSV);
  await selectOption('7.5%');
  await fillField('Warranty (months)', '24');

  await pressButton('Confirm import');

  expect(await screen.findByRole('radio', {name: 'TVs'})).toBeOnTheScreen();
  expect(await device.listRows('products')).toMatchObject([
    {priceMinor: 18_500_00, vatRatePct: 7.5, warrantyMonths: 24},
  ]);
});

test('asks for a column that is not recognized', async () => {
  await pressButton(/^Import products/);
  await chooseFile(PRODUCTS_CSV.replace('Price', 'Daam'));
  const priceOptions = within(await screen.findByLabelText('Price'));

  await runInApp(() => fireEvent.press(priceOptions.getByRole('radio', {name: 'Daam'})));
  await pressButton('Use these columns');

  expect(await screen.findByLabelText('New products: 1')).toBeOnTheScreen();
});
