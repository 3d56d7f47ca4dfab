import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Statistic, StatisticRow} from '../../../components';
import {useIsVatRegistered} from '../../../context/ShopProfileContext';
import {useFormatters} from '../../../hooks/useFormatters';
import {sumMoneyFlow} from '../../../reports/ledgerTotals';
import {
  calculateNetCash,
  calculateNetSales,
  calculateNetVat,
  hasVat,
  type SalesTotals,
} from '../../../reports/salesTotals';

interface TotalsStatisticsProps {
  totals: SalesTotals;
  /** Adds the returned value, net sales and net VAT. */
  areReturnsShown: boolean;
}

export function TotalsStatistics({totals, areReturnsShown}: TotalsStatisticsProps): ReactNode {
  const {t} = useTranslation();
  const isVatShown = useIsVatRegistered() || hasVat(totals);
  const {formatPrice} = useFormatters();
  const refundMinor = sumMoneyFlow(totals.ledgerTotals, {paymentType: 'refund'}).outMinor;
  const renderAmount = (label: string, amountMinor: number): ReactNode => (
    <Statistic label={label} value={formatPrice(amountMinor)} valueSize="small" />
  );
  return (
    <>
      <StatisticRow>
        {isVatShown && renderAmount(t('home.vat'), totals.vatMinor)}
        {renderAmount(t('reports.refunds'), refundMinor)}
        {renderAmount(t('home.netCash'), calculateNetCash(totals))}
      </StatisticRow>
      {areReturnsShown && (
        <StatisticRow>
          {isVatShown && renderAmount(t('reports.netVat'), calculateNetVat(totals))}
          {renderAmount(t('reports.returned'), totals.returnedMinor)}
          {renderAmount(t('reports.netSales'), calculateNetSales(totals))}
        </StatisticRow>
      )}
    </>
  );
}
