import type {Instalment} from '@torit/domain';
import {Fragment, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Card, Divider, Notice, QueryScreen, Screen} from '../../components';
import {useGetEmiPlanDetailQuery} from '../../features/emiApi';
import type {RootScreenProps} from '../../navigation/types';
import type {EmiPlanDetail} from '../../services/emiPlan.service';
import {InstalmentRow} from './components/InstalmentRow';
import {PlanSummaryCard} from './components/PlanSummaryCard';
import {PlanTermsCard} from './components/PlanTermsCard';
import {RecordPaymentSheet} from './components/RecordPaymentSheet';

function EmiPlanContent({plan, sale, instalments}: EmiPlanDetail): ReactNode {
  const {t} = useTranslation();
  // Held in state, so that a sync cannot move the open sheet to the following instalment.
  const [selectedInstalment, setSelectedInstalment] = useState<Instalment | null>(null);
  const nextInstalment = plan.isCancelled
    ? undefined
    : instalments.find(instalment => instalment.paidAt === null);

  return (
    <Screen
      title={t('emi.planTitle')}
      footer={
        nextInstalment && (
          <Button
            label={t('emi.recordPayment')}
            onPress={() => setSelectedInstalment(nextInstalment)}
          />
        )
      }>
      {plan.isCancelled && <Notice tone="warning" message={t('emi.cancelledHint')} />}
      <PlanSummaryCard plan={plan} />
      <PlanTermsCard plan={plan} sale={sale} />
      <Card title={t('checkout.emi.schedule')}>
        {instalments.map(instalment => (
          <Fragment key={instalment.id}>
            <Divider />
            <InstalmentRow instalment={instalment} isCancelled={plan.isCancelled} />
          </Fragment>
        ))}
      </Card>
      {selectedInstalment && (
        <RecordPaymentSheet
          instalment={selectedInstalment}
          customerName={plan.customerName}
          onClose={() => setSelectedInstalment(null)}
        />
      )}
    </Screen>
  );
}

export function EmiPlanDetailScreen({route}: RootScreenProps<'EmiPlanDetail'>): ReactNode {
  const {t} = useTranslation();
  const query = useGetEmiPlanDetailQuery(route.params.emiPlanId);
  return (
    <QueryScreen query={query} title={t('emi.planTitle')}>
      {detail => <EmiPlanContent {...detail} />}
    </QueryScreen>
  );
}
