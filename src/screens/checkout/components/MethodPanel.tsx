import type {ReactNode} from 'react';
import type {CartTotals} from '../../../cart/cart';
import type {CheckoutState, UpdatePaymentInput} from '../useCheckoutState';
import {CashPanel} from './CashPanel';
import {EmiPanel} from './EmiPanel';
import {TenderFields} from '../../../components/payments/TenderFields';

interface MethodPanelProps {
  state: CheckoutState;
  totals: CartTotals;
  onChange: UpdatePaymentInput;
  onAddDownPayment(): void;
}

/** The controls of the method that pays the remainder. */
export function MethodPanel({
  state,
  totals,
  onChange,
  onAddDownPayment,
}: MethodPanelProps): ReactNode {
  const {method, cashEntry, trxIdTextByMethod} = state.input;
  if (method === 'cash') {
    return (
      <CashPanel
        dueMinor={totals.remainderMinor}
        entry={cashEntry}
        onChange={entry => onChange({cashEntry: entry})}
      />
    );
  }
  if (method === 'emi') {
    return (
      <EmiPanel
        totalMinor={totals.totalMinor}
        downMinor={totals.paidMinor}
        tenure={state.tenure}
        onSelectTenure={tenureId => onChange({tenureId})}
        onAddDownPayment={onAddDownPayment}
      />
    );
  }
  return (
    <TenderFields
      method={method}
      trxIdText={state.trxIdText}
      issue={state.tenderIssue}
      onChangeTrxIdText={text =>
        onChange({trxIdTextByMethod: {...trxIdTextByMethod, [method]: text}})
      }
    />
  );
}
