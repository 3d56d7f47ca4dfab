import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {hasCartContent} from '../../../cart/cart';
import {formatItemCount} from '../../../cart/quantityText';
import {AppText, Column, Icon, Row, Touchable} from '../../../components';
import {selectCart, selectCartTotals} from '../../../features/cartSlice';
import {useAppSelector} from '../../../hooks/useAppStore';
import {useFormatters} from '../../../hooks/useFormatters';
import {useRootNavigation} from '../../../hooks/useRootNavigation';
import {createStylesHook, MIN_TOUCH_SIZE, RADII, SPACING} from '../../../theme';

/** The space that the floating bar covers at a font scale of 1, with its margins. */
export const CART_BAR_INSET = 72;

interface CartBarProps {
  /** Floats over the bottom of its parent. */
  isFloating?: boolean;
  /** Called before the bar opens the cart or Checkout. */
  onNavigate?(): void;
}

function CartBarView({isFloating = false, onNavigate}: CartBarProps): ReactNode {
  const {t} = useTranslation();
  const {formatMoney, formatPrice} = useFormatters();
  const styles = useStyles();
  const navigation = useRootNavigation();
  const cart = useAppSelector(selectCart);
  const {totalMinor, discountMinor} = useAppSelector(selectCartTotals);
  if (!hasCartContent(cart)) {
    return null;
  }
  const items = formatItemCount(t, cart.lines);
  const label = t('sell.openCart', {items, total: formatMoney(totalMinor)});
  const discount =
    discountMinor > 0 && t('cart.discount.amountOff', {amount: formatPrice(discountMinor)});

  function openScreen(routeName: 'Cart' | 'Checkout'): void {
    Keyboard.dismiss();
    onNavigate?.();
    navigation.navigate(routeName);
  }

  return (
    <Row style={[styles.bar, isFloating && styles.floatingBar]}>
      <Touchable
        aria-label={discount ? `${label}, ${discount}` : label}
        onPress={() => openScreen('Cart')}
        style={styles.summary}>
        <Icon name="cart-outline" color="inverseText" />
        <Column isFlexible>
          <AppText isBold color="inverseText" numberOfLines={2}>
            {formatPrice(totalMinor)}
            <AppText size="small" color="inverseText">
              {` · ${items}`}
            </AppText>
          </AppText>
          {discount && (
            <AppText size="caption" isBold color="inverseSuccessText">
              {discount}
            </AppText>
          )}
        </Column>
      </Touchable>
      {cart.lines.length > 0 && (
        <Touchable
          aria-label={t('sell.pay')}
          onPress={() => openScreen('Checkout')}
          style={styles.payButton}>
          <AppText isBold color="textOnFill">
            {t('sell.pay')}
          </AppText>
        </Touchable>
      )}
    </Row>
  );
}

/**
 * The total and Pay. It also shows a cart without lines, whose customer or partial payments
 * would otherwise pass unseen to the next sale.
 */
export const CartBar = memo(CartBarView);

const useStyles = createStylesHook(colors => ({
  bar: {padding: SPACING.xs, borderRadius: RADII.sheet, backgroundColor: colors.inverseSurface},
  floatingBar: {position: 'absolute', left: SPACING.md, right: SPACING.md, bottom: SPACING.sm},
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
  },
  payButton: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 80,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.sheet,
    backgroundColor: colors.accentFill,
  },
}));
