import {useMemo, type ReactElement, type ReactNode} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {SPACING} from '../theme';
import {QueryView, type QueryState} from './QueryView';

/** The part of an RTK infinite query hook's result that a list needs. */
interface PagedQueryState<Item> extends QueryState<{pages: Item[][]}> {
  hasNextPage: boolean;
  isFetching: boolean;
  fetchNextPage(): unknown;
}

interface PagedListProps<Item> {
  query: PagedQueryState<Item>;
  getKey(item: Item): string;
  /** `previousItem` lets an item start a new section. */
  renderItem(item: Item, previousItem: Item | undefined): ReactElement;
  emptyState: ReactElement;
  header?: ReactElement;
}

/** A virtualized list with its loading, error and empty states. Its `Screen` must not scroll. */
export function PagedList<Item>({
  query,
  getKey,
  renderItem,
  emptyState,
  header,
}: PagedListProps<Item>): ReactNode {
  const {data, error, hasNextPage, isFetching, fetchNextPage} = query;
  const items = useMemo(() => (data && !error ? data.pages.flat() : []), [data, error]);
  return (
    <FlatList
      data={items}
      keyExtractor={getKey}
      renderItem={({item, index}) => renderItem(item, items[index - 1])}
      ListHeaderComponent={header}
      ListEmptyComponent={<QueryView query={query}>{() => emptyState}</QueryView>}
      onEndReached={hasNextPage && !isFetching ? () => fetchNextPage() : undefined}
      // Android would close a sheet or blur a field in a row that the opening keyboard clips.
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, gap: SPACING.sm, padding: SPACING.lg, paddingTop: SPACING.xs},
});
