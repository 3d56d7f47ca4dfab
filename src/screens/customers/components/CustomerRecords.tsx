import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, Notice, PagedList, SaleRow} from '../../../components';
import {
  useListCustomerCollectionsInfiniteQuery,
  useListCustomerSalesInfiniteQuery,
} from '../../../features/customerApi';
import {CollectionRow} from '../../emi/components/CollectionRow';

interface CustomerRecordsProps {
  customerId: string;
  header: ReactElement;
}

export function CustomerPurchases({customerId, header}: CustomerRecordsProps): ReactNode {
  const {t} = useTranslation();
  const query = useListCustomerSalesInfiniteQuery(customerId);
  return (
    <PagedList
      query={query}
      header={header}
      getKey={sale => sale.id}
      emptyState={<Notice tone="neutral" message={t('customers.emptySections.purchases')} />}
      renderItem={sale => (
        <Card isList>
          <SaleRow sale={sale} isDateShown />
        </Card>
      )}
    />
  );
}

export function CustomerCollections({customerId, header}: CustomerRecordsProps): ReactNode {
  const {t} = useTranslation();
  const query = useListCustomerCollectionsInfiniteQuery(customerId);
  return (
    <PagedList
      query={query}
      header={header}
      getKey={collection => collection.id}
      emptyState={<Notice tone="neutral" message={t('customers.emptySections.collections')} />}
      renderItem={collection => (
        <Card isList>
          <CollectionRow collection={collection} />
        </Card>
      )}
    />
  );
}
