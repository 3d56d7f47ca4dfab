import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ReminderChip} from '../../../components/ReminderChip';
import {selectDataAndError} from '../../../features/api';
import {useListHeldCartsQuery} from '../../../features/cartApi';
import {useFormatters} from '../../../hooks/useFormatters';
import {HeldCartsSheet} from './HeldCartsSheet';

interface HeldCartsChipProps {
  /** Shows only the count, to leave room for Undo. */
  isCompact?: boolean;
}

/** Opens the held carts. It renders nothing while none is held. */
export function HeldCartsChip({isCompact = false}: HeldCartsChipProps): ReactNode {
  const {t} = useTranslation();
  const {data: heldCarts = []} = useListHeldCartsQuery(undefined, {
    selectFromResult: selectDataAndError,
  });
  const {formatNumber} = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('cart.held.chip', {cartCount: heldCarts.length});
  return (
    <>
      {heldCarts.length > 0 && (
        <ReminderChip
          icon="pause-circle"
          label={label}
          shortLabel={isCompact ? formatNumber(heldCarts.length) : label}
          onPress={() => setIsOpen(true)}
        />
      )}
      {isOpen && <HeldCartsSheet heldCarts={heldCarts} onClose={() => setIsOpen(false)} />}
    </>
  );
}
