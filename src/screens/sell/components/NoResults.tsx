import {parseSearchInput} from '@torit/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../components';
import {useHasRole} from '../../../context/ShopProfileContext';
import {useRootNavigation} from '../../../hooks/useRootNavigation';
import {convertSearchToPrefill} from '../../products/productForm';

interface NoResultsProps {
  searchText: string;
  hasCategory: boolean;
  onClearCategory(): void;
}

export function NoResults({searchText, hasCategory, onClearCategory}: NoResultsProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const canAddProduct = useHasRole('stock_clerk');
  const {query} = parseSearchInput(searchText);
  const addAction = canAddProduct
    ? {
        label: t('sell.addProduct'),
        onPress: () => navigation.navigate('ProductForm', convertSearchToPrefill(query)),
      }
    : undefined;
  // The product may exist in another category, where adding it would make a duplicate.
  const action = hasCategory
    ? {label: t('sell.searchAllCategories'), onPress: onClearCategory}
    : addAction;

  return query === '' ? (
    <EmptyState
      icon="cube-outline"
      title={t('sell.noProductsTitle')}
      message={t(canAddProduct ? 'sell.noProductsMessage' : 'sell.askForProducts')}
      action={action}
    />
  ) : (
    <EmptyState
      icon="search-outline"
      title={t('sell.noMatchTitle', {query})}
      message={t('sell.noMatchMessage')}
      action={action}
    />
  );
}
