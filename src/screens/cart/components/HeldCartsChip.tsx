import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ReminderChip} from '../../../components/ReminderChip';
import {selectDataAndError} from '../../../features/api';
import {useListHeldCartsQuery} from '../../../features/cartApi';
import {HeldCartsSheet} from './HeldCartsSheet';

/** Opens the held carts. It renders nothing while none is held. */
export function HeldCartsChip(): ReactNode {
  const {t} = useTranslation();
  const {data: heldCarts = []} = useListHeldCartsQuery(undefined, {
    selectFromResult: selectDataAndError,
  });
  const [isOpen, setIsOpen] = useState(false);
  const label = t('cart.held.chip', {cartCount: heldCarts.length});
  return (
    <>
      {heldCarts.length > 0 && (
        <ReminderChip icon="pause-circle" label={label} onPress={() => setIsOpen(true)} />
      )}
      {isOpen && <HeldCartsSheet heldCarts={heldCarts} onClose={() => setIsOpen(false)} />}
    </>
  );
}
