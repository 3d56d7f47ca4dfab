import {memo, type ReactNode} from 'react';
import {shallowEqual} from 'react-redux';
import {Touchable} from '../../../components';
import type {TileGesture} from '../../../features/sellThunks';
import type {ProductSearchResult} from '../../../services/productSearch.service';
import {createStylesHook, RADII, SPACING} from '../../../theme';
import {areResultsEqual} from '../areResultsEqual';
import {useProductSummary} from '../useProductSummary';
import {RowContent, TileContent} from './ProductItemContent';

export type TileHandler = (result: ProductSearchResult, gesture: TileGesture) => void;

interface ProductItemProps {
  result: ProductSearchResult;
  /** Null for a full-width row. */
  tileWidth: number | null;
  /** Translated once by the list, because every keystroke renders several products. */
  longPressLabel: string;
  onGesture: TileHandler;
}

function arePropsEqual(
  {result: previousResult, ...previousProps}: ProductItemProps,
  {result: nextResult, ...nextProps}: ProductItemProps,
): boolean {
  return shallowEqual(previousProps, nextProps) && areResultsEqual(previousResult, nextResult);
}

function ProductItemView({
  result,
  tileWidth,
  longPressLabel,
  onGesture,
}: ProductItemProps): ReactNode {
  const styles = useStyles();
  const summary = useProductSummary(result);
  const isTile = tileWidth !== null;
  return (
    <Touchable
      actionKey={result.product.id}
      aria-label={summary.accessibilityLabel}
      accessibilityActions={[{name: 'longpress', label: longPressLabel}]}
      onAccessibilityAction={() => onGesture(result, 'longPress')}
      onPress={() => onGesture(result, 'press')}
      onLongPress={() => onGesture(result, 'longPress')}
      style={[
        isTile ? [styles.tile, {width: tileWidth}] : styles.row,
        summary.isOutOfStock && styles.outOfStock,
        isTile && summary.cartText !== '' && styles.inCartTile,
      ]}>
      {isTile ? <TileContent {...summary} /> : <RowContent {...summary} />}
    </Touchable>
  );
}

/** A product as a tile or as a row. The two differ only in layout. */
export const ProductItem = memo(ProductItemView, arePropsEqual);

const useStyles = createStylesHook(colors => ({
  // Three lines of name and the price. Six tiles fit above the cart bar at 360 × 640.
  tile: {
    flexShrink: 1,
    minHeight: 100,
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  // Two lines of name. Three rows fit above the keyboard and the cart bar at 360 × 640.
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 56,
    marginBottom: -1,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  outOfStock: {borderColor: colors.disabledFill, backgroundColor: colors.screenBackground},
  inCartTile: {borderColor: colors.accentText},
}));
