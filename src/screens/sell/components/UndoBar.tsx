import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {CartLine} from '../../../cart/cart';
import {formatQuantity} from '../../../cart/quantityText';
import {findLatestLineInUnit} from '../../../cart/tapLine';
import {AppText, Row, Touchable, type ButtonAction} from '../../../components';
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
      <AppText size="label" isBold color="inverseAccentText">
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
  const cartLine = findLatestLineInUnit(cart.lines, lines[0].productId, lines[0].sellUnit);
  return (
    <Row style={styles.bar}>
      <View style={styles.background} />
      <AppText
        aria-live="polite"
        size="caption"
        color="inverseText"
        numberOfLines={2}
        style={styles.message}>
        <AppText size="caption" isBold color="inverseSuccessText">
          {formatQuantity(t, lines)}
        </AppText>
        {` · ${formatProductName(lines[0])}`}
      </AppText>
      <UndoBarButton label={t('sell.undo')} onPress={() => dispatch(replaceCart(previousCart))} />
      {cartLine && <UndoBarButton label={t('common.edit')} onPress={() => onEdit(cartLine)} />}
    </Row>
  );
}

const useStyles = createStylesHook(colors => ({
  bar: {paddingLeft: SPACING.md, paddingRight: SPACING.xs},
  // As tall as a chip, inside the full touch height.
  background: {
    position: 'absolute',
    top: SPACING.xs,
    bottom: SPACING.xs,
    left: 0,
    right: 0,
    borderRadius: RADII.button,
    backgroundColor: colors.inverseSurface,
  },
  message: {flex: 1, marginVertical: SPACING.xs},
  button: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
  },
}));
