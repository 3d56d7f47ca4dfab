import type {ProductCategory} from '@torit/domain';
import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ChipGroup} from '../../../components';
import {useListUsedCategoriesQuery} from '../../../features/productSearchApi';
import {useFormatters} from '../../../hooks/useFormatters';

interface CategoryChipsProps {
  /** Null selects every category. */
  category: ProductCategory | null;
  onChange(category: ProductCategory | null): void;
}

function CategoryChipsView({category, onChange}: CategoryChipsProps): ReactNode {
  const {t} = useTranslation();
  const {formatCategory} = useFormatters();
  const {data: categories = []} = useListUsedCategoriesQuery();
  return (
    <ChipGroup
      isScrollable
      label={t('sell.categories')}
      options={[
        {value: null, label: t('common.all')},
        ...categories.map(value => ({value, label: formatCategory(value)})),
      ]}
      value={category}
      onChange={onChange}
    />
  );
}

export const CategoryChips = memo(CategoryChipsView);
