import {sumBy} from '@torit/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {CartLine} from '../../../cart/cart';
import {findLatestLine} from '../../../cart/cartLines';
import {AppText, Icon, Row, Touchable, type ButtonAction} from '../../../components';
import {replaceCart} from '../../../features/cartSlice';
import type {CartChange} from '../../../features/sellOutcome';
import {useAppDispatch} from '../../../hooks/useAppStore';
import {useFormatters} from '../../../hooks/useFormatters';
import {createStylesHook, MIN_TOUCH_SIZE, RADII, SPACING} from '../../../theme';

interface UndoBarProps {
  change: CartChange;
  onEdit(line: CartLine): void;
}

function UndoBarButton({label, onPress}: ButtonAction): ReactNode {
  const styles = useStyles();
  return (
    <Touchable onPress={() => onPress()} style={styles.button}>
      <AppText isBold color="inverseAccentText">
        {label}
      </AppText>
    </Touchable>
  );
}

export function UndoBar({change: {lines, previousCart, cart}, onEdit}: UndoBarProps): ReactNode {
  const {t} = useTranslation();
  const {formatProductName} = useFormatters();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const cartLine = findLatestLine(cart.lines, lines[0].productId);
  return (
    <Row style={styles.bar}>
      <Icon name="checkmark-circle" size={20} color="inverseSuccessText" />
      <AppText aria-live="polite" color="inverseText" numberOfLines={1} style={styles.message}>
        {t('sell.added', {
          quantity: sumBy(lines, line => line.qty),
          name: formatProductName(lines[0]),
        })}
      </AppText>
      <UndoBarButton label={t('sell.undo')} onPress={() => dispatch(replaceCart(previousCart))} />
      {cartLine && <UndoBarButton label={t('common.edit')} onPress={() => onEdit(cartLine)} />}
    </Row>
  );
}

const useStyles = createStylesHook(colors => ({
  bar: {
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
    borderRadius: RADII.button,
    backgroundColor: colors.inverseSurface,
  },
  message: {flex: 1, marginLeft: SPACING.sm},
  button: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
  },
}));
