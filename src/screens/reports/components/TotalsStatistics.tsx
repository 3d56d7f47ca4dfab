import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Statistic, StatisticRow} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import {calculateNetCash, type SalesTotals} from '../../../reports/salesTotals';

export function TotalsStatistics({totals}: {totals: SalesTotals}): ReactNode {
  const {t} = useTranslation();
  const {formatMoney} = useFormatters();
  return (
    <StatisticRow>
      <Statistic label={t('home.vat')} value={formatMoney(totals.vatMinor)} valueSize="small" />
      <Statistic
        label={t('reports.refunds')}
        value={formatMoney(totals.refundMinor)}
        valueSize="small"
      />
      <Statistic
        label={t('home.netCash')}
        value={formatMoney(calculateNetCash(totals))}
        valueSize="small"
      />
    </StatisticRow>
  );
}
