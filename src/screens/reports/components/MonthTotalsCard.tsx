import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Card, Column, Statistic} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import type {SalesTotals} from '../../../reports/salesTotals';
import {TotalsStatistics} from './TotalsStatistics';

export function MonthTotalsCard({totals}: {totals: SalesTotals}): ReactNode {
  const {t} = useTranslation();
  const {formatMoney} = useFormatters();
  return (
    <Card footer={<TotalsStatistics totals={totals} areReturnsShown />}>
      <Column>
        <Statistic
          label={t('reports.gross')}
          value={formatMoney(totals.grossMinor)}
          valueSize="display"
        />
        <AppText size="small" color="textSecondary">
          {t('reports.saleCount', {count: totals.saleCount})}
        </AppText>
      </Column>
    </Card>
  );
}
