import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Column, QueryScreen, Screen, SegmentedControl} from '../../components';
import {useGetCustomerDetailQuery} from '../../features/customerApi';
import type {RootScreenProps} from '../../navigation/types';
import type {CustomerDetail} from '../../services/customerDetail.service';
import {RecordPaymentButton} from '../emi/components/RecordPaymentButton';
import {CustomerCollections, CustomerPurchases} from './components/CustomerRecords';
import {CustomerSummaryCard} from './components/CustomerSummaryCard';

const SECTIONS = ['purchases', 'collections'] as const;

function CustomerContent({detail}: {detail: CustomerDetail}): ReactNode {
  const {customer, openPlans} = detail;
  const {t} = useTranslation();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('purchases');
  const RecordList = section === 'purchases' ? CustomerPurchases : CustomerCollections;
  return (
    <Screen
      title={customer.name}
      isScrollable={false}
      footer={openPlans.length > 0 && <RecordPaymentButton plans={openPlans} />}>
      <RecordList
        customerId={customer.id}
        header={
          <Column gap="md">
            <CustomerSummaryCard detail={detail} />
            <SegmentedControl
              label={t('customers.openPage')}
              options={SECTIONS.map(value => ({value, label: t(`customers.sections.${value}`)}))}
              value={section}
              onChange={setSection}
            />
          </Column>
        }
      />
    </Screen>
  );
}

export function CustomerDetailScreen({route}: RootScreenProps<'CustomerDetail'>): ReactNode {
  const {t} = useTranslation();
  const query = useGetCustomerDetailQuery(route.params.customerId);
  return (
    <QueryScreen query={query} title={t('customers.title')}>
      {detail => <CustomerContent detail={detail} />}
    </QueryScreen>
  );
}
