import {screen} from '@testing-library/react-native';
import {fillField, pressButton} from '../../../__tests__/support/appDriver';
import {
  enterSerial,
  openInventoryOffline,
  openInventoryTab,
} from '../../../__tests__/support/inventoryDriver';
import {loadCartLines, openSell, submitSearch} from '../../../__tests__/support/sellDriver';
import {getUnit, setUpStockedShop} from '../../../__tests__/support/stockedShop';
import {addDevice, sellUnit} from '../../../dev/devices';
import {buildBranch} from '../../../dev/fixtures';

const SEARCH_LABEL = 'IMEI or product name';
const UTTARA = buildBranch({name: 'Uttara', code: 'BR2'});

let shop;

beforeEach(async () => {
  shop = await setUpStockedShop();
  await shop.device.commitOperation('branch.create', UTTARA);
});

async function openTransferForm() {
  await openInventoryOffline(shop.device);
  await pressButton('Stock moves');
  await pressButton('Move stock');
}

async function addCables(pieceCount) {
  await fillField(SEARCH_LABEL, 'cable');
  await pressButton(/^Type-C cable/);
  await fillField('Pieces to move', pieceCount);
}

test('lists a unit and a quantity that were transferred offline in one step', async () => {
  await openTransferForm();
  await addCables('30');
  await enterSerial('A1', SEARCH_LABEL);

  await pressButton('Move now');

  await screen.findByText('Sent to Uttara');
  expect(await shop.device.listRows('stockTransfers')).toMatchObject([
    {items: [{serial: 'A1'}, {nameEn: 'Type-C cable', pieceCount: 30}]},
  ]);
});

test('lists a transfer in the target branch', async () => {
  await shop.device.commitOperation('stock.transfer', {
    sourceBranchId: shop.device.session.branchId,
    targetBranchId: UTTARA.id,
    units: [],
    quantities: [{productId: shop.cable.id, pieceCount: 30}],
  });
  await openInventoryTab(await addDevice(shop.device, {branchId: UTTARA.id}));

  await pressButton('Stock moves');

  expect(await screen.findByText('Came from Mirpur')).toBeVisible();
});

test('refuses more pieces than the branch has', async () => {
  await openTransferForm();
  await addCables('201');

  await pressButton('Move now');

  expect(await screen.findByText('Enter a number from 1 to 200')).toBeVisible();
});

test.each([
  ['A1', 'A1 is already in the list'],
  ['A2', /^A2 was sold/],
  ['356938035643809', 'No product or serial has the code 356938035643809'],
])('says why %s cannot be added', async (code, expectedMessage) => {
  await sellUnit(shop.device, shop.phone, 'A2');
  await openTransferForm();
  await enterSerial('A1', SEARCH_LABEL);

  await enterSerial(code, SEARCH_LABEL);

  expect(await screen.findByText(expectedMessage)).toBeVisible();
});

describe("scanning another branch's unit at the counter", () => {
  async function scanInUttara(roles) {
    const device = await addDevice(shop.device, {roles, branchId: UTTARA.id});
    await openSell(device);
    await submitSearch('A1');
    await screen.findByText('A1 is in the Mirpur branch');
    return device;
  }

  test('lets a stock clerk transfer it into the cart', async () => {
    const device = await scanInUttara(['cashier', 'stock_clerk']);

    await pressButton('Move here and sell');

    await screen.findByRole('button', {name: 'Undo'});
    expect([await getUnit(device, 'A1'), await loadCartLines(device)]).toMatchObject([
      {branchId: UTTARA.id},
      [{serial: 'A1'}],
    ]);
  });

  test('offers a cashier no transfer', async () => {
    await scanInUttara(['cashier']);

    expect(screen.queryByRole('button', {name: 'Move here and sell'})).toBeNull();
  });
});
