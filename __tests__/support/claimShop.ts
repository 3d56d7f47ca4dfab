import {deriveSaleLineId, generateId} from '@torit/domain';
import {sellLines, stockBulkProduct} from '../../dev/devices';
import {buildBulkLine, buildOutsideClaimPayload} from '../../dev/fixtures';
import {setUpShop} from './fakeShop';

/** Returns a shop that sold 2 chargers with a warranty until 7 July 2028, and a claim to open. */
export async function setUpShopWithSoldChargers(remainingPieceCount = 3) {
  const shop = await setUpShop();
  const {device} = shop;
  const charger = await stockBulkProduct(device, remainingPieceCount + 2, {
    nameEn: 'Wall charger',
    nameBn: 'ওয়াল চার্জার',
    priceMinor: 1_200_00,
    warrantyMonths: 18,
  });
  const saleId = await sellLines(device, [buildBulkLine(charger, {qty: 2})]);
  await device.syncNow();
  const claimPayload = {
    id: generateId(),
    saleId,
    saleLineId: deriveSaleLineId(saleId, 0),
    pieceCount: 2,
    branchId: device.session.branchId,
    fault: 'Does not charge',
    photoIds: [],
  };
  return {...shop, claimPayload};
}

/** Returns a shop that has taken in Karim Uddin's Oppo A17 for a repair of 1,500.00. */
export async function setUpShopWithRepair() {
  const shop = await setUpShop();
  const payload = buildOutsideClaimPayload({branchId: shop.device.session.branchId});
  await shop.device.commitOperation('rma.create', payload);
  await shop.device.syncNow();
  return {...shop, claimId: payload.id};
}
