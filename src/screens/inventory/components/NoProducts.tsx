import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState, type ButtonAction} from '../../../components';
import {LOW_STOCK_FILTER, type ProductFilter} from './ProductFilterChips';

interface NoProductsProps {
  searchText: string;
  filter?: ProductFilter;
  action?: ButtonAction;
}

export function NoProducts({searchText, filter = null, action}: NoProductsProps): ReactNode {
  const {t} = useTranslation();
  if (searchText === '' && filter === LOW_STOCK_FILTER) {
    return (
      <EmptyState
        icon="checkmark-circle-outline"
        title={t('inventory.noLowStockTitle')}
        message={t('inventory.noLowStockMessage')}
      />
    );
  }
  return searchText !== '' || filter !== null ? (
    <EmptyState
      icon="search-outline"
      title={t('inventory.noMatchTitle')}
      message={t('inventory.noMatchMessage')}
      action={action}
    />
  ) : (
    <EmptyState
      icon="cube-outline"
      title={t('inventory.emptyTitle')}
      message={t('inventory.emptyMessage')}
      action={action}
    />
  );
}
