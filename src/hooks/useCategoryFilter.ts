import type {ProductCategory} from '@torit/domain';
import {useState} from 'react';
import {useListUsedCategoriesQuery} from '../features/productSearchApi';

/** Holds a filter, and resets a category to null once it has no unarchived product. */
export function useCategoryFilter<Filter = ProductCategory>(): [
  Filter | null,
  (filter: Filter | null) => void,
] {
  const [filter, setFilter] = useState<Filter | null>(null);
  const {data: categories} = useListUsedCategoriesQuery();
  if (typeof filter === 'string' && categories && !categories.includes(filter)) {
    setFilter(null);
  }
  return [filter, setFilter];
}
