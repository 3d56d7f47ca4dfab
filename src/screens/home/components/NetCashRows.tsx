import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {DetailRow} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import {calculateNetCash, type SalesTotals} from '../../../reports/salesTotals';

export function NetCashRows({totals}: {totals: SalesTotals}): ReactNode {
  const {t} = useTranslation();
  const {formatMoney} = useFormatters();
  return (
    <>
      <DetailRow label={t('home.cashSales')} value={formatMoney(totals.cashSaleMinor)} />
      <DetailRow
        label={t('home.cashInstalments')}
        value={formatMoney(totals.cashInstalmentMinor)}
      />
      <DetailRow label={t('home.cashRefunds')} value={formatMoney(-totals.cashRefundMinor)} />
      <DetailRow label={t('home.cashPayouts')} value={formatMoney(-totals.cashPayoutMinor)} />
      <DetailRow
        label={t('home.netCash')}
        value={formatMoney(calculateNetCash(totals))}
        isEmphasized
      />
    </>
  );
}
