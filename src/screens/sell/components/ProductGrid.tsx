import type {ProductCategory} from '@torit/domain';
import {useEffect, useMemo, useRef, type ReactNode} from 'react';
import {FlatList, StyleSheet, useWindowDimensions, View} from 'react-native';
import {QueryView} from '../../../components';
import {useSession} from '../../../context/SessionContext';
import {useSearchProductsInfiniteQuery} from '../../../features/productSearchApi';
import type {ProductSearchResult} from '../../../services/productSearch.service';
import {SPACING} from '../../../theme';
import {useBestSellerIds} from '../useBestSellerIds';
import {CART_BAR_INSET} from './CartBar';
import {NoResults} from './NoResults';
import {ProductTile, type TileHandler} from './ProductTile';

const MIN_COLUMN_WIDTH = 180;
const MIN_COLUMN_COUNT = 2;
const CELL_PADDING = SPACING.md / 2;

interface ProductGridProps {
  searchText: string;
  category: ProductCategory | null;
  width: number;
  /** Dismissing the keyboard also blurs the search field. */
  dismissesKeyboardOnDrag: boolean;
  onTileGesture: TileHandler;
  onClearCategory(): void;
}

/** Each search text has its own cache entry, so a slow result never replaces a newer one. */
export function ProductGrid({
  searchText,
  category,
  width,
  dismissesKeyboardOnDrag,
  onTileGesture,
  onClearCategory,
}: ProductGridProps): ReactNode {
  const {branchId} = useSession();
  const {fontScale} = useWindowDimensions();
  const leadingProductIds = useBestSellerIds();
  const query = useSearchProductsInfiniteQuery(
    {query: searchText, branchId, category, allowsQuantityPrefix: true, leadingProductIds},
    {skip: leadingProductIds === undefined},
  );
  const {data, error, hasNextPage, isFetching, fetchNextPage} = query;
  const results = useMemo(() => (data && !error ? data.pages.flat() : []), [data, error]);
  const columnCount = Math.max(Math.floor(width / MIN_COLUMN_WIDTH / fontScale), MIN_COLUMN_COUNT);

  const listRef = useRef<FlatList<ProductSearchResult>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [searchText, category]);

  return (
    <FlatList
      // FlatList cannot change numColumns while it is mounted.
      key={columnCount}
      ref={listRef}
      data={results}
      numColumns={columnCount}
      keyExtractor={result => result.product.id}
      renderItem={({item}) => (
        <View style={[styles.cell, {width: `${100 / columnCount}%`}]}>
          <ProductTile {...item} onGesture={onTileGesture} />
        </View>
      )}
      ListEmptyComponent={
        <View style={[styles.cell, styles.emptyCell]}>
          <QueryView query={query}>
            {() => (
              <NoResults
                searchText={searchText}
                hasCategory={category !== null}
                onClearCategory={onClearCategory}
              />
            )}
          </QueryView>
        </View>
      }
      onEndReached={hasNextPage && !isFetching ? () => fetchNextPage() : undefined}
      // Every keystroke replaces the rendered rows, so few are kept beyond the viewport.
      initialNumToRender={4}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={dismissesKeyboardOnDrag ? 'on-drag' : 'none'}
      contentContainerStyle={[styles.content, {paddingBottom: CART_BAR_INSET * fontScale}]}
    />
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, paddingHorizontal: SPACING.lg - CELL_PADDING},
  cell: {padding: CELL_PADDING},
  emptyCell: {flexGrow: 1},
});
