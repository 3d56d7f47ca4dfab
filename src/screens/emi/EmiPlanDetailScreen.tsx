import {Fragment, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, Divider, Notice, QueryScreen, Screen} from '../../components';
import {ScreenDownloadGate} from '../../components/download/DownloadGate';
import {useGetEmiPlanDetailQuery} from '../../features/emiApi';
import {useFormatters} from '../../hooks/useFormatters';
import type {RootScreenProps} from '../../navigation/types';
import type {EmiPlanDetail} from '../../services/emiPlan.service';
import {CollectionRow} from './components/CollectionRow';
import {InstalmentRow} from './components/InstalmentRow';
import {PlanSummaryCard} from './components/PlanSummaryCard';
import {PlanTermsCard} from './components/PlanTermsCard';
import {RecordPaymentButton} from './components/RecordPaymentButton';

function EmiPlanContent({detail}: {detail: EmiPlanDetail}): ReactNode {
  const {plan, instalments, collections, overpaidMinor} = detail;
  const {t} = useTranslation();
  const {formatMoney} = useFormatters();
  return (
    <Screen
      title={t(`emi.planTitle.${plan.planType}`)}
      footer={plan.balanceMinor > 0 && <RecordPaymentButton plans={[plan]} />}>
      {plan.isCancelled && <Notice tone="warning" message={t('emi.cancelledHint')} />}
      {!plan.isCancelled && overpaidMinor > 0 && (
        <Notice
          tone="warning"
          message={t('emi.overpaidHint', {amount: formatMoney(overpaidMinor)})}
        />
      )}
      <PlanSummaryCard plan={plan} collectedMinor={detail.collectedMinor} />
      <PlanTermsCard detail={detail} />
      {collections.length > 0 && (
        <Card isList title={t('emi.collections')}>
          {collections.map(collection => (
            <CollectionRow key={collection.id} collection={collection} />
          ))}
        </Card>
      )}
      {plan.planType === 'emi' && (
        <Card title={t('checkout.emi.schedule')}>
          {instalments.map(instalment => (
            <Fragment key={instalment.id}>
              <Divider />
              <InstalmentRow instalment={instalment} isCancelled={plan.isCancelled} />
            </Fragment>
          ))}
        </Card>
      )}
    </Screen>
  );
}

export function EmiPlanDetailScreen({route}: RootScreenProps<'EmiPlanDetail'>): ReactNode {
  const {t} = useTranslation();
  const query = useGetEmiPlanDetailQuery(route.params.emiPlanId);
  return (
    <QueryScreen query={query} title={t('emi.title')}>
      {detail => (
        <ScreenDownloadGate requiredData={detail.plan.balanceMinor > 0 ? 'selling' : 'history'}>
          <EmiPlanContent detail={detail} />
        </ScreenDownloadGate>
      )}
    </QueryScreen>
  );
}
