import type {Product, StockUnit} from '@torit/domain';
import type {Cart, CartLine} from '../cart/cart';
import type {CartLimit} from '../cart/cartLimits';
import type {AppError} from '../services/appError';
import type {UnitMatch} from '../services/codeLookup.service';
import type {StockedProduct} from '../services/productSearch.service';

export interface QuantitySheetTarget extends StockedProduct {
  prefillQuantity?: number | null;
  /** The units that the search found by serial. */
  matchedUnits?: StockUnit[];
  /** The cart line to change. Without it the sheet adds to the cart. */
  editedLine?: CartLine;
  /** Changes the cart line in the chosen unit, if there is one, instead of adding to it. */
  setsQuantity?: boolean;
}

/** Undo is offered only while `cart` is still the active cart. */
export interface CartChange {
  type: 'changed';
  /** The lines as the user entered them, all of one product. */
  lines: CartLine[];
  previousCart: Cart;
  cart: Cart;
  /** True if the stock allowed less than the requested quantity. */
  isCapped?: boolean;
}

export type Refusal = {type: 'refused'} & (
  | {reason: 'outOfStock' | 'archived' | 'needsSerial'; product: Product}
  | {reason: 'stockCap'; line: CartLine; cartLines: CartLine[]; stockCount: number}
  | {reason: 'limit'; limit: CartLimit}
  | {reason: 'unitInCart' | 'unitUnavailable'; match: UnitMatch}
  | {reason: 'unknownCode' | 'ambiguousCode'; code: string}
  | {reason: 'failed'; error: AppError}
);

/** What a tap on a tile or a scanned code led to. */
export type SellOutcome = CartChange | Refusal | {type: 'needsSheet'; target: QuantitySheetTarget};
