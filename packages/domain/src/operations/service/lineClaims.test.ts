import {createMemoryTenantStore} from '../../../../../dev/fakeServer/memoryTenantStore';
import {buildBulkLine, createShopInStore} from '../../../../../dev/fixtures';
import {deriveSaleLineId, generateId} from '../../entities/ids';

let shop;
let saleId;

/** Sells 3 of the 20 cables, with a warranty until 7 July 2028. */
beforeEach(async () => {
  shop = await createShopInStore(createMemoryTenantStore());
  ({saleId} = await shop.sellLines([buildBulkLine(shop.cable, {qty: 3, warrantyMonths: 18})]));
});

async function claimPieces(operationType, pieceCount = 1) {
  const id = generateId();
  const outcome = await shop.runOperation(operationType, {
    id,
    saleId,
    saleLineId: deriveSaleLineId(saleId, 0),
    pieceCount,
    branchId: shop.branchId,
    fault: 'Does not charge',
    photoIds: [],
  });
  return {id, outcome};
}

async function openDiagnosedClaim(pieceCount = 1) {
  const {id} = await claimPieces('rma.create', pieceCount);
  await shop.runOperation('rma.transition', {id, status: 'diagnosing', replacementUnitId: null});
  return id;
}

function replaceOnClaim(id) {
  return shop.runOperation('rma.transition', {
    id,
    status: 'replaced',
    replacementUnitId: null,
    replacementBranchId: shop.branchId,
  });
}

const getClaim = id => shop.store.getRow('rmaClaims', id);

describe('a claim on bulk goods', () => {
  test.each([
    ['2028-07-07T17:59:59.999Z', false],
    ['2028-07-07T18:00:00.000Z', true],
  ])('at %s has isPaidRepair %p', async (currentTime, isPaidRepair) => {
    shop.currentTime = currentTime;

    const {id} = await claimPieces('rma.create');

    expect(await getClaim(id)).toMatchObject({status: 'received', isPaidRepair});
  });

  test('conflicts with an open claim on the same pieces', async () => {
    await claimPieces('rma.create', 2);

    const {outcome} = await claimPieces('rma.create', 2);

    expect(outcome.reason).toBe('claim_exceeds_sale');
  });

  test('takes its replacement from the stock', async () => {
    await replaceOnClaim(await openDiagnosedClaim(2));

    expect(await shop.getCablePieceCount()).toBe(15);
  });

  test('reports a replacement that another device has also made', async () => {
    const id = await openDiagnosedClaim();
    await replaceOnClaim(id);

    expect((await replaceOnClaim(id)).reason).toBe('claim_exceeds_sale');
  });

  test('cannot be replaced by a unit', async () => {
    const id = await openDiagnosedClaim();
    const payload = {id, status: 'replaced', replacementUnitId: shop.getUnitId('A1')};

    await expect(shop.runOperation('rma.transition', payload)).rejects.toMatchObject({
      reason: 'invalid_operation',
    });
  });
});

describe('rma.replacePieces', () => {
  test('records a closed claim', async () => {
    const {id} = await claimPieces('rma.replacePieces');

    expect((await getClaim(id)).history.map(entry => entry.status)).toEqual([
      'received',
      'replaced',
      'returned_to_customer',
    ]);
  });

  test('takes the pieces from the stock', async () => {
    await claimPieces('rma.replacePieces', 2);

    expect(await shop.getCablePieceCount()).toBe(15);
  });

  test('can replace a replacement', async () => {
    await claimPieces('rma.replacePieces', 3);

    expect((await claimPieces('rma.replacePieces')).outcome).toEqual({status: 'applied'});
  });

  test('conflicts after the warranty', async () => {
    shop.currentTime = '2028-07-08T06:00:00.000Z';

    expect((await claimPieces('rma.replacePieces')).outcome.reason).toBe('warranty_expired');
  });

  test('is stored and reported after another device’s void', async () => {
    await shop.voidSale(saleId);

    const {outcome} = await claimPieces('rma.replacePieces');

    expect([outcome.reason, await shop.getCablePieceCount()]).toEqual(['claim_exceeds_sale', 19]);
  });
});

describe('with one of three pieces under a claim', () => {
  test.each([
    [2, 'diagnosing', 19],
    [3, 'refunded', 19],
  ])('a return of %i leaves the claim %s and %i in stock', async (qty, ...expected) => {
    const id = await openDiagnosedClaim();

    await shop.returnFirstLine(saleId, {qty});

    expect([(await getClaim(id)).status, await shop.getCablePieceCount()]).toEqual(expected);
  });

  test('a void restocks an uncollected replacement', async () => {
    await replaceOnClaim(await openDiagnosedClaim());

    await shop.voidSale(saleId);

    expect(await shop.getCablePieceCount()).toBe(19);
  });
});
