import {getDhakaDate} from '@torit/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Card, Column, Row, Touchable} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import {useRootNavigation} from '../../../hooks/useRootNavigation';
import type {EmiPlanSummary} from '../../../services/emiPlan.service';
import {PlanStatusBadge} from './StatusBadges';

export function PlanCard({plan}: {plan: EmiPlanSummary}): ReactNode {
  const {t} = useTranslation();
  const {formatDate, formatMoney, formatPhone} = useFormatters();
  const navigation = useRootNavigation();
  const {customerName, customerPhone, paidCount, instalmentCount, balanceMinor} = plan;
  return (
    <Touchable onPress={() => navigation.navigate('EmiPlanDetail', {emiPlanId: plan.id})}>
      <Card>
        <Column gap="xs">
          <Row gap="md">
            <Column isFlexible>
              <AppText isBold numberOfLines={2}>
                {customerName ?? t(`emi.planTitle.${plan.planType}`)}
              </AppText>
              {customerPhone !== null && (
                <AppText size="small" color="textSecondary">
                  {formatPhone(customerPhone)}
                </AppText>
              )}
            </Column>
            {balanceMinor > 0 && (
              <Column>
                <AppText isBold align="right">
                  {formatMoney(balanceMinor)}
                </AppText>
                <AppText size="small" color="textSecondary" align="right">
                  {t('emi.remaining')}
                </AppText>
              </Column>
            )}
          </Row>
          <Row gap="sm" isWrapping>
            <PlanStatusBadge plan={plan} />
            <AppText size="small" color="textSecondary">
              {plan.planType === 'emi' && balanceMinor > 0
                ? t('emi.progress', {paidCount, instalmentCount})
                : t('emi.dueSince', {date: formatDate(getDhakaDate(plan.createdAt))})}
            </AppText>
          </Row>
        </Column>
      </Card>
    </Touchable>
  );
}
