import {memo, useEffect, useRef, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, useWindowDimensions, View} from 'react-native';
import type {CartLine} from '../../../cart/cart';
import {OfflineNotice, QueryView} from '../../../components';
import type {ProductSearchResult} from '../../../services/productSearch.service';
import {SPACING} from '../../../theme';
import type {SellResults} from '../useSellResults';
import {CART_BAR_INSET} from './CartBar';
import {NoResults} from './NoResults';
import {ProductItem, type TileHandler} from './ProductItem';

const MIN_COLUMN_WIDTH = 180;
const MIN_COLUMN_COUNT = 2;
const TILE_GAP = SPACING.sm;

interface ProductListProps {
  results: SellResults;
  showsTiles: boolean;
  width: number;
  /** Dismissing the keyboard also blurs the search field. */
  dismissesKeyboardOnDrag: boolean;
  onGesture: TileHandler;
  onClearCategory(): void;
  onAddOneOffLine(draftLine: CartLine): void;
}

function ProductListView({
  results,
  showsTiles,
  width,
  dismissesKeyboardOnDrag,
  onGesture,
  onClearCategory,
  onAddOneOffLine,
}: ProductListProps): ReactNode {
  const {t} = useTranslation();
  const {fontScale} = useWindowDimensions();
  const [isScrolled, setIsScrolled] = useState(false);
  const columnCount = showsTiles
    ? Math.max(Math.floor(width / MIN_COLUMN_WIDTH / fontScale), MIN_COLUMN_COUNT)
    : 1;
  const tileWidth = (width - 2 * SPACING.lg + TILE_GAP) / columnCount - TILE_GAP;
  const longPressLabel = t('sell.setQuantity');

  const listRef = useRef<FlatList<ProductSearchResult>>(null);
  const scrollOffsetRef = useRef(0);
  useEffect(() => {
    if (scrollOffsetRef.current > 0) {
      scrollOffsetRef.current = 0;
      listRef.current?.scrollToOffset({offset: 0, animated: false});
      setIsScrolled(false);
    }
  }, [results.listVersion]);

  return (
    <FlatList
      // FlatList cannot change numColumns while it is mounted.
      key={columnCount}
      ref={listRef}
      data={results.data}
      numColumns={columnCount}
      columnWrapperStyle={showsTiles ? styles.tileRow : undefined}
      // Keyed by index, so that a keystroke updates the rows' views instead of replacing them.
      keyExtractor={(_result, index) => String(index)}
      renderItem={({item}) => (
        <ProductItem
          result={item}
          tileWidth={showsTiles ? tileWidth : null}
          longPressLabel={longPressLabel}
          onGesture={onGesture}
        />
      )}
      ListHeaderComponent={showsTiles ? <OfflineNotice message={t('sell.offline')} /> : null}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={
        <View style={styles.emptyState}>
          <QueryView query={results}>
            {() => (
              <NoResults
                searchText={results.query}
                hasCategory={results.category !== null}
                onClearCategory={onClearCategory}
                onAddOneOffLine={onAddOneOffLine}
              />
            )}
          </QueryView>
        </View>
      }
      onEndReached={results.fetchNextPage}
      // Every keystroke replaces the rows, so only those in view are rendered until the list scrolls.
      initialNumToRender={4}
      windowSize={isScrolled ? 5 : 1}
      onScroll={event => {
        scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
        setIsScrolled(scrollOffsetRef.current > 0);
      }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={dismissesKeyboardOnDrag ? 'on-drag' : 'none'}
      contentContainerStyle={[styles.content, {paddingBottom: CART_BAR_INSET * fontScale}]}
    />
  );
}

/** Shows `results` as tiles or as full-width rows. */
export const ProductList = memo(ProductListView);

const styles = StyleSheet.create({
  content: {flexGrow: 1},
  header: {paddingHorizontal: SPACING.lg},
  tileRow: {gap: TILE_GAP, paddingHorizontal: SPACING.lg, paddingVertical: TILE_GAP / 2},
  emptyState: {flexGrow: 1, paddingHorizontal: SPACING.lg},
});
