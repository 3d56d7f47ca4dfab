import {canCorrectPayment, selectPayouts, type Payment} from '@torit/domain';
import {useHasRole, useShopProfile} from '../../context/ShopProfileContext';
import {useDhakaDate} from '../../hooks/useDhakaDate';

/** Returns the payouts in `ledger` that the signed-in staff member may correct. */
export function useCorrectablePayouts(ledger: Payment[]): Payment[] {
  const {staff} = useShopProfile();
  const isCashier = useHasRole('cashier');
  const currentDate = useDhakaDate();
  return selectPayouts(ledger).filter(
    payout => isCashier && canCorrectPayment(payout, staff, currentDate),
  );
}
