import {createMemoryTenantStore} from '../../../../../dev/fakeServer/memoryTenantStore';
import {buildBranch, createShopInStore} from '../../../../../dev/fixtures';
import {generateId} from '../../entities/ids';
import {suggestBranchCode} from './branchOperations';

let shop;

beforeEach(async () => {
  shop = await createShopInStore(createMemoryTenantStore());
});

async function createBranch(code) {
  const branch = buildBranch({code});
  await shop.runOperation('branch.create', branch);
  return branch.id;
}

function updateBranch(id, changes) {
  return shop.runOperation('branch.update', {id, changes});
}

test.each([
  [[], 'BR1'],
  [['BR1', 'BR3'], 'BR2'],
  [['BR1', 'BR2', 'BR3', 'BR4', 'BR5', 'BR6', 'BR7', 'BR8', 'BR9'], 'B10'],
])('the code suggested after %j is %s', (usedCodes, expectedCode) => {
  expect(suggestBranchCode(usedCodes)).toBe(expectedCode);
});

test('a new branch cannot take a code that is in use', async () => {
  await expect(createBranch('br1')).rejects.toThrow('branch_code_taken');
});

test('a code cannot change to one that is in use', async () => {
  await createBranch('BR2');

  await expect(updateBranch(shop.branchId, {code: 'BR2'})).rejects.toThrow('branch_code_taken');
});

test('a code can change before the first sale', async () => {
  await updateBranch(shop.branchId, {code: 'MIR'});

  expect(await shop.store.getRow('branches', shop.branchId)).toMatchObject({code: 'MIR'});
});

test('a code cannot change after the first sale', async () => {
  await shop.sellPhone('A1');

  await expect(updateBranch(shop.branchId, {code: 'MIR'})).rejects.toThrow('branch_code_locked');
});

test('a code cannot change after the first credit note', async () => {
  const branchId = await createBranch('BR2');
  const {saleId} = await shop.sellPhone('A1');
  await shop.returnFirstLine(saleId, {branchId});

  await expect(updateBranch(branchId, {code: 'UTT'})).rejects.toThrow('branch_code_locked');
});

test('an unchanged code does not block other changes after a sale', async () => {
  await shop.sellPhone('A1');

  await updateBranch(shop.branchId, {code: 'BR1', name: 'Mirpur 10'});

  expect(await shop.store.getRow('branches', shop.branchId)).toMatchObject({name: 'Mirpur 10'});
});

test('an unknown branch cannot be updated', async () => {
  await expect(updateBranch(generateId(), {name: 'Uttara'})).rejects.toThrow('missing_reference');
});
