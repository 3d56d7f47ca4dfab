import {useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {calculateCartTotals, type Cart, type CartDiscount} from '../../../cart/cart';
import {
  createDiscountSchema,
  DISCOUNT_EXCEEDS_SUBTOTAL,
  type DiscountInput,
} from '../../../checkout/discountInput';
import {Button, DetailRow, Row, SegmentedControl, Sheet, TextField} from '../../../components';
import {selectCart, selectCartTotals, setDiscount} from '../../../features/cartSlice';
import {useAppDispatch, useAppSelector} from '../../../hooks/useAppStore';
import {useErrorMessages} from '../../../hooks/useErrorMessages';
import {useFormatters} from '../../../hooks/useFormatters';
import type {Formatters} from '../../../i18n/formatters';

const DISCOUNT_TYPES = ['amount', 'percent'] as const;

function convertToInput(cart: Cart, formatters: Formatters): DiscountInput {
  if (cart.discount?.type === 'percent') {
    return {type: 'percent', value: formatters.formatDigits(cart.discount.ratePct)};
  }
  const {discountMinor} = calculateCartTotals(cart);
  return {
    type: 'amount',
    value: discountMinor > 0 ? formatters.formatMoneyInput(discountMinor) : '',
  };
}

interface DiscountSheetProps {
  /** Asks for the total that the customer pays, from which the discount follows. */
  isAgreedTotal?: boolean;
  onClose(): void;
}

export function DiscountSheet({isAgreedTotal = false, onClose}: DiscountSheetProps): ReactNode {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const {getValidationMessage} = useErrorMessages();
  const dispatch = useAppDispatch();
  const cart = useAppSelector(selectCart);
  const {subtotalMinor} = useAppSelector(selectCartTotals);
  const schema = useMemo(() => createDiscountSchema(subtotalMinor), [subtotalMinor]);
  const [input, setInput] = useState<DiscountInput>(() =>
    isAgreedTotal ? {type: 'total', value: ''} : convertToInput(cart, formatters),
  );
  const result = schema.safeParse(input);
  const issue = input.value === '' ? undefined : result.error?.issues[0];
  const {totalMinor, discountMinor} = calculateCartTotals({...cart, discount: result.data ?? null});
  const subtotal = formatters.formatMoney(subtotalMinor);

  function applyDiscount(discount: CartDiscount | null): void {
    dispatch(setDiscount(discount));
    onClose();
  }

  function submitInput(): void {
    if (result.success) {
      applyDiscount(result.data);
    }
  }

  return (
    <Sheet
      title={t(isAgreedTotal ? 'cart.discount.agreedTotal' : 'cart.discount.title')}
      subtitle={t('cart.discount.subtotal', {subtotal})}
      onClose={onClose}
      footer={
        <Row gap="sm">
          {cart.discount && (
            <Button
              variant="text"
              label={t(isAgreedTotal ? 'cart.discount.fullPrice' : 'common.remove')}
              onPress={() => applyDiscount(null)}
            />
          )}
          <Button
            isFlexible
            label={t(isAgreedTotal ? 'cart.discount.applyTotal' : 'cart.discount.apply')}
            isDisabled={!result.success}
            onPress={submitInput}
          />
        </Row>
      }>
      {!isAgreedTotal && (
        <SegmentedControl
          label={t('cart.discount.type')}
          options={DISCOUNT_TYPES.map(type => ({
            value: type,
            label: t(`cart.discount.types.${type}`),
          }))}
          value={input.type}
          onChange={type => setInput({...input, type})}
        />
      )}
      <TextField
        autoFocus
        inputType={input.type === 'amount' ? 'money' : 'decimal'}
        label={t(`cart.discount.fields.${input.type}`)}
        errorMessage={
          issue?.message === DISCOUNT_EXCEEDS_SUBTOTAL
            ? t(
                isAgreedTotal
                  ? 'cart.discount.totalExceedsSubtotal'
                  : 'cart.discount.exceedsSubtotal',
                {subtotal},
              )
            : getValidationMessage(issue)
        }
        value={input.value}
        onChangeText={value => setInput({...input, value})}
        onSubmitEditing={submitInput}
      />
      {isAgreedTotal ? (
        <DetailRow label={t('cart.discount.title')} value={formatters.formatMoney(discountMinor)} />
      ) : (
        <DetailRow label={t('cart.discount.newTotal')} value={formatters.formatMoney(totalMinor)} />
      )}
    </Sheet>
  );
}
