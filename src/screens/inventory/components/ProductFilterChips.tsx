import type {ProductCategory} from '@torit/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ChipGroup} from '../../../components';
import {useListUsedCategoriesQuery} from '../../../features/productSearchApi';

/** Null selects every unarchived product. */
export type ProductFilter = ProductCategory | 'archived' | null;

interface ProductFilterChipsProps {
  value: ProductFilter;
  onChange(filter: ProductFilter): void;
}

export function ProductFilterChips({value, onChange}: ProductFilterChipsProps): ReactNode {
  const {t} = useTranslation();
  const {data: categories = []} = useListUsedCategoriesQuery();
  return (
    <ChipGroup<ProductFilter>
      isScrollable
      label={t('inventory.product.category')}
      options={[
        {value: null, label: t('common.all')},
        ...categories.map(category => ({value: category, label: t(`labels.category.${category}`)})),
        {value: 'archived', label: t('inventory.archived')},
      ]}
      value={value}
      onChange={onChange}
    />
  );
}
