import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {CartLine} from '../../../cart/cart';
import {formatQuantity} from '../../../cart/quantityText';
import {findLatestLineInUnit} from '../../../cart/tapLine';
import {AppText, Snackbar} from '../../../components';
import {replaceCart} from '../../../features/cartSlice';
import type {CartChange} from '../../../features/sellOutcome';
import {useAppDispatch} from '../../../hooks/useAppStore';
import {useFormatters} from '../../../hooks/useFormatters';

interface UndoBarProps {
  change: CartChange;
  onEdit(line: CartLine): void;
}

export function UndoBar({change: {lines, previousCart, cart}, onEdit}: UndoBarProps): ReactNode {
  const {t} = useTranslation();
  const {formatProductName} = useFormatters();
  const dispatch = useAppDispatch();
  const cartLine = findLatestLineInUnit(cart.lines, lines[0].productId, lines[0].sellUnit);
  const undoAction = {label: t('sell.undo'), onPress: () => dispatch(replaceCart(previousCart))};
  const editActions = cartLine ? [{label: t('common.edit'), onPress: () => onEdit(cartLine)}] : [];
  return (
    <Snackbar actions={[undoAction, ...editActions]}>
      <AppText size="caption" isBold color="inverseSuccessText">
        {formatQuantity(t, lines)}
      </AppText>
      {` · ${formatProductName(lines[0])}`}
    </Snackbar>
  );
}
