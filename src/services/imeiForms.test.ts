import {setUpShop} from '../../__tests__/support/fakeShop';
import {sellUnit, stockSerializedProduct} from '../../dev/devices';
import {buildTradeInPayload} from '../../dev/fixtures';
import {findCodeMatch} from './codeLookup.service';
import {FIRST_PAGE} from './pagination';
import {searchProducts} from './productSearch.service';
import {listSales} from './saleHistory.service';
import {identifyUnits} from './stockUnit.service';
import {checkTradeInSerials, listTradeIns} from './tradeIn.service';
import {isSerialStored} from './unitDetail.service';

const IMEI = '490154203237518';

describe.each([
  '49-015420-323751-8',
  '490154/20/323751/8',
  '490154203237518/01',
  'IMEI1: 490154203237518',
])('an IMEI written as %s', input => {
  let device;
  let phone;
  let orm;
  let branchId;

  beforeEach(async () => {
    ({device} = await setUpShop());
    phone = await stockSerializedProduct(device, [IMEI]);
    ({orm} = device.session.database);
    ({branchId} = device.session);
  });

  async function sellAndTradeIn() {
    await sellUnit(device, phone, IMEI);
    const payload = buildTradeInPayload({branchId, productId: phone.id, serial: input});
    await device.commitOperation('tradeIn.create', payload);
  }

  test('is the unit that a scan adds', async () => {
    expect(await findCodeMatch(device.session, input)).toMatchObject({unit: {serial: IMEI}});
  });

  test('is the unit that product search finds', async () => {
    const search = {query: input, branchId, allowsQuantityPrefix: true};

    expect(await searchProducts(device.session.database, search)).toMatchObject([
      {matchedUnits: [{serial: IMEI}]},
    ]);
  });

  test('is the unit that Inventory and a claim identify', async () => {
    expect(await identifyUnits(orm, input)).toMatchObject([{serial: IMEI}]);
  });

  test('is a duplicate in Receive stock', async () => {
    expect(await isSerialStored(orm, input)).toBe(true);
  });

  test('is a duplicate in a trade-in', async () => {
    const {conflicts} = await checkTradeInSerials(orm, {serial: input, secondarySerial: ''});

    expect(conflicts.serial).toBe('inStock');
  });

  test('finds the sale in History', async () => {
    await sellUnit(device, phone, IMEI);

    expect(await listSales(orm, {branchId, searchText: input}, FIRST_PAGE)).toHaveLength(1);
  });

  test('is traded in as the unit that was sold', async () => {
    await sellAndTradeIn();

    expect(await device.listRows('stockUnits')).toMatchObject([
      {serial: IMEI, secondarySerial: null, status: 'in_stock'},
    ]);
  });

  test('finds the trade-in', async () => {
    await sellAndTradeIn();

    expect(await listTradeIns(orm, {branchId, searchText: input}, FIRST_PAGE)).toHaveLength(1);
  });
});
