import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useGetProductDetailQuery} from '../../features/inventoryApi';
import type {RootScreenProps} from '../../navigation/types';
import {ProductChooser} from './components/ProductChooser';
import {QueryScreen} from '../../components';
import {ReceiveBulkForm} from './components/ReceiveBulkForm';
import {ReceiveUnitsForm} from './components/ReceiveUnitsForm';

function ReceiveForm({productId}: {productId: string}): ReactNode {
  const {t} = useTranslation();
  const query = useGetProductDetailQuery(productId);
  return (
    <QueryScreen query={query} title={t('common.receiveStock')}>
      {({product}) =>
        product.serialized ? (
          <ReceiveUnitsForm product={product} />
        ) : (
          <ReceiveBulkForm product={product} />
        )
      }
    </QueryScreen>
  );
}

export function ReceiveStockScreen({
  route,
  navigation,
}: RootScreenProps<'ReceiveStock'>): ReactNode {
  return route.params ? (
    <ReceiveForm key={route.params.productId} productId={route.params.productId} />
  ) : (
    <ProductChooser onSelect={productId => navigation.setParams({productId})} />
  );
}
