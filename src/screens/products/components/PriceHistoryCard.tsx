import type {Product} from '@torit/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Card, ErrorNotice, ListRow} from '../../../components';
import {useListPriceChangesInfiniteQuery} from '../../../features/inventoryApi';
import {useAuthorshipFormatter} from '../../../hooks/useAuthorshipFormatter';
import {useFormatters} from '../../../hooks/useFormatters';
import {joinDetails} from '../../../i18n/joinDetails';

/** Renders nothing until the product's price has changed. */
export function PriceHistoryCard({product}: {product: Product}): ReactNode {
  const {t} = useTranslation();
  const {formatPrice} = useFormatters();
  const formatAuthorship = useAuthorshipFormatter();
  const {data, error, hasNextPage, fetchNextPage} = useListPriceChangesInfiniteQuery(product.id);
  const priceChanges = data?.pages.flat() ?? [];
  if (priceChanges.length === 0) {
    return <ErrorNotice error={error} />;
  }
  return (
    <Card isList title={t('inventory.priceHistory.title')}>
      {priceChanges.map(change => (
        <ListRow
          key={change.id}
          title={joinDetails(
            t('inventory.priceHistory.change', {
              previousPrice: formatPrice(change.previousPriceMinor),
              price: formatPrice(change.priceMinor),
            }),
            (product.packSize > 1 || change.sellUnit === 'pack') &&
              t(`labels.sellUnit.${change.sellUnit}`),
          )}
          subtitle={formatAuthorship(change)}
        />
      ))}
      {hasNextPage && (
        <Button
          variant="text"
          label={t('inventory.priceHistory.showEarlier')}
          onPress={fetchNextPage}
        />
      )}
    </Card>
  );
}
