import {deriveStockUnitId, generateId} from '@torit/domain';
import {setUpShopWithRepair, setUpShopWithSoldChargers} from '../../__tests__/support/claimShop';
import {setUpShop} from '../../__tests__/support/fakeShop';
import {sellUnit, stockSerializedProduct} from '../../dev/devices';
import {stockUnits} from '../database/schema';
import {FIRST_PAGE} from './pagination';
import {listClaims, type ClaimFilter} from './rmaClaim.service';
import {getUnitDetail} from './unitDetail.service';

const OTHER_BRANCH_ID = '0b0e7f0e-55a5-4d0c-9d4e-3c1f6f0b7a11';

async function setUpReceivedClaim() {
  const {device} = await setUpShop();
  const {businessId, branchId, database} = device.session;
  const product = await stockSerializedProduct(device, ['SN-12345', 'SN-67890']);
  const id = generateId();
  await device.commitOperation('rma.create', {
    id,
    stockUnitId: deriveStockUnitId(businessId, 'SN-12345'),
    saleId: await sellUnit(device, product, 'SN-12345'),
    branchId,
    fault: 'Does not charge',
    photoIds: [],
  });
  const filter: ClaimFilter = {branchId, statusFilter: 'open', searchText: ''};
  return {device, id, orm: database.orm, filter};
}

test.each<[Partial<ClaimFilter>, number]>([
  [{statusFilter: 'received'}, 1],
  [{statusFilter: 'repaired'}, 0],
  [{searchText: ' n-১২৩'}, 1],
  [{searchText: '999'}, 0],
  [{searchText: '%'}, 0],
  [{branchId: OTHER_BRANCH_ID}, 0],
  [{branchId: OTHER_BRANCH_ID, searchText: '345'}, 1],
])('listClaims with %j returns %i claims', async (overrides, expectedCount) => {
  const {orm, filter} = await setUpReceivedClaim();

  expect(await listClaims(orm, {...filter, ...overrides}, FIRST_PAGE)).toHaveLength(expectedCount);
});

test('lists a claim whose unit has not been pulled yet', async () => {
  const {orm, filter} = await setUpReceivedClaim();
  await orm.delete(stockUnits);

  expect(await listClaims(orm, filter, FIRST_PAGE)).toMatchObject([{unit: null, product: null}]);
});

function searchClaims({session}, searchText: string) {
  const filter: ClaimFilter = {branchId: session.branchId, statusFilter: 'all', searchText};
  return listClaims(session.database.orm, filter, FIRST_PAGE);
}

test.each(['oppo', '1761481', 'karim', '+8801812345678'])(
  'finds an outside device by %j',
  async searchText => {
    const {device} = await setUpShopWithRepair();

    expect(await searchClaims(device, searchText)).toHaveLength(1);
  },
);

test('finds bulk goods by their name', async () => {
  const {device, claimPayload} = await setUpShopWithSoldChargers();
  await device.commitOperation('rma.create', claimPayload);

  expect(await searchClaims(device, 'চার্জার')).toHaveLength(1);
});

describe('a replacement unit', () => {
  async function setUpReplacedClaim() {
    const {device, id, orm} = await setUpReceivedClaim();
    const replacementUnitId = deriveStockUnitId(device.session.businessId, 'SN-67890');
    await device.commitOperation('rma.transition', {
      id,
      status: 'diagnosing',
      replacementUnitId: null,
    });
    await device.commitOperation('rma.transition', {id, status: 'replaced', replacementUnitId});
    return {device, id, orm, replacementUnitId};
  }

  test('finds the claim by its serial', async () => {
    const {device, id} = await setUpReplacedClaim();

    expect(await searchClaims(device, 'SN-67890')).toMatchObject([{claim: {id}}]);
  });

  test('links to the claim', async () => {
    const {id, orm, replacementUnitId} = await setUpReplacedClaim();

    expect((await getUnitDetail(orm, replacementUnitId)).claims).toMatchObject([{id}]);
  });
});
