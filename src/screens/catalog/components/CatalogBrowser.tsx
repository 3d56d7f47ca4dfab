import {useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import {ChipGroup, EmptyState, Screen, SearchBar, SearchCorrection} from '../../../components';
import {useRootNavigation} from '../../../hooks/useRootNavigation';
import type {CatalogEntry} from '../../../services/catalog.service';
import {SPACING} from '../../../theme';
import {convertSearchToPrefill} from '../../products/productForm';
import {createCatalogSearch, listBrands} from '../catalogModels';
import {CatalogModelCard} from './CatalogModelCard';

export function CatalogBrowser({entries}: {entries: CatalogEntry[]}): ReactNode {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const [searchText, setSearchText] = useState('');
  const [brand, setBrand] = useState<string | null>(null);
  const searchCatalog = useMemo(() => createCatalogSearch(entries), [entries]);
  const {models, correctedQuery} = searchCatalog({brand, searchText});
  return (
    <Screen
      isScrollable={false}
      title={t('catalog.title')}
      toolbar={
        <>
          <SearchBar
            placeholder={t('catalog.searchPlaceholder')}
            value={searchText}
            onChangeText={setSearchText}
          />
          <ChipGroup
            isScrollable
            label={t('catalog.brands')}
            options={[
              {value: null, label: t('common.all')},
              ...listBrands(entries).map(value => ({value, label: value})),
            ]}
            value={brand}
            onChange={setBrand}
          />
          <SearchCorrection correctedQuery={correctedQuery} />
        </>
      }>
      <FlatList
        data={models}
        keyExtractor={model => model.name}
        renderItem={({item}) => <CatalogModelCard model={item} />}
        ListEmptyComponent={
          <EmptyState
            icon="search-outline"
            title={t('catalog.noMatchTitle')}
            message={t('catalog.noMatchMessage')}
            action={{
              label: t('inventory.addProduct'),
              onPress: () => navigation.navigate('ProductForm', convertSearchToPrefill(searchText)),
            }}
          />
        }
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, gap: SPACING.md, padding: SPACING.lg, paddingTop: 0},
});
