import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, ListRow, Statistic, StatisticRow} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import type {EmiPlanSummary} from '../../../services/emiPlan.service';
import {PlanStatusBadge} from './StatusBadges';

export function PlanSummaryCard({plan}: {plan: EmiPlanSummary}): ReactNode {
  const {t} = useTranslation();
  const {formatMoney, formatPhone} = useFormatters();
  return (
    <Card
      isList
      footer={
        <StatisticRow>
          <Statistic
            label={t('emi.paid')}
            value={formatMoney(plan.paidMinor)}
            valueSize="heading"
          />
          <Statistic
            label={t('emi.remaining')}
            value={formatMoney(plan.remainingMinor)}
            valueSize="heading"
          />
        </StatisticRow>
      }>
      <ListRow
        icon="person-outline"
        title={plan.customerName ?? t('emi.planTitle')}
        subtitle={plan.customerPhone && formatPhone(plan.customerPhone)}>
        <PlanStatusBadge plan={plan} />
      </ListRow>
    </Card>
  );
}
