import {openReleasedDevice, RELEASED_IDS} from '../support/releasedDevice';
import {setUpUpgradedShop} from '../support/releasedServer';

const shop = setUpUpgradedShop();

describe.each([
  ['before a sync', () => openReleasedDevice('ownerDevice')],
  ['after a sync', () => shop.ownerDevice],
])('%s', (_description, getDevice) => {
  let device;

  beforeAll(async () => {
    device = await getDevice();
  });

  test.each([
    ['first', 22_000_00],
    ['boughtAgain', 19_000_00],
    ['queued', 12_000_00],
  ])('the trade-in %s has its own resale terms', async (name, resalePriceMinor) => {
    const tradeIns = await device.listRows('tradeIns');

    expect(tradeIns.find(({id}) => id === RELEASED_IDS.tradeIns[name])).toMatchObject({
      productId: expect.any(String),
      resalePriceMinor,
      resaleWarrantyMonths: 1,
    });
  });

  test('a claim is on one unit and has no charge', async () => {
    const claims = await device.listRows('rmaClaims');

    expect(claims.find(({id}) => id === RELEASED_IDS.claims.open)).toMatchObject({
      stockUnitId: expect.any(String),
      saleId: RELEASED_IDS.sales.withOpenClaim,
      saleLineId: null,
      pieceCount: 1,
      deviceName: null,
      chargeMinor: null,
      chargeSaleIds: [],
    });
  });
});
