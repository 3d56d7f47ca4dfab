import {useEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {hasPriceChange} from '../../cart/lineRefresh';
import {DiscardGuard, EmptyState, Screen} from '../../components';
import {useSession} from '../../context/SessionContext';
import type {RootScreenProps} from '../../navigation/types';
import {DiscountSheet} from '../cart/components/DiscountSheet';
import {CustomerSheet} from '../customers/components/CustomerSheet';
import {CheckoutFooter} from './components/CheckoutFooter';
import {CheckoutScrollView} from './components/CheckoutScrollView';
import {CustomerButton} from './components/CustomerButton';
import {PartialPaymentListSheet} from './components/PartialPaymentList';
import {PartialPaymentSheet} from './components/PartialPaymentSheet';
import {PaymentSection} from './components/PaymentSection';
import {PriceChangeReview} from './components/PriceChangeReview';
import {TotalCard} from './components/TotalCard';
import {useCheckoutActions} from './useCheckoutActions';
import {useCheckoutState} from './useCheckoutState';
import {useSaleConfirmation} from './useSaleConfirmation';

export function CheckoutScreen({navigation}: RootScreenProps<'Checkout'>): ReactNode {
  const {t} = useTranslation();
  const {syncEngine} = useSession();
  const [liveState, setInput] = useCheckoutState();
  const [sheet, actions] = useCheckoutActions(liveState, setInput);
  const {confirmAction, submittedState} = useSaleConfirmation(liveState);
  const state = submittedState ?? liveState;
  const isSubmitted = submittedState !== null;
  const {cart, totals, input} = state;
  const hasTrxIdText = Object.values(input.trxIdTextByMethod).some(text => text !== '');

  // Another device may have sold one of the cart's units since the last poll.
  useEffect(() => syncEngine.requestSync(), [syncEngine]);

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
  if (cart.lines.some(hasPriceChange)) {
    return <PriceChangeReview cart={cart} />;
  }
  return (
    <Screen
      title={t('checkout.title')}
      isScrollable={false}
      headerActions={
        <CustomerButton
          customer={cart.customer}
          totalMinor={totals.totalMinor}
          isDisabled={isSubmitted}
          onOpenSheet={actions.openSheet}
        />
      }
      footer={
        <CheckoutFooter
          state={state}
          actions={actions}
          confirmAction={confirmAction}
          isSubmitted={isSubmitted}
        />
      }>
      <CheckoutScrollView isDisabled={isSubmitted}>
        <TotalCard cart={cart} totals={totals} onOpenSheet={actions.openSheet} />
        <PaymentSection state={state} actions={actions} />
      </CheckoutScrollView>
      {sheet === 'customer' && <CustomerSheet onClose={actions.closeSheet} />}
      {sheet === 'total' && <DiscountSheet isAgreedTotal onClose={actions.closeSheet} />}
      {sheet === 'split' && (
        <PartialPaymentSheet
          state={state}
          onAdd={actions.addPartialPayment}
          onClose={actions.closeSheet}
        />
      )}
      {sheet === 'partialPayments' && (
        <PartialPaymentListSheet cart={cart} onClose={actions.closeSheet} />
      )}
      <DiscardGuard hasUnsavedInput={hasTrxIdText && !isSubmitted} />
    </Screen>
  );
}
