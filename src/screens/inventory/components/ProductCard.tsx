import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Badge, Column, getCategoryIcon, ListCard, StockBadge} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import type {StockedProduct} from '../../../services/productSearch.service';

interface ProductCardProps extends StockedProduct {
  onPress(): void;
}

function ProductStockBadge({product, stockCount}: StockedProduct): ReactNode {
  const {t} = useTranslation();
  if (product.isService) {
    return <Badge tone="accent" label={t('sell.service')} />;
  }
  return stockCount < 0 ? (
    <Badge tone="error" label={t('common.pieceCount', {count: stockCount})} />
  ) : (
    <StockBadge count={stockCount} sellUnit="piece" serialized={product.serialized} />
  );
}

export function ProductCard({product, stockCount, onPress}: ProductCardProps): ReactNode {
  const {t} = useTranslation();
  const {formatPrice, formatProductDetails, formatProductName} = useFormatters();
  return (
    <ListCard
      icon={getCategoryIcon(product.category)}
      iconTone={product.isArchived ? 'neutral' : 'accent'}
      title={formatProductName(product)}
      subtitle={formatProductDetails(product)}
      onPress={onPress}
      trailing={
        <Column>
          <AppText isBold align="right">
            {formatPrice(product.priceMinor)}
          </AppText>
          {product.sellUnit === 'pack' && (
            <AppText size="caption" color="textSecondary" align="right">
              {t('common.packOf', {packSize: product.packSize})}
            </AppText>
          )}
        </Column>
      }>
      <ProductStockBadge product={product} stockCount={stockCount} />
    </ListCard>
  );
}
