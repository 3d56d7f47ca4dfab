import {deriveStockUnitId, generateId} from '@torit/domain';
import {setUpShop} from '../../__tests__/support/fakeShop';
import {sellUnit, stockSerializedProduct} from '../../dev/devices';
import {stockUnits} from '../database/schema';
import {FIRST_PAGE} from './pagination';
import {listClaims, type ClaimFilter} from './rmaClaim.service';

const OTHER_BRANCH_ID = '0b0e7f0e-55a5-4d0c-9d4e-3c1f6f0b7a11';

async function setUpReceivedClaim() {
  const {device} = await setUpShop();
  const {businessId, branchId, database} = device.session;
  const product = await stockSerializedProduct(device, ['SN-12345']);
  await device.commitOperation('rma.create', {
    id: generateId(),
    stockUnitId: deriveStockUnitId(businessId, 'SN-12345'),
    saleId: await sellUnit(device, product, 'SN-12345'),
    branchId,
    fault: 'Does not charge',
    photoIds: [],
  });
  const filter: ClaimFilter = {branchId, statusFilter: 'open', searchText: ''};
  return {orm: database.orm, filter};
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
