import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {hasCartContent} from '../../../cart/cart';
import {formatItemCount} from '../../../cart/quantityText';
import {AppText, Column, IconBox, Row, Touchable} from '../../../components';
import {selectCart, selectCartTotals} from '../../../features/cartSlice';
import {useAppSelector} from '../../../hooks/useAppStore';
import {useFormatters} from '../../../hooks/useFormatters';
import {useRootNavigation} from '../../../hooks/useRootNavigation';
import {createStylesHook, MIN_TOUCH_SIZE, RADII, SPACING} from '../../../theme';

/** The space that the bar covers at a font scale of 1, with its margin. */
export const CART_BAR_INSET = 88;

/** The characters of a total that fit beside the icon on a small phone, at a font scale of 1.3. */
const MAX_REGULAR_TOTAL_LENGTH = 10;

/**
 * Floats over the tiles. It also shows a cart without lines, whose discount, customer or partial
 * payments would otherwise pass unseen to the next sale.
 */
export function CartBar(): ReactNode {
  const {t} = useTranslation();
  const {formatMoney} = useFormatters();
  const styles = useStyles();
  const navigation = useRootNavigation();
  const {totalMinor} = useAppSelector(selectCartTotals);
  const cart = useAppSelector(selectCart);
  if (!hasCartContent(cart)) {
    return null;
  }
  const items = formatItemCount(t, cart.lines);
  const total = formatMoney(totalMinor);
  const isTotalLong = total.length > MAX_REGULAR_TOTAL_LENGTH;
  return (
    <Row style={styles.bar}>
      <Touchable
        aria-label={t('sell.openCart', {items, total})}
        onPress={() => navigation.navigate('Cart')}
        style={styles.summary}>
        {!isTotalLong && <IconBox icon="cart-outline" />}
        <Column isFlexible>
          <AppText size="small" color="textSecondary">
            {items}
          </AppText>
          <AppText
            size={isTotalLong ? 'heading' : 'title'}
            isBold
            numberOfLines={1}
            adjustsFontSizeToFit>
            {total}
          </AppText>
        </Column>
      </Touchable>
      {cart.lines.length > 0 && (
        <Touchable
          aria-label={t('sell.pay')}
          onPress={() => navigation.navigate('Checkout')}
          style={styles.payButton}>
          <AppText size="heading" isBold color="textOnFill">
            {t('sell.pay')}
          </AppText>
        </Touchable>
      )}
    </Row>
  );
}

const useStyles = createStylesHook(colors => ({
  bar: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    bottom: SPACING.sm,
    paddingRight: SPACING.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADII.sheet,
    backgroundColor: colors.surface,
    boxShadow: `0 6px 18px -6px ${colors.scrim}`,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    paddingVertical: 10,
  },
  payButton: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 92,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.button,
    backgroundColor: colors.accentFill,
  },
}));
