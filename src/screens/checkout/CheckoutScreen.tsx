import {TENDER_METHODS} from '@torit/domain';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {calculateCartTotals, type PartialPayment} from '../../cart/cart';
import {EXACT_CASH} from '../../checkout/cashEntry';
import {Button, DiscardGuard, EmptyState, Screen} from '../../components';
import {replaceCart} from '../../features/cartSlice';
import {useAppDispatch} from '../../hooks/useAppStore';
import type {RootScreenProps} from '../../navigation/types';
import {CheckoutFooter} from './components/CheckoutFooter';
import {CheckoutScrollView} from './components/CheckoutScrollView';
import {MethodPanel} from './components/MethodPanel';
import {MethodSelector} from '../../components/payments/MethodSelector';
import {PartialPaymentList} from './components/PartialPaymentList';
import {PartialPaymentSheet} from './components/PartialPaymentSheet';
import {TotalCard} from './components/TotalCard';
import {useCheckoutState} from './useCheckoutState';
import {useSaleConfirmation} from './useSaleConfirmation';

export function CheckoutScreen({navigation}: RootScreenProps<'Checkout'>): ReactNode {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [liveState, updateInput] = useCheckoutState();
  const {confirmAction, submittedState} = useSaleConfirmation(liveState);
  const [isSplitting, setIsSplitting] = useState(false);
  const state = submittedState ?? liveState;
  const isSubmitted = submittedState !== null;
  const {cart, input, result} = state;
  const hasTrxIdText = Object.values(input.trxIdTextByMethod).some(text => text !== '');
  const totals = calculateCartTotals(cart);
  const {totalMinor, remainderMinor} = totals;
  const openSplitSheet = (): void => setIsSplitting(true);

  function setPartialPayments(partialPayments: PartialPayment[]): void {
    dispatch(replaceCart({...cart, partialPayments}));
  }

  function addPartialPayment(payment: PartialPayment): void {
    const {method} = payment.tender;
    setPartialPayments([...cart.partialPayments, payment]);
    // The method's input has become this payment, so it must not also pay the remainder.
    updateInput(
      method === 'cash'
        ? {cashEntry: EXACT_CASH}
        : {trxIdTextByMethod: {...input.trxIdTextByMethod, [method]: ''}},
    );
    setIsSplitting(false);
  }

  if (cart.lines.length === 0) {
    return (
      <Screen title={t('checkout.title')}>
        <EmptyState
          icon="cart-outline"
          title={t('cart.empty')}
          action={{
            label: t('cart.addProducts'),
            onPress: () => navigation.popTo('Tabs', {screen: 'Sell'}),
          }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('checkout.title')}
      isScrollable={false}
      headerActions={
        remainderMinor > 0 && (
          <Button
            variant="text"
            label={t('checkout.split.action')}
            isDisabled={isSubmitted}
            onPress={openSplitSheet}
          />
        )
      }
      footer={
        <CheckoutFooter
          result={result}
          confirmAction={confirmAction}
          isSubmitted={isSubmitted}
          hasBuyerBin={Boolean(cart.customer?.bin)}
        />
      }>
      <CheckoutScrollView isDisabled={isSubmitted}>
        <TotalCard totalMinor={totalMinor} customer={cart.customer} />
        {cart.partialPayments.length > 0 && (
          <PartialPaymentList
            payments={cart.partialPayments}
            remainderMinor={remainderMinor}
            onChange={setPartialPayments}
          />
        )}
        {remainderMinor > 0 && (
          <>
            <MethodSelector
              methods={[...TENDER_METHODS, 'emi']}
              value={input.method}
              onChange={method => updateInput({method})}
            />
            <MethodPanel
              state={state}
              totals={totals}
              onChange={updateInput}
              onAddDownPayment={openSplitSheet}
            />
          </>
        )}
        {remainderMinor === 0 && (
          <EmptyState
            icon="checkmark-circle-outline"
            tone="success"
            title={t(totalMinor === 0 ? 'checkout.nothingToPay' : 'checkout.paidInFull')}
            message={t('checkout.confirmToFinish')}
          />
        )}
      </CheckoutScrollView>
      {isSplitting && (
        <PartialPaymentSheet
          state={state}
          remainderMinor={remainderMinor}
          onAdd={addPartialPayment}
          onClose={() => setIsSplitting(false)}
        />
      )}
      <DiscardGuard hasUnsavedInput={hasTrxIdText && !isSubmitted} />
    </Screen>
  );
}
