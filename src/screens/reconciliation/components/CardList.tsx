import type {ReactElement, ReactNode} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {SPACING} from '../../../theme';

interface CardListProps<Item> {
  items: Item[];
  header: ReactElement;
  renderItem(item: Item): ReactElement;
}

/** A virtualized list of items that are already in memory. Its `Screen` must not scroll. */
export function CardList<Item>({items, header, renderItem}: CardListProps<Item>): ReactNode {
  return (
    <FlatList
      data={items}
      renderItem={({item}) => renderItem(item)}
      ListHeaderComponent={header}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {gap: SPACING.sm, padding: SPACING.lg, paddingTop: SPACING.xs},
});
