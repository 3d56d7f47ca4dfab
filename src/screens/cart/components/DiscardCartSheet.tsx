import {skipToken} from '@reduxjs/toolkit/query';
import {sumBy, type TenderMethod} from '@torit/domain';
import {useState, type PropsWithChildren, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Cart} from '../../../cart/cart';
import {ConfirmSheet, ErrorNotice, Notice} from '../../../components';
import {PayoutFields} from '../../../components/payments/PayoutFields';
import {useListOpenCreditsQuery, usePayOutCreditsMutation} from '../../../features/creditApi';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useFormatters} from '../../../hooks/useFormatters';

interface DiscardCartSheetProps extends PropsWithChildren {
  cart: Cart;
  onConfirm(): void;
  onCancel(): void;
}

export function DiscardCartSheet({
  cart,
  children,
  onConfirm,
  onCancel,
}: DiscardCartSheetProps): ReactNode {
  const {t} = useTranslation();
  const {formatMoney} = useFormatters();
  const [payOutCredits] = usePayOutCreditsMutation();
  const [method, setMethod] = useState<TenderMethod>('cash');
  // The ledger has the current balances, which a held cart may not.
  const creditsQuery = useListOpenCreditsQuery(cart.credits.length > 0 ? undefined : skipToken);
  const credits = (creditsQuery.data ?? []).filter(({creditId}) =>
    cart.credits.some(credit => credit.creditId === creditId),
  );
  const paidMinor = sumBy(cart.partialPayments, payment => payment.amountMinor);
  const {error, isPending, runAction} = useAsyncAction(async () => {
    if (credits.length > 0) {
      await payOutCredits({credits, method}).unwrap();
    }
    onConfirm();
  });
  return (
    <ConfirmSheet
      isDestructive
      title={t('cart.discard.title')}
      message={t('cart.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      isBusy={isPending || creditsQuery.isLoading}
      onConfirm={runAction}
      onCancel={onCancel}>
      {paidMinor > 0 && (
        <Notice
          tone="warning"
          message={t('cart.discard.refund', {amount: formatMoney(paidMinor)})}
        />
      )}
      {credits.length > 0 && (
        <PayoutFields credits={credits} method={method} onChangeMethod={setMethod} />
      )}
      <ErrorNotice error={error} />
      {children}
    </ConfirmSheet>
  );
}
