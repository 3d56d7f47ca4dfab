import {createMemoryTenantStore} from '../../../../../dev/fakeServer/memoryTenantStore';
import {createShopInStore} from '../../../../../dev/fixtures';
import {generateId} from '../../entities/ids';

let shop;

beforeEach(async () => {
  shop = await createShopInStore(createMemoryTenantStore());
});

async function moveClaim(claimId, statuses, replacementSerial = 'A2') {
  for (const status of statuses) {
    const replacementUnitId = status === 'replaced' ? shop.getUnitId(replacementSerial) : null;
    await shop.runOperation('rma.transition', {id: claimId, status, replacementUnitId});
  }
}

describe('rma.create', () => {
  let saleId;

  beforeEach(async () => {
    ({saleId} = await shop.sellPhone('A1'));
  });

  test('gives the unit the status rma', async () => {
    await shop.openClaim('A1', saleId);

    expect(await shop.getUnit('A1')).toMatchObject({status: 'rma', currentSaleId: saleId});
  });

  test.each([
    ['2028-01-07T17:59:59.999Z', false],
    ['2028-01-07T18:00:00.000Z', true],
  ])('at %s sets isPaidRepair to %p', async (currentTime, isPaidRepair) => {
    shop.currentTime = currentTime;

    const {claimId} = await shop.openClaim('A1', saleId);

    expect(await shop.store.getRow('rmaClaims', claimId)).toMatchObject({isPaidRepair});
  });

  test('reports a second open claim as a conflict', async () => {
    await shop.openClaim('A1', saleId);

    const {outcome} = await shop.openClaim('A1', saleId);

    expect(outcome).toEqual({status: 'conflict', reason: 'claim_already_open', detail: 'A1'});
  });

  test('reports a returned unit as a conflict', async () => {
    await shop.returnFirstLine(saleId);

    const {outcome} = await shop.openClaim('A1', saleId);

    expect(outcome).toEqual({status: 'conflict', reason: 'unit_not_with_customer', detail: 'A1'});
  });

  test('does not change a unit that another sale holds', async () => {
    const conflictingSale = await shop.sellPhone('A1');

    await shop.openClaim('A1', conflictingSale.saleId);

    expect(await shop.getUnit('A1')).toMatchObject({status: 'sold', currentSaleId: saleId});
  });

  test.each(['stockUnitId', 'saleId', 'branchId'])('reports an unknown %s', async fieldName => {
    const {outcome} = await shop.openClaim('A1', saleId, {[fieldName]: generateId()});

    expect(outcome.reason).toBe('missing_reference');
  });
});

describe('rma.transition', () => {
  let saleId;
  let claimId;

  beforeEach(async () => {
    ({saleId} = await shop.sellPhone('A1'));
    ({claimId} = await shop.openClaim('A1', saleId));
    shop.currentTime = '2027-02-01T06:00:00.000Z';
  });

  test('records the time and the staff member', async () => {
    await moveClaim(claimId, ['diagnosing']);

    expect((await shop.store.getRow('rmaClaims', claimId)).history).toEqual([
      {status: 'received', changedAt: '2027-01-07T06:00:00.000Z', staffId: shop.staffId},
      {status: 'diagnosing', changedAt: '2027-02-01T06:00:00.000Z', staffId: shop.staffId},
    ]);
  });

  test.each([
    [['diagnosing', 'repaired'], 'rma'],
    [['diagnosing', 'repaired', 'returned_to_customer'], 'sold'],
    [['rejected', 'returned_to_customer'], 'sold'],
    [['sent_to_vendor', 'replaced', 'returned_to_customer'], 'returned'],
  ])('through %j leaves the unit %s', async (statuses, expectedStatus) => {
    await moveClaim(claimId, statuses);

    expect(await shop.getUnit('A1')).toMatchObject({status: expectedStatus});
  });

  test('keeps the unit in rma while its other claim is open', async () => {
    const duplicateClaim = await shop.openClaim('A1', saleId);

    await moveClaim(duplicateClaim.claimId, ['rejected', 'returned_to_customer']);

    expect(await shop.getUnit('A1')).toMatchObject({status: 'rma'});
  });

  test('releases the unit when the last of its claims closes', async () => {
    const duplicateClaim = await shop.openClaim('A1', saleId);
    await moveClaim(duplicateClaim.claimId, ['rejected', 'returned_to_customer']);

    await moveClaim(claimId, ['rejected', 'returned_to_customer']);

    expect(await shop.getUnit('A1')).toMatchObject({status: 'sold'});
  });

  test('gives the replacement the sale and the original expiry', async () => {
    await moveClaim(claimId, ['diagnosing', 'replaced']);

    expect(await shop.getUnit('A2')).toMatchObject({
      status: 'sold',
      currentSaleId: saleId,
      warrantyUntil: '2028-01-07',
    });
  });

  test('keeps the replacement on the closed claim', async () => {
    await moveClaim(claimId, ['diagnosing', 'replaced', 'returned_to_customer']);

    expect(await shop.store.getRow('rmaClaims', claimId)).toMatchObject({
      replacementUnitId: shop.getUnitId('A2'),
    });
  });

  test('lets a later return restock the replacement', async () => {
    await moveClaim(claimId, ['diagnosing', 'replaced', 'returned_to_customer']);

    await shop.returnFirstLine(saleId);

    expect(await shop.getUnit('A2')).toMatchObject({status: 'in_stock'});
  });

  test('does not mark a refunded unit as sold when its claim closes', async () => {
    await shop.returnFirstLine(saleId, {isFaulty: true});

    await moveClaim(claimId, ['rejected', 'returned_to_customer']);

    expect(await shop.getUnit('A1')).toMatchObject({status: 'returned'});
  });

  test.each([
    [['repaired'], 'received'],
    [['diagnosing', 'rejected', 'repaired'], 'rejected'],
    [['diagnosing', 'rejected', 'replaced'], 'replaced'],
    [['diagnosing', 'returned_to_customer'], 'returned_to_customer'],
  ])('reports the sequence %j and leaves the claim %s', async (statuses, status) => {
    await moveClaim(claimId, statuses);

    expect(shop.issues).toMatchObject([{reason: 'invalid_claim_transition'}]);
    expect(await shop.store.getRow('rmaClaims', claimId)).toMatchObject({status});
  });

  test('records a step that two devices took once', async () => {
    await moveClaim(claimId, ['diagnosing', 'diagnosing']);

    expect((await shop.store.getRow('rmaClaims', claimId)).history).toHaveLength(2);
  });

  test('rejects the status received', async () => {
    await expect(moveClaim(claimId, ['received'])).rejects.toThrow('invalid_operation');
  });

  test('rejects replaced without a replacement', async () => {
    const payload = {id: claimId, status: 'replaced', replacementUnitId: null};

    await expect(shop.runOperation('rma.transition', payload)).rejects.toThrow('invalid_operation');
  });

  test('reports a replacement that is not in stock', async () => {
    await shop.sellPhone('A2');

    await moveClaim(claimId, ['diagnosing', 'replaced']);

    expect(shop.issues).toMatchObject([{reason: 'serial_already_sold', detail: 'A2'}]);
  });

  test('allows a return after a replacement that was not in stock', async () => {
    await shop.sellPhone('A2');
    await moveClaim(claimId, ['diagnosing', 'replaced']);

    expect(await shop.returnFirstLine(saleId)).toEqual({status: 'applied'});
  });

  test('reports a replacement for a refunded unit', async () => {
    await shop.returnFirstLine(saleId);

    await moveClaim(claimId, ['diagnosing', 'replaced']);

    expect(shop.issues).toMatchObject([{reason: 'surplus_replacement', detail: 'A2'}]);
  });

  test('takes the replacement of an unknown claim off sale', async () => {
    await moveClaim(generateId(), ['replaced']);

    expect(await shop.getUnit('A2')).toMatchObject({status: 'written_off'});
  });
});
