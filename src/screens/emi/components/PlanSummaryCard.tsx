import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, ListRow, Statistic, StatisticRow} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import {useRootNavigation} from '../../../hooks/useRootNavigation';
import type {EmiPlanSummary} from '../../../services/emiPlan.service';
import {PlanStatusBadge} from './StatusBadges';

interface PlanSummaryCardProps {
  plan: EmiPlanSummary;
  collectedMinor: number;
}

export function PlanSummaryCard({plan, collectedMinor}: PlanSummaryCardProps): ReactNode {
  const {t} = useTranslation();
  const {formatMoney, formatPhone} = useFormatters();
  const navigation = useRootNavigation();
  return (
    <Card
      isList
      footer={
        <StatisticRow>
          <Statistic
            label={t('emi.paid')}
            value={formatMoney(collectedMinor)}
            valueSize="heading"
          />
          <Statistic
            label={t('emi.remaining')}
            value={formatMoney(plan.balanceMinor)}
            valueSize="heading"
          />
        </StatisticRow>
      }>
      <ListRow
        icon="person-outline"
        title={plan.customerName ?? t('customers.title')}
        subtitle={plan.customerPhone && formatPhone(plan.customerPhone)}
        onPress={() =>
          navigation.navigate('CustomerDetail', {customerId: plan.customerId}, {pop: true})
        }>
        <PlanStatusBadge plan={plan} />
      </ListRow>
    </Card>
  );
}
