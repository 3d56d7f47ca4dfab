import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {findOutdatedAgreedTotal, hasCartContent, type CartTotals} from '../../../cart/cart';
import {AppText, Button, Column, DetailRow, Row, Touchable} from '../../../components';
import {useIsVatRegistered} from '../../../context/ShopProfileContext';
import {selectCart, selectCartTotals} from '../../../features/cartSlice';
import {useAppSelector} from '../../../hooks/useAppStore';
import {useFormatters} from '../../../hooks/useFormatters';
import {useIsKeyboardVisible} from '../../../hooks/useIsKeyboardVisible';
import {useRootNavigation} from '../../../hooks/useRootNavigation';
import {createStylesHook, MIN_TOUCH_SIZE, RADII, SPACING} from '../../../theme';
import {CustomerBalance} from '../../customers/components/CustomerBalance';
import {CustomerSheet} from '../../customers/components/CustomerSheet';
import {DiscountSheet} from './DiscountSheet';
import {EditableTotal} from './EditableTotal';
import {OptionButton} from './OptionButton';

function TotalRow({totals, onPress}: {totals: CartTotals; onPress(): void}): ReactNode {
  const {t} = useTranslation();
  const isVatRegistered = useIsVatRegistered();
  const {formatMoney} = useFormatters();
  const styles = useStyles();
  const total = formatMoney(totals.totalMinor);
  const vat = formatMoney(totals.vatMinor);
  return (
    <Row gap="sm">
      <Column isFlexible>
        <AppText size="heading" isBold>
          {t('cart.total')}
        </AppText>
        {isVatRegistered && (
          <AppText
            aria-label={`${t('cart.vatIncluded')}: ${vat}`}
            size="caption"
            color="textSecondary">
            {`${t('cart.vatIncluded')} ${vat}`}
          </AppText>
        )}
      </Column>
      <Touchable
        aria-label={`${t('cart.total')}: ${total}`}
        accessibilityHint={t('cart.discount.totalHint')}
        onPress={onPress}
        style={styles.total}>
        <EditableTotal text={total} />
      </Touchable>
    </Row>
  );
}

/** The customer, discount and total of the active cart, and the button that opens Checkout. */
export function CartSummary(): ReactNode {
  const {t} = useTranslation();
  const {formatMoney, formatPercent, formatPrice} = useFormatters();
  const isKeyboardVisible = useIsKeyboardVisible();
  const navigation = useRootNavigation();
  const cart = useAppSelector(selectCart);
  const totals = useAppSelector(selectCartTotals);
  const [openSheet, setOpenSheet] = useState<'customer' | 'discount' | 'total' | null>(null);
  const {customer, discount} = cart;
  const hasLines = cart.lines.length > 0;
  const outdatedTotalMinor = findOutdatedAgreedTotal(cart);
  const closeSheet = (): void => setOpenSheet(null);

  function getDiscountLabel(): string {
    const amount = formatPrice(totals.discountMinor);
    if (discount?.type === 'percent') {
      return t('cart.discount.percentOff', {rate: formatPercent(discount.ratePct), amount});
    }
    return totals.discountMinor > 0
      ? t('cart.discount.amountOff', {amount})
      : t('cart.discount.add');
  }

  if (!hasCartContent(cart)) {
    return null;
  }
  return (
    <>
      {/* With the keyboard open, a small phone needs this height for the quantity being typed. */}
      {!isKeyboardVisible && (
        <Row gap="sm">
          <OptionButton
            icon="person-outline"
            label={customer?.name ?? t('customers.add')}
            onPress={() => setOpenSheet('customer')}>
            {customer && <CustomerBalance customerId={customer.id} />}
          </OptionButton>
          {hasLines && (
            <OptionButton
              icon="pricetag-outline"
              label={getDiscountLabel()}
              onPress={() => setOpenSheet('discount')}
            />
          )}
        </Row>
      )}
      {outdatedTotalMinor !== null && (
        <AppText aria-live="polite" size="small" color="warningText">
          {t('cart.discount.outdatedTotal', {total: formatPrice(outdatedTotalMinor)})}
        </AppText>
      )}
      {hasLines && <TotalRow totals={totals} onPress={() => setOpenSheet('total')} />}
      {totals.paidMinor > 0 && (
        <DetailRow label={t('cart.alreadyPaid')} value={formatMoney(totals.paidMinor)} />
      )}
      {hasLines && (
        <Button
          label={t('cart.checkout')}
          // Returns to the Checkout that opened this cart, if one did, and so keeps its draft.
          onPress={() => navigation.navigate('Checkout', undefined, {pop: true})}
        />
      )}
      {openSheet === 'customer' && <CustomerSheet onClose={closeSheet} />}
      {openSheet === 'discount' && <DiscountSheet onClose={closeSheet} />}
      {openSheet === 'total' && <DiscountSheet isAgreedTotal onClose={closeSheet} />}
    </>
  );
}

const useStyles = createStylesHook(colors => ({
  total: {
    maxWidth: '68%',
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderColor: colors.accentText,
    borderRadius: RADII.field,
  },
}));
