import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge} from '../../../components';
import {useDhakaDate} from '../../../hooks/useDhakaDate';
import {useFormatters} from '../../../hooks/useFormatters';
import type {EmiPlanSummary} from '../../../services/emiPlan.service';

export function DueDateBadge({dueDate}: {dueDate: string | null}): ReactNode {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const currentDate = useDhakaDate();
  if (dueDate === null) {
    return <Badge tone="neutral" label={t('emi.status.undated')} />;
  }
  const date = formatDate(dueDate);
  if (dueDate < currentDate) {
    return <Badge tone="error" label={t('emi.status.overdue', {date})} />;
  }
  if (dueDate === currentDate) {
    return <Badge tone="warning" label={t('emi.status.dueToday')} />;
  }
  return <Badge tone="neutral" label={t('emi.status.upcoming', {date})} />;
}

export function PlanStatusBadge({plan}: {plan: EmiPlanSummary}): ReactNode {
  const {t} = useTranslation();
  if (plan.isCancelled) {
    return <Badge tone="neutral" label={t('emi.status.cancelled')} />;
  }
  if (plan.balanceMinor === 0) {
    return <Badge tone="success" label={t('emi.status.finished')} />;
  }
  return <DueDateBadge dueDate={plan.nextDueDate} />;
}
