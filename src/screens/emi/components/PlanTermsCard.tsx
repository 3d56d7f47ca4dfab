import {getSaleNumber} from '@torit/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, DetailRow, ListRow} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import {useRootNavigation} from '../../../hooks/useRootNavigation';
import type {EmiPlanDetail} from '../../../services/emiPlan.service';

export function PlanTermsCard({plan, sale}: Pick<EmiPlanDetail, 'plan' | 'sale'>): ReactNode {
  const {t} = useTranslation();
  const {formatMoney, formatPercent} = useFormatters();
  const navigation = useRootNavigation();
  const saleLink = sale && (
    <ListRow
      title={t('emi.sale', {amount: formatMoney(sale.totalMinor)})}
      subtitle={`${getSaleNumber(sale)} · ${sale.seller.branchName}`}
      onPress={() => navigation.navigate('SaleDetail', {saleId: sale.id}, {pop: true})}
    />
  );
  return (
    <Card footer={saleLink}>
      <DetailRow label={t('checkout.emi.downPayment')} value={formatMoney(plan.downMinor)} />
      {plan.markupMinor !== null && (
        <DetailRow
          label={t('checkout.emi.markup', {rate: formatPercent(plan.markupPct)})}
          value={formatMoney(plan.markupMinor)}
        />
      )}
    </Card>
  );
}
