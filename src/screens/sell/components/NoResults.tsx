import {parseSearchInput, STANDARD_VAT_RATE_PCT} from '@torit/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {CartLine} from '../../../cart/cart';
import {createOneOffCartLine} from '../../../cart/cartLines';
import {EmptyState, ListCard} from '../../../components';
import {useHasRole} from '../../../context/ShopProfileContext';
import {useRootNavigation} from '../../../hooks/useRootNavigation';
import {convertSearchToPrefill} from '../../products/productForm';

interface NoResultsProps {
  searchText: string;
  hasCategory: boolean;
  onClearCategory(): void;
  onAddOneOffLine(draftLine: CartLine): void;
}

function createDraftLine(searchText: string): CartLine {
  const {quantity, query} = parseSearchInput(searchText);
  const {initialName: name = ''} = convertSearchToPrefill(query);
  const line = createOneOffCartLine({name, priceMinor: 0, vatRatePct: STANDARD_VAT_RATE_PCT});
  return {...line, qty: quantity ?? 1};
}

export function NoResults({
  searchText,
  hasCategory,
  onClearCategory,
  onAddOneOffLine,
}: NoResultsProps): ReactNode {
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
    <>
      {/* First, so that it stays above the keyboard. */}
      {!hasCategory && (
        <ListCard
          icon="add-circle-outline"
          title={t('sell.oneOff.add')}
          subtitle={t('sell.oneOff.hint')}
          onPress={() => onAddOneOffLine(createDraftLine(searchText))}
        />
      )}
      <EmptyState
        icon="search-outline"
        title={t('sell.noMatchTitle', {query})}
        message={t('sell.noMatchMessage')}
        action={action}
      />
    </>
  );
}
