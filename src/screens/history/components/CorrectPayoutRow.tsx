import type {Payment} from '@torit/domain';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import {joinDetails} from '../../../i18n/joinDetails';
import {CorrectPaymentSheet} from './CorrectPaymentSheet';

export function CorrectPayoutRow({payout}: {payout: Payment}): ReactNode {
  const {t} = useTranslation();
  const {formatPrice} = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="arrow-undo-outline"
        title={t('history.correct.payout')}
        subtitle={joinDetails(
          t(`labels.paymentMethod.${payout.method}`),
          formatPrice(-payout.amountMinor),
        )}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <CorrectPaymentSheet
          target={{payout}}
          payment={payout}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
