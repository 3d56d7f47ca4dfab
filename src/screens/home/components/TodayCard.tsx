import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, Statistic, StatisticRow} from '../../../components';
import {useHasRole, useIsVatRegistered} from '../../../context/ShopProfileContext';
import {useFormatters} from '../../../hooks/useFormatters';
import {useRootNavigation} from '../../../hooks/useRootNavigation';
import type {HomeTotals} from '../../../services/dailyTotals.service';

export function TodayCard({totals}: {totals: HomeTotals}): ReactNode {
  const {t} = useTranslation();
  const isVatRegistered = useIsVatRegistered();
  const {formatMoney, formatNumber} = useFormatters();
  const navigation = useRootNavigation();
  const canOpenClaims = useHasRole('service_desk');
  const openClaims = (): void =>
    navigation.navigate('Tabs', {screen: 'Service', params: {section: 'warranty'}});
  return (
    <Card
      footer={
        <StatisticRow>
          <Statistic label={t('home.saleCount')} value={formatNumber(totals.saleCount)} />
          {(isVatRegistered || totals.vatMinor > 0) && (
            <Statistic label={t('home.vat')} value={formatMoney(totals.vatMinor)} />
          )}
          <Statistic
            label={t('home.openClaims')}
            value={formatNumber(totals.openClaimCount)}
            onPress={canOpenClaims ? openClaims : undefined}
          />
        </StatisticRow>
      }>
      <Statistic
        label={t('home.todaysSales')}
        value={formatMoney(totals.grossMinor)}
        valueSize="display"
      />
    </Card>
  );
}
