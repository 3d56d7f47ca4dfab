import type {StockUnit} from '@torit/domain';
import type {ReactNode} from 'react';
import type {CartLine} from '../../../cart/cart';
import type {StockedProduct} from '../../../services/productSearch.service';
import {BulkSheet} from './BulkSheet';
import type {LinesSavedHandler} from './SaveLinesButton';
import {SerialSheet} from './SerialSheet';

export interface QuantitySheetTarget extends StockedProduct {
  prefillQuantity?: number | null;
  /** The units that the search found by serial. */
  matchedUnits?: StockUnit[];
  /** The cart line to change. Without it the sheet adds to the cart. */
  editedLine?: CartLine;
}

export interface QuantitySheetProps extends QuantitySheetTarget {
  /** Called after the cart has changed. The parent then unmounts the sheet. */
  onSaved: LinesSavedHandler;
  onClose(): void;
}

export function QuantitySheet(props: QuantitySheetProps): ReactNode {
  return props.product.serialized ? <SerialSheet {...props} /> : <BulkSheet {...props} />;
}
