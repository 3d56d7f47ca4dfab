import {getListPrice, SELL_UNITS, type Product} from '@torit/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Card, DetailRow, ListRow, Row} from '../../../components';
import {PhotoGallery} from '../../../components/photos';
import {useIsVatRegistered} from '../../../context/ShopProfileContext';
import {useFormatters} from '../../../hooks/useFormatters';
import {useRootNavigation} from '../../../hooks/useRootNavigation';
import type {ProductDetail} from '../../../services/product.service';
import {CatalogPicture} from './CatalogPicture';
import {PriceHistoryCard} from './PriceHistoryCard';
import {SpecSheetCard} from './SpecSheetCard';

const IDENTITY_FIELD_NAMES = ['brand', 'model', 'variant', 'barcode'] as const;

function PricingCard({product}: {product: Product}): ReactNode {
  const {t} = useTranslation();
  const isVatRegistered = useIsVatRegistered();
  const {formatMoney, formatNumber, formatPercent} = useFormatters();
  const {packSize, warrantyMonths, warrantyTermsText} = product;
  return (
    <Card>
      {packSize > 1 ? (
        <>
          <DetailRow label={t('inventory.product.packSize')} value={formatNumber(packSize)} />
          {SELL_UNITS.map(sellUnit => (
            <DetailRow
              key={sellUnit}
              label={t(`inventory.product.pricePer.${sellUnit}`)}
              value={formatMoney(getListPrice(product, sellUnit))}
            />
          ))}
        </>
      ) : (
        <DetailRow label={t('inventory.product.price')} value={formatMoney(product.priceMinor)} />
      )}
      <DetailRow
        label={t(
          packSize > 1 ? `inventory.product.costPer.${product.sellUnit}` : 'inventory.product.cost',
        )}
        value={formatMoney(product.costMinor)}
      />
      {isVatRegistered && (
        <DetailRow
          label={t('inventory.product.vatRate')}
          value={formatPercent(product.vatRatePct)}
        />
      )}
      {!product.isService && (
        <DetailRow
          label={t('inventory.product.lowStockThreshold')}
          value={t('common.pieceCount', {count: product.lowStockThreshold})}
        />
      )}
      <DetailRow
        label={t('inventory.product.warranty')}
        value={
          warrantyMonths > 0
            ? t('common.monthCount', {count: warrantyMonths})
            : t('inventory.product.noWarranty')
        }
      />
      {warrantyTermsText !== '' && (
        <AppText size="small" color="textSecondary">
          {warrantyTermsText}
        </AppText>
      )}
    </Card>
  );
}

export function ProductInformation({detail}: {detail: ProductDetail}): ReactNode {
  const {product, otherVariants} = detail;
  const {category, photoUrls, photoIds} = product;
  const {t} = useTranslation();
  const {formatCategory, formatMoney, formatProductName} = useFormatters();
  const navigation = useRootNavigation();
  return (
    <>
      <PricingCard product={product} />
      <PriceHistoryCard product={product} />
      {otherVariants.length > 0 && (
        <Card isList title={t('inventory.product.otherVariants')}>
          {otherVariants.map(otherProduct => (
            <ListRow
              key={otherProduct.id}
              title={otherProduct.variant ?? formatProductName(otherProduct)}
              subtitle={formatMoney(otherProduct.priceMinor)}
              onPress={() => navigation.push('ProductDetail', {productId: otherProduct.id})}
            />
          ))}
        </Card>
      )}
      <Card>
        <DetailRow label={t('inventory.product.category')} value={formatCategory(category)} />
        {IDENTITY_FIELD_NAMES.map(
          fieldName =>
            product[fieldName] !== null && (
              <DetailRow
                key={fieldName}
                label={t(`inventory.product.${fieldName}`)}
                value={product[fieldName]}
              />
            ),
        )}
      </Card>
      <SpecSheetCard specs={product.specs} />
      {photoUrls.length + photoIds.length > 0 && (
        <Card title={t('photos.title')}>
          {photoUrls.length > 0 && (
            <Row gap="sm" isWrapping>
              {photoUrls.map(photoUrl => (
                <CatalogPicture key={photoUrl} photoUrl={photoUrl} category={category} size={140} />
              ))}
            </Row>
          )}
          {photoIds.length > 0 && <PhotoGallery photoIds={photoIds} />}
        </Card>
      )}
    </>
  );
}
