import {
  collectInstalment,
  createFakeDevice,
  openDeviceSession,
  sellUnit,
  signInDevice,
  type ApiEndpoint,
  type SignedInDevice,
} from '../../dev/devices';
import {getDeviceState} from '../../src/database/deviceState';
import {BASE_TIMEOUT_MS} from '../../src/sync/apiClient';
import {getDownloadProgress, type RequiredData} from '../../src/sync/downloadState';
import {pullNextPage} from '../../src/sync/pull';
import {sellOnEmi} from './emiPlans';
import {loseNextResponse} from './interceptRequests';
import {setUpStockedShop} from './stockedShop';

export const OLD_WALLET_PAYMENT = {method: 'walletA', trxId: 'TX00000001', amountMinor: 43_500_00};

/**
 * A stocked shop of several pages. Oldest first, it has sold A1 for `OLD_WALLET_PAYMENT`, made an EMI
 * sale that is half paid and one that is paid, and sold 5 cables.
 */
export async function setUpShopWithHistory(serverOptions = {}) {
  const shop = await setUpStockedShop({pageSize: 7, ...serverOptions});
  const {device, phone} = shop;
  await sellUnit(device, phone, 'A1', {payments: [OLD_WALLET_PAYMENT]});
  const openSaleId = await sellOnEmi(device);
  await collectInstalment(device, openSaleId, 0);
  const paidSaleId = await sellOnEmi(device, {name: 'Paid Traders', phone: '01812345678'});
  await collectInstalment(device, paidSaleId, 0);
  const lastCollectionId = await collectInstalment(device, paidSaleId, 1);
  await shop.queueCableSales(5);
  await device.syncNow();
  return {...shop, openSaleId, paidSaleId, lastCollectionId};
}

/** Returns a new device of the owner that has stored no page. */
export async function signInWithoutSync(server: ApiEndpoint) {
  const device = createFakeDevice(server);
  loseNextResponse(device, 'GET /sync/changes');
  await expect(signInDevice(device)).rejects.toThrow('Network request failed');
  return openDeviceSession(device);
}

export function pullOnePage({session: {database, apiClient, clock}}: SignedInDevice) {
  return pullNextPage(database, apiClient, clock, BASE_TIMEOUT_MS);
}

export async function getProgress({session}: SignedInDevice, requiredData: RequiredData) {
  return getDownloadProgress(await getDeviceState(session.database.orm), requiredData, ['owner']);
}

/** Returns a new device of the owner that can sell and has no history. */
export async function signInUntilSellable(server: ApiEndpoint) {
  const device = await signInWithoutSync(server);
  while (await getProgress(device, 'selling')) {
    await pullOnePage(device);
  }
  return device;
}
