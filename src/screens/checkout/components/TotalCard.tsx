import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {findOutdatedAgreedTotal, type Cart, type CartTotals} from '../../../cart/cart';
import {AppText, Column, Icon, Touchable} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import {createStylesHook, RADII, SPACING} from '../../../theme';
import {EditableTotal} from '../../cart/components/EditableTotal';

interface TotalCardProps {
  cart: Cart;
  totals: CartTotals;
  onOpenSheet(sheet: 'total' | 'partialPayments'): void;
}

function PaidButton({cart, totals, onOpenSheet}: TotalCardProps): ReactNode {
  const {t} = useTranslation();
  const {formatMoney, formatPrice} = useFormatters();
  const styles = useStyles();
  const methodLabels = [
    ...cart.credits.map(() => t('labels.paymentMethod.credit')),
    ...cart.partialPayments.map(({tender}) => t(`labels.paymentMethod.${tender.method}`)),
  ];
  const label = t('checkout.split.paidBy', {methods: [...new Set(methodLabels)].join(', ')});
  return (
    <Touchable
      aria-label={`${label}: ${formatMoney(totals.paidMinor)}`}
      onPress={() => onOpenSheet('partialPayments')}
      style={[styles.button, styles.paidButton]}>
      <Column isFlexible>
        <AppText size="caption" color="successText" numberOfLines={1}>
          {label}
        </AppText>
        <AppText size="heading" isBold color="successText" numberOfLines={1} adjustsFontSizeToFit>
          {formatPrice(totals.paidMinor)}
        </AppText>
      </Column>
      <Icon name="chevron-forward" size={16} color="successText" />
    </Touchable>
  );
}

function TotalCardView(props: TotalCardProps): ReactNode {
  const {cart, totals, onOpenSheet} = props;
  const {t} = useTranslation();
  const {formatMoney, formatPrice} = useFormatters();
  const styles = useStyles();
  const {totalMinor, discountMinor, paidMinor} = totals;
  const outdatedTotalMinor = findOutdatedAgreedTotal(cart);
  const caption =
    outdatedTotalMinor === null
      ? t('checkout.totalDue')
      : t('checkout.outdatedTotal', {total: formatPrice(outdatedTotalMinor)});
  const captionColor = outdatedTotalMinor === null ? 'textSecondary' : 'warningText';
  const discount =
    discountMinor > 0 && t('checkout.afterDiscount', {amount: formatPrice(discountMinor)});
  const label = `${t('checkout.totalDue')}: ${formatMoney(totalMinor)}`;
  return (
    <View style={styles.card}>
      <Touchable
        aria-label={discount ? `${label}, ${discount}` : label}
        accessibilityHint={t('cart.discount.totalHint')}
        onPress={() => onOpenSheet('total')}
        style={styles.button}>
        {paidMinor > 0 ? (
          <Column isFlexible>
            <AppText size="caption" color={captionColor} numberOfLines={1} adjustsFontSizeToFit>
              {discount
                ? t('checkout.discountedTotal', {amount: formatPrice(discountMinor)})
                : caption}
            </AppText>
            <EditableTotal size="heading" text={formatPrice(totalMinor)} />
          </Column>
        ) : (
          <>
            <AppText
              size="small"
              color={captionColor}
              numberOfLines={2}
              adjustsFontSizeToFit
              style={styles.caption}>
              {discount ? `${caption}\n${discount}` : caption}
            </AppText>
            <EditableTotal text={formatMoney(totalMinor)} />
          </>
        )}
      </Touchable>
      {paidMinor > 0 && <PaidButton {...props} />}
    </View>
  );
}

/** The total and any money already taken, in one row so that the keypad keeps its height. */
export const TotalCard = memo(TotalCardView);

const useStyles = createStylesHook(colors => ({
  card: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADII.button,
    backgroundColor: colors.surface,
  },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: 52,
    paddingHorizontal: SPACING.md,
  },
  paidButton: {backgroundColor: colors.successTint},
  caption: {flex: 1},
}));
