import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Column,
  ErrorNotice,
  IconButton,
  PagedList,
  Row,
  Screen,
  SearchCorrection,
} from '../../components';
import {useSession} from '../../context/SessionContext';
import {useSearchProductsInfiniteQuery} from '../../features/productSearchApi';
import {useListBranchesQuery} from '../../features/shopApi';
import {useFindUnitsBySerialQuery} from '../../features/stockUnitApi';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useCategoryFilter} from '../../hooks/useCategoryFilter';
import {useRootNavigation} from '../../hooks/useRootNavigation';
import {identifyUnits} from '../../services/stockUnit.service';
import {convertSearchToPrefill} from '../products/productForm';
import {NoProducts} from './components/NoProducts';
import {ProductCard} from './components/ProductCard';
import {
  ARCHIVED_FILTER,
  LOW_STOCK_FILTER,
  ProductFilterChips,
  type ProductFilter,
} from './components/ProductFilterChips';
import {ScanSearchBar} from '../../components/stock/ScanSearchBar';
import {useIsTabHidden} from '../../hooks/useIsTabHidden';
import {UnitCard} from './components/UnitCard';

export function InventoryScreen(): ReactNode {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const {database, branchId} = useSession();
  const {data: branches = []} = useListBranchesQuery();
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useCategoryFilter<ProductFilter>();
  const skip = useIsTabHidden();
  const query = useSearchProductsInfiniteQuery(
    {
      query: searchText,
      branchId,
      category: typeof filter === 'string' ? filter : null,
      isLowStockOnly: filter === LOW_STOCK_FILTER,
      isArchived: filter === ARCHIVED_FILTER,
    },
    {skip},
  );
  // Apart from the product search, so that a serial is found whatever the filter.
  const {data: matchedUnits = []} = useFindUnitsBySerialQuery(searchText, {skip});

  const codeLookup = useAsyncAction(async (code: string) => {
    const units = await identifyUnits(database.orm, code);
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
        <>
          {' '}
          <Button
            variant="text"
            label={t('productImport.open')}
            onPress={() => navigation.navigate('ProductImport')}
          />
          <IconButton
            icon="albums-outline"
            label={t('inventory.fromCatalog')}
            onPress={() => navigation.navigate('Catalog')}
          />
          {branches.length > 1 && (
            <IconButton
              icon="swap-horizontal-outline"
              label={t('inventory.transfer.listTitle')}
              onPress={() => navigation.navigate('StockTransfers')}
            />
          )}
        </>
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
        <Row gap="sm">
          <Button
            variant="secondary"
            label={t('inventory.addProduct')}
            onPress={() => navigation.navigate('ProductForm', convertSearchToPrefill(searchText))}
          />
          <Button
            isFlexible
            icon="download-outline"
            label={t('common.receiveStock')}
            onPress={() => navigation.navigate('ReceiveStock')}
          />
        </Row>
      }>
      <PagedList
        query={query}
        header={
          <Column gap="sm">
            <ProductFilterChips value={filter} onChange={setFilter} />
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
            <NoProducts
              searchText={searchText}
              filter={filter}
              action={{
                label: t('inventory.browseCatalog'),
                onPress: () => navigation.navigate('Catalog'),
              }}
            />
          )
        }
      />
    </Screen>
  );
}
