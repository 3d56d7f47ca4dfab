import {screen, waitFor} from '@testing-library/react-native';
import {pressButton, runInApp, selectOption} from '../../../__tests__/support/appDriver';
import {setUpShop} from '../../../__tests__/support/fakeShop';
import {
  findTile,
  loadCartLines,
  openSell,
  pressTile,
  submitSearch,
  typeSearch,
} from '../../../__tests__/support/sellDriver';
import {
  addDevice,
  sellLines,
  stockBulkProduct,
  stockSerializedProduct,
  type SignedInDevice,
} from '../../../dev/devices';
import {buildBulkLine, buildTradeInPayload} from '../../../dev/fixtures';
import {createBulkCartLine} from '../../cart/cartLines';
import {ProductIndex} from '../../services/productSearch/productIndex';

const PINS = {nameEn: 'Pins', sellUnit: 'pack', packSize: 10, priceMinor: 40_00} as const;

let device: SignedInDevice;

beforeEach(async () => {
  ({device} = await setUpShop());
});

function expectTiles(expectedNames: string[]) {
  return waitFor(() => {
    const tiles = screen.getAllByRole('button', {name: /^(Adapter|Cable|Mouse), /});
    expect(tiles.map(tile => tile.props.accessibilityLabel.split(',')[0])).toEqual(expectedNames);
  });
}

/** Withholds the result of the next search until the returned function is called. */
function deferNextSearch() {
  const {readIndex} = ProductIndex.prototype;
  let resolveSearch;
  jest.spyOn(ProductIndex.prototype, 'readIndex').mockImplementationOnce(async function (task) {
    const result = await readIndex.call(this, task);
    return new Promise(resolve => (resolveSearch = () => resolve(result)));
  });
  return () => resolveSearch();
}

describe('a shop with three products', () => {
  let cable;
  let mouse;

  beforeEach(async () => {
    await stockBulkProduct(device, 9, {nameEn: 'Adapter', category: 'charger'});
    cable = await stockBulkProduct(device, 9, {nameEn: 'Cable'});
    mouse = await stockBulkProduct(device, 9, {nameEn: 'Mouse'});
  });

  test('shows best sellers before the other products', async () => {
    await sellLines(device, [buildBulkLine(mouse)]);

    await openSell(device);

    await expectTiles(['Mouse', 'Adapter', 'Cable']);
  });

  test('keeps the tile order when a sale is pulled while the cart has lines', async () => {
    const otherDevice = await addDevice(device);
    device.setConnected(false);
    await openSell(device, [createBulkCartLine(cable, 'piece', 1)]);
    await findTile('Mouse');
    await sellLines(otherDevice, [buildBulkLine(mouse)]);
    await otherDevice.syncNow();

    await runInApp(() => device.setConnected(true));
    await screen.findByText('8 pcs');

    await expectTiles(['Adapter', 'Cable', 'Mouse']);
  });

  test('keeps the results of the latest text when an earlier search finishes later', async () => {
    await openSell(device);
    await findTile('Mouse');
    const resolveEarlierSearch = deferNextSearch();
    await typeSearch('adapter');
    await typeSearch('mou');
    await expectTiles(['Mouse']);

    await runInApp(resolveEarlierSearch);

    await expect(screen.findByText('Adapter', {}, {timeout: 300})).rejects.toThrow(
      'Unable to find an element with text: Adapter',
    );
    await expectTiles(['Mouse']);
  });

  test('filters by category', async () => {
    await openSell(device);

    await selectOption('Chargers');

    await expectTiles(['Adapter']);
  });

  test('has no chip for a category without products', async () => {
    await openSell(device);
    await screen.findByRole('radio', {name: 'Chargers'});

    expect(screen.queryByRole('radio', {name: 'Phones'})).toBeNull();
  });

  test('re-renders only the tile whose product was added', async () => {
    // A host element receives a new props object whenever its tile renders.
    const listTileProps = async () => [
      (await findTile('Adapter')).props,
      (await findTile('Cable')).props,
      (await findTile('Mouse')).props,
    ];
    device.setConnected(false);
    await openSell(device);
    const previousProps = await listTileProps();

    await pressTile('Cable');
    await pressButton('Add · ৳50.00');

    const hasRendered = (await listTileProps()).map(props => !previousProps.includes(props));
    expect(hasRendered).toEqual([false, true, false]);
  });
});

test.each([
  [23, null, 'Pins, Pack of 10, ৳40 / pack, 2 packs'],
  [9, null, 'Pins, ৳4, 9 pcs'],
  [23, 'piece', 'Pins, ৳4, 23 pcs, 1 pc in cart'],
] as const)('labels %i pieces with a cart line of unit %s', async (pieceCount, cartUnit, name) => {
  const pins = await stockBulkProduct(device, pieceCount, PINS);

  await openSell(device, cartUnit ? [createBulkCartLine(pins, cartUnit, 1)] : []);

  expect(await screen.findByRole('button', {name})).toBeVisible();
});

test('counts packs and pieces apart on the tile and the cart bar', async () => {
  const pins = await stockBulkProduct(device, 50, PINS);

  await openSell(device, [
    createBulkCartLine(pins, 'pack', 3),
    createBulkCartLine(pins, 'piece', 2),
  ]);

  expect(await findTile('Pins')).toHaveTextContent(/3 packs \+ 2 pcs/);
  expect(screen.getByText('৳128 · 3 packs + 2 pcs')).toBeVisible();
});

describe('a product at ৳9,500 with a used unit at ৳950', () => {
  async function openSellWithUnits(newSerials: string[]) {
    const phone = await stockSerializedProduct(device, newSerials, {priceMinor: 9_500_00});
    const {branchId} = device.session;
    await device.commitOperation(
      'tradeIn.create',
      buildTradeInPayload({
        branchId,
        productId: phone.id,
        serial: 'USED1',
        resalePriceMinor: 950_00,
      }),
    );
    await openSell(device);
  }

  test.each([
    ['৳950', []],
    ['from ৳950', ['NEW1']],
  ])('shows %s with the new units %j', async (expectedPrice, newSerials) => {
    await openSellWithUnits(newSerials);

    expect(await screen.findByText(expectedPrice)).toBeVisible();
  });

  test('shows the new price once the used unit is in the cart', async () => {
    await openSellWithUnits(['NEW1']);

    await submitSearch('USED1');

    expect(await screen.findByText('৳9,500')).toBeVisible();
  });
});

test('adds one of the unit and price of the latest line on a tap', async () => {
  const pins = await stockBulkProduct(device, 23, PINS);
  await openSell(device, [{...createBulkCartLine(pins, 'piece', 1), unitPriceMinor: 3_00}]);

  await pressTile('Pins');

  expect(await loadCartLines(device)).toMatchObject([
    {sellUnit: 'piece', qty: 2, unitPriceMinor: 3_00},
  ]);
});

test.each([
  [20, 2, 'All the stock is already in the cart'],
  [20_000, 999, 'A line holds at most 999'],
])('refuses a tap with %i pieces and %i packs in the cart', async (pieceCount, qty, message) => {
  const pins = await stockBulkProduct(device, pieceCount, PINS);
  await openSell(device, [createBulkCartLine(pins, 'pack', qty)]);

  await pressTile('Pins');

  expect(await screen.findByText(message)).toBeVisible();
  expect(await loadCartLines(device)).toMatchObject([{qty}]);
});

test.each([
  [['cashier', 'stock_clerk'], 1],
  [['cashier'], 0],
] as const)('offers roles %j %i button to add an unmatched product', async (roles, buttonCount) => {
  await openSell(await addDevice(device, {roles: [...roles]}));

  await typeSearch('2 tripod');

  expect(await screen.findByText('Nothing matches “tripod”')).toBeVisible();
  expect(screen.queryAllByRole('button', {name: 'Add product'})).toHaveLength(buttonCount);
});

test('says that sales are saved while offline', async () => {
  device.setConnected(false);

  await openSell(device);

  expect(await screen.findByText('No internet · Sales are saved on this phone')).toBeVisible();
});
