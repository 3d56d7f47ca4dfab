import {LIMITS} from '@torit/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  calculateCashReturned,
  type CheckoutBlocker,
  type SettlementResult,
} from '../../../checkout/settlement';
import {AppText, DetailRow, Notice, type ButtonAction} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import {useRootNavigation} from '../../../hooks/useRootNavigation';

interface BlockerMessageProps {
  blocker: CheckoutBlocker;
  onAddCustomer(): void;
}

function BlockerMessage({blocker, onAddCustomer}: BlockerMessageProps): ReactNode {
  const {t} = useTranslation();
  const {formatMoney} = useFormatters();
  const navigation = useRootNavigation();

  switch (blocker.reason) {
    case 'insufficient_cash':
      // This row is as tall as the change row, so the keypad stays still while an amount is typed.
      return (
        <DetailRow
          isEmphasized
          label={t('checkout.stillToPay')}
          value={formatMoney(blocker.shortfallMinor)}
          valueColor="warningText"
        />
      );
    case 'overpaid':
      return (
        <Notice
          tone="error"
          message={t('checkout.overpaid', {amount: formatMoney(blocker.excessMinor)})}
        />
      );
    case 'too_many_payments':
      return <Notice tone="warning" message={t('checkout.split.limitReached', LIMITS)} />;
    case 'stock_shortage':
    case 'archived_product': {
      const action: ButtonAction = {
        label: t('checkout.openCart'),
        onPress: () => navigation.navigate('Cart'),
      };
      return (
        <Notice tone="error" message={t(`checkout.blockers.${blocker.reason}`)} action={action} />
      );
    }
    case 'missing_customer_phone':
    case 'missing_due_customer': {
      const action: ButtonAction = {label: t('common.add'), onPress: onAddCustomer};
      return (
        <Notice tone="warning" message={t(`checkout.blockers.${blocker.reason}`)} action={action} />
      );
    }
    default:
      // A notice would be tall enough to cover the field's own message on a small phone.
      return (
        <AppText aria-live="polite" size="small" isBold color="warningText" align="center">
          {t(`checkout.blockers.${blocker.reason}`)}
        </AppText>
      );
  }
}

interface SettlementStatusProps {
  result: SettlementResult;
  /** Shows a change of zero too, which keeps the footer's height while cash is typed. */
  isCashSelected: boolean;
  onAddCustomer(): void;
}

/** Shows why the sale cannot be confirmed, or else the change. */
export function SettlementStatus({
  result: {settlement, blocker},
  isCashSelected,
  onAddCustomer,
}: SettlementStatusProps): ReactNode {
  const {t} = useTranslation();
  const {formatMoney} = useFormatters();
  if (blocker) {
    return <BlockerMessage blocker={blocker} onAddCustomer={onAddCustomer} />;
  }
  const changeMinor = calculateCashReturned(settlement);
  return (
    (isCashSelected || changeMinor > 0) && (
      <DetailRow
        isEmphasized
        label={t('checkout.change')}
        value={formatMoney(changeMinor)}
        valueColor="successText"
      />
    )
  );
}
