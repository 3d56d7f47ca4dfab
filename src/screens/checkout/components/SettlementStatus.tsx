import {calculateChange} from '@torit/domain';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {CheckoutBlocker, SettlementResult} from '../../../checkout/settlement';
import {DetailRow, Notice, type ButtonAction} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import {useRootNavigation} from '../../../hooks/useRootNavigation';
import {CustomerSheet} from '../../customers/components/CustomerSheet';

function BlockerMessage({blocker}: {blocker: CheckoutBlocker}): ReactNode {
  const {t} = useTranslation();
  const {formatMoney} = useFormatters();
  const navigation = useRootNavigation();
  const [isCustomerSheetOpen, setIsCustomerSheetOpen] = useState(false);

  if (blocker.reason === 'insufficient_cash') {
    // This row is as tall as the change row, so the keypad stays still while an amount is typed.
    return (
      <DetailRow
        isEmphasized
        label={t('checkout.shortBy')}
        value={formatMoney(blocker.shortfallMinor)}
        valueColor="errorText"
      />
    );
  }
  const actionsByReason: Partial<Record<CheckoutBlocker['reason'], ButtonAction>> = {
    stock_shortage: {label: t('checkout.openCart'), onPress: () => navigation.navigate('Cart')},
    missing_customer_phone: {label: t('common.add'), onPress: () => setIsCustomerSheetOpen(true)},
  };
  return (
    <>
      <Notice
        tone={blocker.reason === 'stock_shortage' ? 'error' : 'warning'}
        message={t(`checkout.blockers.${blocker.reason}`)}
        action={actionsByReason[blocker.reason]}
      />
      {isCustomerSheetOpen && <CustomerSheet onClose={() => setIsCustomerSheetOpen(false)} />}
    </>
  );
}

/** Shows why Confirm is disabled or, when cash is taken, the change. */
export function SettlementStatus({
  result: {settlement, blocker},
}: {
  result: SettlementResult;
}): ReactNode {
  const {t} = useTranslation();
  const {formatMoney} = useFormatters();
  if (blocker) {
    return <BlockerMessage blocker={blocker} />;
  }
  const {payments, cashTenderedMinor} = settlement;
  return (
    payments.some(({method}) => method === 'cash') && (
      <DetailRow
        isEmphasized
        label={t('checkout.change')}
        value={formatMoney(calculateChange(payments, cashTenderedMinor))}
        valueColor="successText"
      />
    )
  );
}
