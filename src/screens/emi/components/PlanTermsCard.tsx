import {getSaleNumber} from '@torit/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, DetailRow, ListRow} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import {useRootNavigation} from '../../../hooks/useRootNavigation';
import {joinDetails} from '../../../i18n/joinDetails';
import type {EmiPlanDetail} from '../../../services/emiPlan.service';

export function PlanTermsCard({detail}: {detail: EmiPlanDetail}): ReactNode {
  const {plan, sale, totalMinor, markupMinor, returnedMinor} = detail;
  const {t} = useTranslation();
  const {formatMoney, formatPercent} = useFormatters();
  const navigation = useRootNavigation();
  const isDue = plan.planType === 'due';
  const saleLink = sale && (
    <ListRow
      title={t('emi.sale', {amount: formatMoney(sale.totalMinor)})}
      subtitle={joinDetails(getSaleNumber(sale), sale.seller.branchName)}
      onPress={() => navigation.navigate('SaleDetail', {saleId: sale.id}, {pop: true})}
    />
  );
  return (
    <Card footer={saleLink}>
      <DetailRow
        label={t(isDue ? 'emi.paidAtSale' : 'checkout.emi.downPayment')}
        value={formatMoney(plan.downMinor)}
      />
      {isDue && <DetailRow label={t('emi.keptAsDue')} value={formatMoney(totalMinor)} />}
      {!isDue && markupMinor !== null && (
        <DetailRow
          label={t('checkout.emi.markup', {rate: formatPercent(plan.markupPct)})}
          value={formatMoney(markupMinor)}
        />
      )}
      {returnedMinor > 0 && (
        <DetailRow label={t('emi.returned')} value={formatMoney(returnedMinor)} />
      )}
    </Card>
  );
}
