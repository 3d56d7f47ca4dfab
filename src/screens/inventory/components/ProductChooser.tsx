import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {PagedList, Screen, SearchCorrection} from '../../../components';
import {useShopProfile} from '../../../context/ShopProfileContext';
import {useSearchProductsInfiniteQuery} from '../../../features/productSearchApi';
import {AddProductButtons} from './AddProductButtons';
import {NoProducts} from './NoProducts';
import {ProductCard} from './ProductCard';
import {ScanSearchBar} from '../../../components/stock/ScanSearchBar';

export function ProductChooser({onSelect}: {onSelect(productId: string): void}): ReactNode {
  const {t} = useTranslation();
  const {branch} = useShopProfile();
  const [searchText, setSearchText] = useState('');
  const query = useSearchProductsInfiniteQuery({
    query: searchText,
    branchId: branch.id,
    excludesServices: true,
  });
  return (
    <Screen
      isScrollable={false}
      title={t('common.receiveStock')}
      subtitle={t('inventory.receive.chooseProduct')}
      toolbar={
        <>
          <ScanSearchBar
            placeholder={t('inventory.receive.searchPlaceholder')}
            value={searchText}
            onChangeText={setSearchText}
          />
          <SearchCorrection correctedQuery={query.data?.pages[0][0]?.correctedQuery} />
        </>
      }
      footer={<AddProductButtons searchText={searchText} />}>
      <PagedList
        query={query}
        getKey={({product}) => product.id}
        renderItem={({product, stockCount}) => (
          <ProductCard
            product={product}
            stockCount={stockCount}
            onPress={() => onSelect(product.id)}
          />
        )}
        emptyState={<NoProducts searchText={searchText} />}
      />
    </Screen>
  );
}
