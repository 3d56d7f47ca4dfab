import {omitIfContained} from '@torit/domain';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  CATEGORY_ICONS,
  EmptyState,
  ListCard,
  PagedList,
  SearchBar,
  SearchCorrection,
  Sheet,
} from '../../../components';
import {useShopProfile} from '../../../context/ShopProfileContext';
import {useSearchProductsInfiniteQuery} from '../../../features/productSearchApi';
import {useFormatters} from '../../../hooks/useFormatters';
import {SPACING} from '../../../theme';

interface ProductPickerSheetProps {
  onSelect(productId: string): void;
  onNewModel(modelName: string): void;
  onClose(): void;
}

export function ProductPickerSheet({
  onSelect,
  onNewModel,
  onClose,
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
    <Sheet isScrollable={false} title={t('tradeIn.device.chooseModel')} onClose={onClose}>
      <SearchBar
        placeholder={t('tradeIn.device.searchModel')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <SearchCorrection correctedQuery={query.data?.pages[0][0]?.correctedQuery} />
      <View style={styles.list}>
        <PagedList
          query={query}
          getKey={({product}) => product.id}
          renderItem={({product}) => (
            <ListCard
              icon={CATEGORY_ICONS[product.category]}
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
