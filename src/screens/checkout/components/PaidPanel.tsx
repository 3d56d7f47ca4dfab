import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../components';
import type {CheckoutState} from '../useCheckoutState';
import {PartialPaymentList} from './PartialPaymentList';

/** Replaces the methods when nothing remains to pay. */
export function PaidPanel({state: {cart, totals, result}}: {state: CheckoutState}): ReactNode {
  const {t} = useTranslation();
  return (
    <>
      {totals.paidMinor > 0 && <PartialPaymentList cart={cart} />}
      {result.settlement && (
        <EmptyState
          icon="checkmark-circle-outline"
          tone="success"
          title={t(totals.totalMinor === 0 ? 'checkout.nothingToPay' : 'checkout.paidInFull')}
          message={t('checkout.confirmToFinish')}
        />
      )}
    </>
  );
}
