import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {TenderFields} from '../../../components/payments/TenderFields';
import type {CheckoutActions} from '../useCheckoutActions';
import type {CheckoutState} from '../useCheckoutState';
import {CashPanel} from './CashPanel';
import {DueDateField} from './DueDateField';
import {EmiPanel} from './EmiPanel';
import {RemainderAmount} from './RemainderAmount';

interface MethodPanelProps {
  state: CheckoutState;
  actions: CheckoutActions;
}

/** The controls of the method that pays the remainder. */
export function MethodPanel({state, actions}: MethodPanelProps): ReactNode {
  const {t} = useTranslation();
  const {totalMinor, paidMinor, remainderMinor} = state.totals;
  const {method, cashEntry, trxIdTextByMethod, dueDate} = state.input;

  function renderAmount(label: string, splitLabel: string): ReactNode {
    const splitAction = {label: splitLabel, onPress: () => actions.openSheet('split')};
    return <RemainderAmount label={label} amountMinor={remainderMinor} splitAction={splitAction} />;
  }

  switch (method) {
    case 'cash':
      return (
        <CashPanel
          dueMinor={remainderMinor}
          showsDueAmount={paidMinor > 0}
          entry={cashEntry}
          onUpdate={actions.updateCashEntry}
        />
      );
    case 'emi':
      return (
        <EmiPanel
          totalMinor={totalMinor}
          downMinor={paidMinor}
          tenure={state.tenure}
          onSelectTenure={tenureId => actions.updateInput({tenureId})}>
          {renderAmount(t('checkout.emi.amount'), t('checkout.emi.addDownPayment'))}
        </EmiPanel>
      );
    case 'due':
      return (
        <>
          {renderAmount(t('checkout.due.amount'), t('checkout.due.addPayment'))}
          <DueDateField value={dueDate} onChange={date => actions.updateInput({dueDate: date})} />
        </>
      );
    default:
      return (
        <TenderFields
          method={method}
          trxIdText={trxIdTextByMethod[method] ?? ''}
          issue={state.tenderIssue}
          onChangeTrxIdText={text =>
            actions.updateInput({trxIdTextByMethod: {...trxIdTextByMethod, [method]: text}})
          }>
          {renderAmount(t('checkout.amountToPay'), t('checkout.split.action'))}
        </TenderFields>
      );
  }
}
