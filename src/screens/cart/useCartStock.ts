import type {CartLine} from '../../cart/cart';
import {collectStockKeys, findStockShortages, type CartStock} from '../../checkout/stockShortages';
import {useGetCartStockQuery} from '../../features/cartApi';

interface CartStockState {
  /** Undefined until the stock of exactly these lines has been read. */
  stock: CartStock | undefined;
  /** The quantity available to each line that exceeds the stock, by line id. */
  shortages: Map<string, number>;
}

export function useCartStock(lines: readonly CartLine[]): CartStockState {
  const {currentData: stock} = useGetCartStockQuery(collectStockKeys(lines));
  return {stock, shortages: stock ? findStockShortages(lines, stock) : new Map()};
}
