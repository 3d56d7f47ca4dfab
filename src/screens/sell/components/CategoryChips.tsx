import type {ProductCategory} from '@torit/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ChipGroup, Column, Row} from '../../../components';
import {useListUsedCategoriesQuery} from '../../../features/productSearchApi';
import {HeldCartsChip} from '../../cart/components/HeldCartsChip';

interface CategoryChipsProps {
  /** Null selects every category. */
  category: ProductCategory | null;
  onChange(category: ProductCategory | null): void;
}

export function CategoryChips({category, onChange}: CategoryChipsProps): ReactNode {
  const {t} = useTranslation();
  const {data: categories = []} = useListUsedCategoriesQuery();
  // The held carts stay in view while the categories scroll.
  return (
    <Row gap="xl">
      <Column isFlexible>
        <ChipGroup
          isScrollable
          label={t('sell.categories')}
          options={[
            {value: null, label: t('common.all')},
            ...categories.map(value => ({value, label: t(`labels.category.${value}`)})),
          ]}
          value={category}
          onChange={onChange}
        />
      </Column>
      <HeldCartsChip />
    </Row>
  );
}
