import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Badge, Card, Column, DetailRow, Divider, Row} from '../../../components';
import {useListBranchesQuery} from '../../../features/shopApi';
import {useFormatters} from '../../../hooks/useFormatters';
import type {ProductDetail} from '../../../services/product.service';
import {CatalogPicture} from './CatalogPicture';

/** The product's picture and price, and its stock in each branch. */
export function ProductSummaryCard({detail}: {detail: ProductDetail}): ReactNode {
  const {product, stockCountsByBranchId} = detail;
  const {t} = useTranslation();
  const {formatMoney} = useFormatters();
  const {data: branches = []} = useListBranchesQuery();
  return (
    <Card>
      <Row gap="lg">
        <CatalogPicture photoUrl={product.photoUrls.at(0)} category={product.category} size={72} />
        <Column isFlexible gap="xs">
          <AppText size="title" isBold>
            {formatMoney(product.priceMinor)}
          </AppText>
          <Row gap="xs" isWrapping>
            {product.isArchived && <Badge tone="neutral" label={t('inventory.archived')} />}
            {product.sellUnit === 'pack' && (
              <Badge tone="accent" label={t('common.packOf', {packSize: product.packSize})} />
            )}
            {product.warrantyMonths > 0 && (
              <Badge
                tone="success"
                label={t('common.warrantyMonths', {count: product.warrantyMonths})}
              />
            )}
          </Row>
        </Column>
      </Row>
      <Divider />
      <Column gap="sm">
        {branches.map(branch => {
          const count = stockCountsByBranchId[branch.id] ?? 0;
          return (
            <DetailRow
              key={branch.id}
              label={branch.name}
              value={
                product.serialized
                  ? t('common.unitsInStock', {unitCount: count})
                  : t('common.pieceCount', {count})
              }
              valueColor={count > 0 ? 'textPrimary' : 'errorText'}
            />
          );
        })}
      </Column>
    </Card>
  );
}
