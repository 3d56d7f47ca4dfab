import type {ProductCategory} from '@torit/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ChipGroup} from '../../../components';
import {useListUsedCategoriesQuery} from '../../../features/productSearchApi';
import {useFormatters} from '../../../hooks/useFormatters';

// Symbols, because a shop's category can have any name.
export const LOW_STOCK_FILTER = Symbol('lowStockFilter');
export const ARCHIVED_FILTER = Symbol('archivedFilter');

/** Null selects every unarchived product. */
export type ProductFilter =
  ProductCategory | typeof LOW_STOCK_FILTER | typeof ARCHIVED_FILTER | null;

interface ProductFilterChipsProps {
  value: ProductFilter;
  onChange(filter: ProductFilter): void;
}

export function ProductFilterChips({value, onChange}: ProductFilterChipsProps): ReactNode {
  const {t} = useTranslation();
  const {formatCategory} = useFormatters();
  const {data: categories = []} = useListUsedCategoriesQuery();
  return (
    <ChipGroup<ProductFilter>
      isScrollable
      label={t('inventory.product.category')}
      options={[
        {value: null, label: t('common.all')},
        {value: LOW_STOCK_FILTER, label: t('inventory.lowStock')},
        ...categories.map(category => ({value: category, label: formatCategory(category)})),
        {value: ARCHIVED_FILTER, label: t('inventory.archived')},
      ]}
      value={value}
      onChange={onChange}
    />
  );
}
