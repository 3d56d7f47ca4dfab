import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge, ListCard} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import {useRootNavigation} from '../../../hooks/useRootNavigation';
import {joinDetails} from '../../../i18n/joinDetails';
import type {NegativeStock} from '../../../services/syncIssue.service';

export function NegativeStockCard({negativeStock}: {negativeStock: NegativeStock}): ReactNode {
  const {stock, product, branchName} = negativeStock;
  const {t} = useTranslation();
  const {formatProductName} = useFormatters();
  const navigation = useRootNavigation();
  return (
    <ListCard
      icon="cube-outline"
      iconTone="warning"
      title={product ? formatProductName(product) : t('sync.negativeStock.unknownProduct')}
      subtitle={joinDetails(product?.variant, branchName)}
      onPress={
        product ? () => navigation.navigate('ProductDetail', {productId: product.id}) : undefined
      }>
      <Badge tone="error" label={t('sync.negativeStock.shortfall', {count: -stock.qty})} />
    </ListCard>
  );
}
