import {CASHIER_PIN, setUpSharedShop, WRONG_PIN} from '../../__tests__/support/sharedShop';
import {countQueuedOperations} from '../../__tests__/support/stockedShop';
import {answerApprovalRequests, sellLines, shareDevice, voidSale} from '../../dev/devices';
import {buildBulkLine} from '../../dev/fixtures';
import {ApprovalRequiredError} from './approvalPrompt';

let shop;
let device;

beforeEach(async () => {
  shop = await setUpSharedShop();
  device = shop.device;
});

describe("a cashier's void", () => {
  let saleId;

  beforeEach(async () => {
    device.setConnected(false);
    saleId = await shop.sellCable();
  });

  test('names both staff members on the server', async () => {
    shop.approveRequests();
    await voidSale(device, saleId);
    device.setConnected(true);

    await device.syncNow();

    expect(await shop.listServerRows('approvals')).toMatchObject([
      {
        operationType: 'sale.void',
        referenceId: saleId,
        staffId: shop.cashierId,
        approverId: shop.ownerId,
      },
    ]);
  });

  test('asks again for the next void', async () => {
    const requests = shop.approveRequests();

    await voidSale(device, saleId);
    await voidSale(device, await shop.sellCable());

    expect(requests).toEqual(Array(2).fill({operationType: 'sale.void', amountMinor: 50_00}));
  });

  test('saves nothing after a wrong PIN', async () => {
    answerApprovalRequests(device, shop.ownerId, WRONG_PIN);

    await expect(voidSale(device, saleId)).rejects.toThrow(ApprovalRequiredError);

    expect(await countQueuedOperations(device)).toBe(1);
  });

  test("counts a wrong PIN against the owner's attempts", async () => {
    answerApprovalRequests(device, shop.ownerId, WRONG_PIN);

    await expect(voidSale(device, saleId)).rejects.toThrow(ApprovalRequiredError);

    expect(device.session.accounts.getPinStatus(shop.ownerId).remainingAttemptCount).toBe(9);
  });

  test("is refused with the cashier's own PIN", async () => {
    answerApprovalRequests(device, shop.cashierId, CASHIER_PIN);

    await expect(voidSale(device, saleId)).rejects.toMatchObject({reason: 'role_required'});
  });
});

test('a stock clerk cannot void with an approval', async () => {
  const saleId = await shop.sellCable();
  await shop.switchToOwner();
  await shareDevice(device, ['stock_clerk']);
  shop.approveRequests();

  await expect(voidSale(device, saleId)).rejects.toMatchObject({reason: 'role_required'});
});

describe('a sale of a 50 taka cable', () => {
  const sellAt = unitPriceMinor => sellLines(device, [buildBulkLine(shop.cable, {unitPriceMinor})]);

  async function setApprovalRequired(requiresReductionApproval) {
    await shop.switchToOwner();
    await device.commitOperation('business.update', {changes: {requiresReductionApproval}});
    await shop.switchToCashier();
  }

  test.each([
    [44_00, true, [{operationType: 'sale.create', amountMinor: 6_00}]],
    [45_00, true, []],
    [44_00, false, []],
  ])(
    'at %i poisha, with approval required %s, asks for %j',
    async (priceMinor, isRequired, expected) => {
      await setApprovalRequired(isRequired);
      const requests = shop.approveRequests();

      await sellAt(priceMinor);

      expect(requests).toEqual(expected);
    },
  );

  test('by the owner needs no approval', async () => {
    await setApprovalRequired(true);
    await shop.switchToOwner();
    const requests = shop.approveRequests();

    await sellAt(10_00);

    expect(requests).toEqual([]);
  });

  test('with an approved reduction is not flagged', async () => {
    await setApprovalRequired(true);
    shop.approveRequests();
    await sellAt(10_00);

    await device.syncNow();

    expect(await shop.listServerRows('flaggedOperations')).toEqual([]);
  });

  test('takes one provisional number, although it is prepared again after the approval', async () => {
    await setApprovalRequired(true);
    shop.approveRequests();

    await sellAt(10_00);

    expect(await device.listRows('sales')).toMatchObject([{provisionalNo: 'BR1-2026-27-P1-1'}]);
  });
});
