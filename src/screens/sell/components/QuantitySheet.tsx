import type {ReactNode} from 'react';
import type {QuantitySheetTarget} from '../../../features/sellOutcome';
import {BulkSheet} from './BulkSheet';
import type {LinesSavedHandler} from './SaveLinesButton';
import {SerialSheet} from './SerialSheet';

export interface QuantitySheetProps extends QuantitySheetTarget {
  /** Focuses the serial filter, so that the next scanned code selects a unit. */
  hasKeyboardScanner?: boolean;
  /** Called after the cart has changed. The parent then unmounts the sheet. */
  onSaved: LinesSavedHandler;
  /** Adds a Remove button to the sheet of a bulk line. */
  onRemove?(): void;
  onClose(): void;
}

export function QuantitySheet(props: QuantitySheetProps): ReactNode {
  return props.product.serialized ? <SerialSheet {...props} /> : <BulkSheet {...props} />;
}
