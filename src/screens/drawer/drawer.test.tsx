import {screen} from '@testing-library/react-native';
import {
  fillField,
  pressButton,
  pressElement,
  renderApp,
} from '../../../__tests__/support/appDriver';
import {setUpShop} from '../../../__tests__/support/fakeShop';
import {sellAtPrice} from '../../../__tests__/support/reportShop';
import {addDevice} from '../../../dev/devices';
import {closeDay} from '../../services/drawer.service';

const CLOSE_REQUEST = {
  openingMinor: 5_000_00,
  countedMinor: 50_970_00,
  retainedMinor: 6_700_00,
  note: null,
  isRecount: false,
};

let owner;
let cashier;

async function openDrawer() {
  cashier.setConnected(false);
  await renderApp(cashier);
  await pressButton(/^Cash drawer/);
}

async function fillFirstClose(retainedText: string) {
  await openDrawer();
  await pressButton('Close day');
  await fillField('Opening cash', '5000');
  await fillField('Counted cash', '50970');
  await fillField('Left in the drawer', retainedText);
}

beforeEach(async () => {
  ({device: owner} = await setUpShop());
  await sellAtPrice(owner, 46_000_00);
  cashier = await addDevice(owner, {roles: ['cashier']});
});

test('Cash out lowers the cash and is listed with its note', async () => {
  await openDrawer();
  await pressButton('Cash out');
  await fillField('Amount', '120');
  await fillField('Note', 'Tea');

  await pressButton('Save');

  expect(await screen.findByLabelText('Net cash: ৳45,880.00')).toBeOnTheScreen();
  expect(screen.getByText('Tea')).toBeOnTheScreen();
});

test('a cashier closes the first day offline and gets its slip', async () => {
  await fillFirstClose('6700');
  await screen.findByText('৳30.00 short');

  await pressButton('Save the close');

  expect(await screen.findByRole('heading', {name: 'Day Close'})).toBeOnTheScreen();
  expect(await cashier.listRows('dayCloses')).toMatchObject([CLOSE_REQUEST]);
});

test("labels the slip with the close's formatted date", async () => {
  await fillFirstClose('6700');

  await pressButton('Save the close');

  await screen.findByRole('heading', {name: 'Day Close'});
  expect(await screen.findByText('7 Jan 2027')).toBeOnTheScreen();
});

test('refuses to leave more than was counted', async () => {
  await fillFirstClose('67000');

  await pressButton('Save the close');

  expect(await screen.findByText('This is more than you counted')).toBeOnTheScreen();
});

test('a second close of the day can correct the first', async () => {
  await closeDay(cashier.session, CLOSE_REQUEST);
  await openDrawer();
  await pressButton('Close day');
  await screen.findByLabelText('Should hold: ৳6,700.00');

  await pressElement('switch', /^Correct the close/);
  await fillField('Opening cash', '4970');

  expect(await screen.findByLabelText('Should hold: ৳50,970.00')).toBeOnTheScreen();
});

test('Reports lists a close with its difference', async () => {
  await closeDay(owner.session, CLOSE_REQUEST);
  await renderApp(owner);
  await pressButton('Reports');

  await pressButton('Day closes');

  expect(await screen.findByText('৳30.00 short')).toBeOnTheScreen();
});
