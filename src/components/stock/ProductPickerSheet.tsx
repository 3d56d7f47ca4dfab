import {omitIfContained} from '@torit/domain';
import {useState, type PropsWithChildren, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  EmptyState,
  getCategoryIcon,
  ListCard,
  PagedList,
  SearchBar,
  SearchCorrection,
  Sheet,
} from '..';
import {useShopProfile} from '../../context/ShopProfileContext';
import {useSearchProductsInfiniteQuery} from '../../features/productSearchApi';
import {useFormatters} from '../../hooks/useFormatters';
import {SPACING} from '../../theme';

/** `children` appear above the list. */
interface ProductPickerSheetProps extends PropsWithChildren {
  subtitle?: string;
  onSelect(productId: string): void;
  onNewModel(modelName: string): void;
  onClose(): void;
}

/** Chooses among the serialized products. */
export function ProductPickerSheet({
  subtitle,
  onSelect,
  onNewModel,
  onClose,
  children,
}: ProductPickerSheetProps): ReactNode {
  const {t} = useTranslation();
  const {formatModelName} = useFormatters();
  const {branch} = useShopProfile();
  const [searchText, setSearchText] = useState('');
  const query = useSearchProductsInfiniteQuery({
    query: searchText,
    branchId: branch.id,
    isSerializedOnly: true,
  });
  return (
    <Sheet
      isScrollable={false}
      title={t('tradeIn.device.chooseModel')}
      subtitle={subtitle}
      onClose={onClose}>
      <SearchBar
        placeholder={t('tradeIn.device.searchModel')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <SearchCorrection correctedQuery={query.data?.pages[0][0]?.correctedQuery} />
      {children}
      <View style={styles.list}>
        <PagedList
          query={query}
          getKey={({product}) => product.id}
          renderItem={({product}) => (
            <ListCard
              icon={getCategoryIcon(product.category)}
              title={formatModelName(product)}
              subtitle={omitIfContained(product.brand, formatModelName(product))}
              onPress={() => onSelect(product.id)}
            />
          )}
          emptyState={
            <EmptyState
              icon="search-outline"
              title={t('tradeIn.device.noModelMatch')}
              action={{
                label: t('tradeIn.device.addNewModel'),
                onPress: () => onNewModel(searchText),
              }}
            />
          }
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // A set height keeps the search bar still as the results change. `PagedList` pads itself.
  list: {height: 480, flexShrink: 1, marginHorizontal: -SPACING.lg, marginBottom: -SPACING.lg},
});
