import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Column, ErrorNotice, PagedList, Screen, SearchCorrection} from '../../components';
import {useShopProfile} from '../../context/ShopProfileContext';
import {useIdentifyUnitsMutation} from '../../features/inventoryApi';
import {useSearchProductsInfiniteQuery} from '../../features/productSearchApi';
import {useFindUnitsBySerialQuery} from '../../features/stockUnitApi';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useRootNavigation} from '../../hooks/useRootNavigation';
import {AddProductButtons} from './components/AddProductButtons';
import {NoProducts} from './components/NoProducts';
import {ProductCard} from './components/ProductCard';
import {
  ARCHIVED_FILTER,
  ProductFilterChips,
  type ProductFilter,
} from './components/ProductFilterChips';
import {ScanSearchBar} from '../../components/stock/ScanSearchBar';
import {UnitCard} from './components/UnitCard';

export function InventoryScreen(): ReactNode {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const {branch} = useShopProfile();
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<ProductFilter>(null);
  const query = useSearchProductsInfiniteQuery({
    query: searchText,
    branchId: branch.id,
    category: filter === ARCHIVED_FILTER ? null : filter,
    isArchived: filter === ARCHIVED_FILTER,
  });
  // Apart from the product search, so that a serial is found whatever the filter.
  const {data: matchedUnits = []} = useFindUnitsBySerialQuery(searchText);
  const [identifyUnits] = useIdentifyUnitsMutation();

  const codeLookup = useAsyncAction(async (code: string) => {
    const units = await identifyUnits(code).unwrap();
    if (units.length === 1) {
      setSearchText('');
      navigation.navigate('UnitDetail', {stockUnitId: units[0].id});
    } else {
      setSearchText(code);
    }
  });

  return (
    <Screen
      isScrollable={false}
      title={t('common.tabs.Inventory')}
      headerActions={
        <Button
          variant="text"
          icon="document-text-outline"
          label={t('productImport.open')}
          onPress={() => navigation.navigate('ProductImport')}
        />
      }
      toolbar={
        <>
          <ScanSearchBar
            placeholder={t('inventory.searchPlaceholder')}
            value={searchText}
            onChangeText={setSearchText}
            onSubmit={codeLookup.runAction}
          />
          <SearchCorrection correctedQuery={query.data?.pages[0][0]?.correctedQuery} />
          <ErrorNotice error={codeLookup.error} />
        </>
      }
      footer={
        <Button
          icon="download-outline"
          label={t('common.receiveStock')}
          onPress={() => navigation.navigate('ReceiveStock')}
        />
      }>
      <PagedList
        query={query}
        header={
          <Column gap="sm">
            <ProductFilterChips value={filter} onChange={setFilter} />
            {matchedUnits.length === 0 && <AddProductButtons searchText={searchText} />}
            {matchedUnits.map(unit => (
              <UnitCard key={unit.id} unit={unit} />
            ))}
          </Column>
        }
        getKey={({product}) => product.id}
        renderItem={({product, stockCount}) => (
          <ProductCard
            product={product}
            stockCount={stockCount}
            onPress={() => navigation.navigate('ProductDetail', {productId: product.id})}
          />
        )}
        emptyState={
          matchedUnits.length > 0 ? (
            <></>
          ) : (
            <NoProducts isFiltered={searchText !== '' || filter !== null} />
          )
        }
      />
    </Screen>
  );
}
