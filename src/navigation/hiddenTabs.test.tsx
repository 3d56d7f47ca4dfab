import {screen} from '@testing-library/react-native';
import {openTab, pressButton, renderApp} from '../../__tests__/support/appDriver';
import {setUpShop} from '../../__tests__/support/fakeShop';
import {pressTile} from '../../__tests__/support/sellDriver';
import {stockBulkProduct} from '../../dev/devices';

let device;

beforeEach(async () => {
  ({device} = await setUpShop());
  await stockBulkProduct(device, 10);
  device.setConnected(false);
  await renderApp(device);
  await screen.findByText('No sales today');
});

async function sellCableOnSellTab() {
  await pressTile('Type-C cable');
  await pressButton(/^Add · /);
  await pressButton('Pay');
  await pressButton('Confirm sale');
  await pressButton('New sale');
  await screen.findByText('9 pcs');
}

test('Home reads no totals while another tab is selected', async () => {
  await openTab('Sell');
  await screen.findByText('10 pcs');
  const statements: string[] = [];
  device.sqlite.setStatementListener(sql => statements.push(sql));

  await sellCableOnSellTab();

  expect(statements.filter(sql => /"payment_date" between/.test(sql))).toEqual([]);
});

test('Home shows a sale that was made while it was hidden', async () => {
  await openTab('Sell');
  await sellCableOnSellTab();

  await openTab('Home');

  expect(await screen.findByLabelText('Cash: ৳50.00')).toBeOnTheScreen();
});

test('Inventory shows stock that changed while it was hidden', async () => {
  await openTab('Inventory');
  await screen.findByText('10 pcs');
  await openTab('Sell');
  await sellCableOnSellTab();

  await openTab('Inventory');

  expect(await screen.findByText('9 pcs')).toBeOnTheScreen();
});
