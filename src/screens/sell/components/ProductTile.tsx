import {getListPrice, getPiecesPerUnit, sumBy} from '@torit/domain';
import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {shallowEqual} from 'react-redux';
import {findLatestLine, listProductLines} from '../../../cart/cartLines';
import {getTapUnit} from '../../../cart/tapLine';
import {
  AppText,
  CATEGORY_ICONS,
  Column,
  getStockLabel,
  IconBox,
  Row,
  StockBadge,
  Touchable,
} from '../../../components';
import {selectCart} from '../../../features/cartSlice';
import type {TileGesture} from '../../../features/sellThunks';
import {useAppSelector} from '../../../hooks/useAppStore';
import {useFormatters} from '../../../hooks/useFormatters';
import {joinDetails} from '../../../i18n/joinDetails';
import type {ProductSearchResult} from '../../../services/productSearch.service';
import {createStylesHook, RADII, SPACING} from '../../../theme';

export type TileHandler = (result: ProductSearchResult, gesture: TileGesture) => void;

interface ProductTileProps extends ProductSearchResult {
  onGesture: TileHandler;
}

/** Each search returns a new `matchedUnits` array, which is usually empty. */
function arePropsEqual(
  {matchedUnits: previousUnits, ...previousProps}: ProductTileProps,
  {matchedUnits: nextUnits, ...nextProps}: ProductTileProps,
): boolean {
  return shallowEqual(previousProps, nextProps) && shallowEqual(previousUnits, nextUnits);
}

function ProductTileView({onGesture, ...result}: ProductTileProps): ReactNode {
  const {product, stockCount, matchedUnits} = result;
  const {t} = useTranslation();
  const {formatMoney, formatNumber, formatProductDetails, formatProductName} = useFormatters();
  const styles = useStyles();
  const latestLine = useAppSelector(state =>
    product.serialized ? undefined : findLatestLine(selectCart(state).lines, product.id),
  );
  const cartQuantity = useAppSelector(state =>
    sumBy(listProductLines(selectCart(state).lines, product.id), line => line.qty),
  );

  const matchedUnit = matchedUnits.length === 1 ? matchedUnits[0] : undefined;
  const sellUnit = latestLine?.sellUnit ?? getTapUnit(product, stockCount, []);
  const sellUnitCount = Math.floor(stockCount / getPiecesPerUnit(product, sellUnit));
  const price = formatMoney(
    latestLine?.unitPriceMinor ?? matchedUnit?.resalePriceMinor ?? getListPrice(product, sellUnit),
  );
  const priceText = sellUnit === 'pack' ? t('sell.pricePerPack', {price}) : price;
  const name = formatProductName(product);
  const packText = sellUnit === 'pack' && t('common.packOf', {packSize: product.packSize});
  const details = joinDetails(formatProductDetails(product), packText);
  const cartText = cartQuantity > 0 && t('sell.inCart', {quantity: cartQuantity});
  const stock = {count: sellUnitCount, sellUnit, serialized: product.serialized};
  const isOutOfStock = stockCount <= 0;
  const textColor = isOutOfStock ? 'textSecondary' : 'textPrimary';

  return (
    <Touchable
      aria-label={[name, details, priceText, getStockLabel(t, stock), cartText]
        .filter(Boolean)
        .join(', ')}
      accessibilityActions={[{name: 'longpress', label: t('sell.setQuantity')}]}
      onAccessibilityAction={() => onGesture(result, 'longPress')}
      onPress={() => onGesture(result, 'press')}
      onLongPress={() => onGesture(result, 'longPress')}
      style={[
        styles.tile,
        isOutOfStock && styles.outOfStockTile,
        cartQuantity > 0 && styles.inCartTile,
      ]}>
      <Row style={styles.topRow}>
        <IconBox
          icon={CATEGORY_ICONS[product.category]}
          tone={isOutOfStock ? 'neutral' : 'accent'}
        />
        {cartQuantity > 0 && (
          <View style={styles.cartQuantity}>
            <AppText isBold color="textOnFill">
              {formatNumber(cartQuantity)}
            </AppText>
          </View>
        )}
      </Row>
      <Column style={styles.description}>
        <AppText isBold color={textColor} numberOfLines={3}>
          {name}
        </AppText>
        {details !== '' && (
          <AppText size="small" color="textSecondary" numberOfLines={2}>
            {details}
          </AppText>
        )}
        {matchedUnit && (
          <AppText size="caption" isBold color="accentText">
            {matchedUnit.serial}
            {matchedUnit.status !== 'in_stock' &&
              ` · ${t(`labels.unitStatus.${matchedUnit.status}`)}`}
          </AppText>
        )}
      </Column>
      <AppText isBold color={textColor}>
        {priceText}
      </AppText>
      <StockBadge {...stock} />
    </Touchable>
  );
}

/** Selects only its own product's lines from the cart, so adding a line re-renders no other tile. */
export const ProductTile = memo(ProductTileView, arePropsEqual);

const useStyles = createStylesHook(colors => ({
  tile: {
    flexGrow: 1,
    gap: SPACING.xs,
    padding: SPACING.md,
    borderWidth: 1.5,
    borderColor: colors.outline,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  outOfStockTile: {borderColor: colors.disabledFill, backgroundColor: colors.screenBackground},
  inCartTile: {borderColor: colors.accentText},
  topRow: {justifyContent: 'space-between'},
  description: {flexGrow: 1},
  cartQuantity: {
    minWidth: 28,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.card,
    backgroundColor: colors.accentFill,
  },
}));
