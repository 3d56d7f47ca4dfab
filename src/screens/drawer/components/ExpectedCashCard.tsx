import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, Column, DetailRow} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import {calculateExpectedCash, listCashByType, type DrawerActivity} from '../../../reports/drawer';

interface ExpectedCashCardProps {
  activity: DrawerActivity;
  /** Null while it is unknown, in which case the total is the net cash. */
  openingMinor: number | null;
}

export function ExpectedCashCard({activity, openingMinor}: ExpectedCashCardProps): ReactNode {
  const {t} = useTranslation();
  const {formatDateTime, formatMoney} = useFormatters();
  const startedAt = activity.previousClose?.createdAt;
  return (
    <Card
      title={startedAt ? t('drawer.since', {time: formatDateTime(startedAt)}) : t('drawer.today')}>
      <Column gap="xs">
        {openingMinor !== null && (
          <DetailRow label={t('drawer.opening')} value={formatMoney(openingMinor)} />
        )}
        {listCashByType(activity).map(({paymentType, amountMinor}) => (
          <DetailRow
            key={paymentType}
            label={t(`ledger.total.${paymentType}`)}
            value={formatMoney(amountMinor)}
          />
        ))}
        <DetailRow
          isEmphasized
          label={t(openingMinor === null ? 'ledger.net.cash' : 'drawer.expected')}
          value={formatMoney(calculateExpectedCash(openingMinor ?? 0, activity))}
        />
      </Column>
    </Card>
  );
}
