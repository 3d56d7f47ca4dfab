import {useState} from 'react';
import {selectDataAndError} from '../../features/api';
import {selectCart} from '../../features/cartSlice';
import {useListBestSellerIdsQuery} from '../../features/productSearchApi';
import {useAppSelector} from '../../hooks/useAppStore';

const NO_PRODUCT_IDS: string[] = [];

/**
 * Returns the best sellers, or undefined while they load. The order is kept while the cart has
 * lines, so a sale that is pulled from another device never moves a tile under the cashier's thumb.
 */
export function useBestSellerIds(): string[] | undefined {
  const {data, error} = useListBestSellerIdsQuery(undefined, {
    selectFromResult: selectDataAndError,
  });
  const isCartEmpty = useAppSelector(state => selectCart(state).lines.length === 0);
  // Selling must not depend on the ranking.
  const latestIds = error ? NO_PRODUCT_IDS : data;
  const [shownIds, setShownIds] = useState(latestIds);
  if (latestIds && shownIds !== latestIds && (isCartEmpty || !shownIds)) {
    setShownIds(latestIds);
  }
  return shownIds;
}
