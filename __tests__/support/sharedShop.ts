import {
  ADDED_STAFF_PIN,
  answerApprovalRequests,
  FIRST_STAFF_PIN,
  shareDevice,
  switchStaff,
} from '../../dev/devices';
import {setUpStockedShop} from './stockedShop';

export const OWNER_PIN = FIRST_STAFF_PIN;
export const CASHIER_PIN = ADDED_STAFF_PIN;
export const WRONG_PIN = '0000';

/** A stocked shop whose device the owner Nadia Rahman shares with the active cashier Karim Hossain. */
export async function setUpSharedShop() {
  const shop = await setUpStockedShop();
  const {device} = shop;
  const ownerId = device.session.staffId;
  const cashierId = await shareDevice(device, ['cashier']);
  await device.syncNow();
  return {
    ...shop,
    ownerId,
    cashierId,
    approveRequests: () => answerApprovalRequests(device, ownerId, OWNER_PIN),
    switchToOwner: () => switchStaff(device, ownerId, OWNER_PIN),
    switchToCashier: () => switchStaff(device, cashierId, CASHIER_PIN),
  };
}
