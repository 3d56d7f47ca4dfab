import {memo, type ReactNode} from 'react';
import {MethodSelector} from '../../../components/payments/MethodSelector';
import type {CheckoutActions} from '../useCheckoutActions';
import {CHECKOUT_METHODS, type CheckoutState} from '../useCheckoutState';
import {MethodPanel} from './MethodPanel';
import {PaidPanel} from './PaidPanel';

interface PaymentSectionProps {
  state: CheckoutState;
  actions: CheckoutActions;
}

function PaymentSectionView({state, actions}: PaymentSectionProps): ReactNode {
  if (state.totals.remainderMinor <= 0) {
    return <PaidPanel state={state} />;
  }
  return (
    <>
      <MethodSelector
        methods={CHECKOUT_METHODS}
        value={state.input.method}
        onChange={actions.selectMethod}
      />
      <MethodPanel state={state} actions={actions} />
    </>
  );
}

/** `actions` derives from `state`, and `state` keeps its identity while a sale is being saved. */
export const PaymentSection = memo(
  PaymentSectionView,
  (previousProps, nextProps) => previousProps.state === nextProps.state,
);
