import type {UnitStatus} from '@torit/domain';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ChipGroup, Column, EmptyState, PagedList} from '../../../components';
import {
  useCountUnitsByStatusQuery,
  useListProductUnitsInfiniteQuery,
} from '../../../features/inventoryApi';
import {useFormatters} from '../../../hooks/useFormatters';
import type {ProductDetail} from '../../../services/product.service';
import {UnitCard} from '../../inventory/components/UnitCard';
import {ProductSummaryCard} from './ProductSummaryCard';

export function ProductUnitList({detail}: {detail: ProductDetail}): ReactNode {
  const productId = detail.product.id;
  const {t} = useTranslation();
  const {formatNumber} = useFormatters();
  const [selectedStatus, setSelectedStatus] = useState<UnitStatus>('in_stock');
  const {data: statusCounts = []} = useCountUnitsByStatusQuery(productId);
  const query = useListProductUnitsInfiniteQuery({productId, status: selectedStatus});
  return (
    <PagedList
      query={query}
      header={
        <Column gap="sm">
          <ProductSummaryCard detail={detail} />
          <ChipGroup
            isScrollable
            label={t('inventory.product.unitStatus')}
            options={statusCounts.map(({status, unitCount}) => ({
              value: status,
              label: `${t(`labels.unitStatus.${status}`)} (${formatNumber(unitCount)})`,
            }))}
            value={selectedStatus}
            onChange={setSelectedStatus}
          />
        </Column>
      }
      getKey={unit => unit.id}
      renderItem={unit => <UnitCard unit={unit} />}
      emptyState={<EmptyState icon="barcode-outline" title={t('inventory.product.noUnits')} />}
    />
  );
}
