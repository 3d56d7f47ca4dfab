import {screen} from '@testing-library/react-native';
import {deriveStockUnitId, generateId} from '@torit/domain';
import {pressButton, runInApp} from '../../../__tests__/support/appDriver';
import {setUpShop} from '../../../__tests__/support/fakeShop';
import {scanWithoutClearing} from '../../../__tests__/support/keyboardScanner';
import {
  loadCartLines,
  openSell,
  pressTile,
  scanWithCamera,
  SEARCH_LABEL,
  submitSearch,
  typeSearch,
} from '../../../__tests__/support/sellDriver';
import {
  sellUnit,
  stockBulkProduct,
  stockSerializedProduct,
  type SignedInDevice,
} from '../../../dev/devices';
import {buildBranch} from '../../../dev/fixtures';
import {createBulkCartLine} from '../../cart/cartLines';

const IMEI = '490154203237518';
const CABLE_BARCODE = '036000291452';
const PHONE_BARCODE = '2001000000012';

let device: SignedInDevice;
let cable;
let phone;

beforeEach(async () => {
  ({device} = await setUpShop());
  cable = await stockBulkProduct(device, 500, {barcode: CABLE_BARCODE});
  phone = await stockSerializedProduct(device, [IMEI, 'SN-A1'], {barcode: PHONE_BARCODE});
});

function receiveUnit(branchId: string, serial: string, secondarySerial: string | null) {
  return device.commitOperation('stock.receiveUnits', {
    productId: phone.id,
    branchId,
    units: [{serial, secondarySerial}],
    supplier: null,
    unitCostMinor: 0,
  });
}

describe('a keyboard scanner', () => {
  test.each([
    [[IMEI], {serial: IMEI}],
    [[' sn-a১ '], {serial: 'SN-A1'}],
    [['7518'], {serial: IMEI}],
    [['SECOND2'], {serial: 'FIRST1'}],
    [[CABLE_BARCODE, CABLE_BARCODE], {qty: 2}],
    [[`0${CABLE_BARCODE}`], {qty: 1}],
    [[`3 ${CABLE_BARCODE}`], {qty: 3}],
  ])('adds %j straight to the cart', async (codes, expectedLine) => {
    await receiveUnit(device.session.branchId, 'FIRST1', 'SECOND2');
    await openSell(device);

    for (const code of codes) {
      await submitSearch(code);
    }

    expect(await loadCartLines(device)).toMatchObject([expectedLine]);
  });

  test('separates scans that concatenate', async () => {
    await openSell(device);

    await scanWithoutClearing(SEARCH_LABEL, [IMEI, CABLE_BARCODE, CABLE_BARCODE]);

    expect(await loadCartLines(device)).toMatchObject([{serial: IMEI}, {qty: 2}]);
  });

  test('does not choose between units with the same suffix', async () => {
    await receiveUnit(device.session.branchId, 'SN7518', null);
    await openSell(device);

    await submitSearch('7518');

    expect(await loadCartLines(device)).toEqual([]);
  });

  test('caps the quantity before a barcode at the stock, with a notice', async () => {
    await stockBulkProduct(device, 10, {nameEn: 'Mouse', barcode: '8806095467306'});
    await openSell(device);

    await submitSearch('20 8806095467306');

    expect(await screen.findByText('Only 10 pcs available')).toBeVisible();
    expect(await loadCartLines(device)).toMatchObject([{qty: 10}]);
  });

  test('leaves the field empty and focused for the next code', async () => {
    await openSell(device);
    await typeSearch(IMEI.slice(0, 9));

    await submitSearch(IMEI);

    expect(screen.getByLabelText(SEARCH_LABEL)).toHaveDisplayValue('');
    expect(screen.getByLabelText(SEARCH_LABEL)).toHaveProp('submitBehavior', 'submit');
  });

  test.each(['a55', 'note13', '518', 'cabel', '3 '])(
    'keeps the search %j in the field on Enter',
    async text => {
      await openSell(device);
      await typeSearch(text);

      await submitSearch(text);

      expect(screen.getByLabelText(SEARCH_LABEL)).toHaveProp('value', text);
    },
  );

  test('opens the serial list for the barcode of a phone', async () => {
    await openSell(device);

    await submitSearch(PHONE_BARCODE);

    expect(await screen.findByRole('checkbox', {name: IMEI})).toBeVisible();
  });
});

describe('a code that cannot be added', () => {
  async function expectRefusal(code: string, message: string) {
    await submitSearch(code);
    expect(await screen.findByRole('alert')).toHaveTextContent(message);
  }

  test('says when a serial was sold', async () => {
    await sellUnit(device, phone, 'SN-A1');
    await openSell(device);

    await expectRefusal('SN-A1', 'SN-A1 was sold on 7 Jan 2027, 12:00 PM');
  });

  test('says when the unit of a typed suffix was sold', async () => {
    await sellUnit(device, phone, IMEI);
    await openSell(device);
    await typeSearch('37518');
    await screen.findByText(`${IMEI} · Sold`);

    await pressTile('Galaxy A55');

    expect(await screen.findByText(`${IMEI} was sold on 7 Jan 2027, 12:00 PM`)).toBeVisible();
  });

  test('names the branch that has the unit', async () => {
    const branch = buildBranch({name: 'Uttara', code: 'BR2'});
    await device.commitOperation('branch.create', branch);
    await receiveUnit(branch.id, 'B2', null);
    await openSell(device);

    await expectRefusal('B2', 'B2 is in the Uttara branch');
  });

  test('says that a unit is in service', async () => {
    await device.commitOperation('rma.create', {
      id: generateId(),
      stockUnitId: deriveStockUnitId(device.session.businessId, 'SN-A1'),
      saleId: await sellUnit(device, phone, 'SN-A1'),
      branchId: device.session.branchId,
      fault: 'No display',
      photoIds: [],
    });
    await openSell(device);

    await expectRefusal('SN-A1', 'SN-A1 is in service');
  });

  test('says that a unit is already in the cart', async () => {
    await openSell(device);
    await submitSearch('SN-A1');

    await expectRefusal('SN-A1', 'SN-A1 is already in the cart');
  });

  test('says that a product is archived', async () => {
    await device.commitOperation('product.update', {id: cable.id, changes: {isArchived: true}});
    await openSell(device);

    await expectRefusal(CABLE_BARCODE, 'Type-C cable is archived and cannot be sold');
  });

  test('does not choose between products with the same barcode', async () => {
    await stockBulkProduct(device, 1, {nameEn: 'HDMI cable', barcode: CABLE_BARCODE});
    await openSell(device);

    await expectRefusal(CABLE_BARCODE, 'Several products have this barcode. Choose one');
  });

  test('says that a code is unknown', async () => {
    await openSell(device);

    await expectRefusal('2001000000999', 'No product or serial has the code 2001000000999');
  });

  test('refuses line 201', async () => {
    const lines = Array.from({length: 200}, () => createBulkCartLine(cable, 'piece', 1));
    await openSell(device, lines);

    await expectRefusal(IMEI, 'A cart holds at most 200 lines. Finish this sale first');
  });
});

describe('the camera', () => {
  test('adds a code that is held in view once', async () => {
    await openSell(device);

    await scanWithCamera(device, CABLE_BARCODE, CABLE_BARCODE, CABLE_BARCODE);

    expect(await loadCartLines(device)).toMatchObject([{qty: 1}]);
  });

  test('stays open for the next item and shows the total', async () => {
    await openSell(device);
    await scanWithCamera(device, IMEI);

    await runInApp(() => device.camera.scanCode(CABLE_BARCODE));

    expect(await screen.findByText('৳43,550 · 2 items')).toBeVisible();
  });

  test('ignores codes while a sheet covers it', async () => {
    await openSell(device);
    await scanWithCamera(device, IMEI);
    await pressButton('Edit');

    await runInApp(() => device.camera.scanCode(CABLE_BARCODE));

    expect(await loadCartLines(device)).toHaveLength(1);
  });

  test('closes on Pay', async () => {
    await openSell(device);
    await scanWithCamera(device, IMEI);

    await pressButton('Pay');

    expect(screen.queryByText('Hold one barcode inside the frame')).toBeNull();
  });

  test('stays open and asks for the IMEI after the barcode of a phone', async () => {
    await openSell(device);

    await scanWithCamera(device, PHONE_BARCODE);

    expect(await screen.findByText(/^This is the barcode of Galaxy A55/)).toBeVisible();
    expect(screen.getByText('Hold one barcode inside the frame')).toBeVisible();
  });

  test('has a torch', async () => {
    await openSell(device);
    await pressButton('Scan');

    await pressButton('Turn torch on');

    expect(screen.UNSAFE_getByType(device.camera.ScannerView).props.isTorchOn).toBe(true);
  });

  test('reads the narrow barcode region', async () => {
    await openSell(device);

    await scanWithCamera(device);

    expect(screen.UNSAFE_getByType(device.camera.ScannerView).props.scanMode).toBe('barcode');
  });

  test('leaves typing available when it is denied', async () => {
    device.camera.setPermissionGranted(false);
    await openSell(device);
    await pressButton('Scan');
    await screen.findByText('Camera access is off');

    await pressButton('Close');
    await submitSearch(IMEI);

    expect(await loadCartLines(device)).toMatchObject([{serial: IMEI}]);
  });
});
