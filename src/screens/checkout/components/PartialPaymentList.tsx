import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Cart, CartCredit} from '../../../cart/cart';
import {AppText, Card, Column, IconButton, Row, Sheet} from '../../../components';
import {useShowToast} from '../../../context/ToastContext';
import {setCredits, setPartialPayments} from '../../../features/cartSlice';
import {useGetCreditSourceQuery} from '../../../features/creditApi';
import {useAppDispatch} from '../../../hooks/useAppStore';
import {useFormatters} from '../../../hooks/useFormatters';
import {SPACING} from '../../../theme';

interface PaymentRowProps {
  method: string;
  detail: string | null;
  amountMinor: number;
  onRemove(): void;
}

function PaymentRow({method, detail, amountMinor, onRemove}: PaymentRowProps): ReactNode {
  const {t} = useTranslation();
  const amount = useFormatters().formatMoney(amountMinor);
  return (
    <Row style={styles.row}>
      <Column isFlexible>
        <AppText isBold>{method}</AppText>
        {detail !== null && (
          <AppText size="small" color="textSecondary">
            {detail}
          </AppText>
        )}
      </Column>
      <AppText isBold>{amount}</AppText>
      <IconButton
        icon="trash-outline"
        label={t('checkout.split.remove', {method, amount})}
        onPress={onRemove}
      />
    </Row>
  );
}

function CreditRow({credit, onRemove}: {credit: CartCredit; onRemove(): void}): ReactNode {
  const {t} = useTranslation();
  const {data: source} = useGetCreditSourceQuery(credit.creditId);
  return (
    <PaymentRow
      method={t('labels.paymentMethod.credit')}
      detail={source?.identifier ?? null}
      amountMinor={credit.amountMinor}
      onRemove={onRemove}
    />
  );
}

export function PartialPaymentList({cart, onRemoved}: {cart: Cart; onRemoved?(): void}): ReactNode {
  const {t} = useTranslation();
  const {formatMoney} = useFormatters();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();

  function removePayment(paymentId: string): void {
    dispatch(setPartialPayments(cart.partialPayments.filter(({id}) => id !== paymentId)));
    onRemoved?.();
  }

  function removeCredit(removedCredit: CartCredit): void {
    dispatch(setCredits(cart.credits.filter(credit => credit !== removedCredit)));
    showToast(t('history.exchange.keptOnHome'));
    onRemoved?.();
  }

  return (
    <Card isList>
      {cart.credits.map(credit => (
        <CreditRow key={credit.creditId} credit={credit} onRemove={() => removeCredit(credit)} />
      ))}
      {cart.partialPayments.map(({id, tender, amountMinor, changeMinor}) => (
        <PaymentRow
          key={id}
          method={t(`labels.paymentMethod.${tender.method}`)}
          detail={
            changeMinor > 0 ? `${t('checkout.change')} ${formatMoney(changeMinor)}` : tender.trxId
          }
          amountMinor={amountMinor}
          onRemove={() => removePayment(id)}
        />
      ))}
    </Card>
  );
}

export function PartialPaymentListSheet({cart, onClose}: {cart: Cart; onClose(): void}): ReactNode {
  const {t} = useTranslation();
  return (
    <Sheet title={t('cart.alreadyPaid')} onClose={onClose}>
      <PartialPaymentList cart={cart} onRemoved={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: {marginRight: -SPACING.md},
});
