import {getListPrice, getPiecesPerUnit, sumBy, type SellUnit} from '@torit/domain';
import type {TFunction} from 'i18next';
import {shallowEqual} from 'react-redux';
import type {CartLine} from '../../cart/cart';
import {listProductLines} from '../../cart/cartLines';
import {formatQuantity} from '../../cart/quantityText';
import {
  findLatestLineInUnit,
  getRepeatPrice,
  getTapUnit,
  listRemainingPrices,
} from '../../cart/tapLine';
import {getStockLabel, getStockTone} from '../../components';
import {selectCart} from '../../features/cartSlice';
import {useAppSelector} from '../../hooks/useAppStore';
import {useFormatters} from '../../hooks/useFormatters';
import {getTranslator} from '../../i18n';
import {joinDetails} from '../../i18n/joinDetails';
import type {ProductSearchResult} from '../../services/productSearch.service';
import type {Tone} from '../../theme';

/** What a tile or a row shows. The price and the stock are in the unit that a tap sells. */
export interface ProductSummary {
  name: string;
  details: string;
  matchedWords: string[];
  /** The serial that the search found, with its status unless it is in stock. */
  serialText: string;
  priceText: string;
  stockText: string;
  stockTone: Tone;
  isOutOfStock: boolean;
  /** The quantity in the cart, or empty. It is a bare number unless `hasPacks`. */
  cartText: string;
  hasPacks: boolean;
  accessibilityLabel: string;
}

/** Returns the prices at which a tap can sell. There is at least one. */
function listTapPrices(
  result: ProductSearchResult,
  sellUnit: SellUnit,
  lines: CartLine[],
): number[] {
  const {product, matchedUnits, unitPricesMinor = []} = result;
  if (matchedUnits.length === 1) {
    return [matchedUnits[0].resalePriceMinor ?? product.priceMinor];
  }
  const remainingPrices = listRemainingPrices(unitPricesMinor, lines);
  if (remainingPrices.length > 0) {
    return remainingPrices;
  }
  const cartLine = findLatestLineInUnit(lines, product.id, sellUnit);
  return [cartLine ? getRepeatPrice(cartLine) : getListPrice(product, sellUnit)];
}

/** `stockLabel` is the longer text for screen readers. */
function describeStock(
  t: TFunction,
  {product, stockCount}: ProductSearchResult,
  sellUnit: SellUnit,
): Pick<ProductSummary, 'stockText' | 'stockTone' | 'isOutOfStock'> & {stockLabel: string} {
  if (product.isService) {
    const stockLabel = t('sell.service');
    return {stockLabel, stockText: stockLabel, stockTone: 'accent', isOutOfStock: false};
  }
  const count = Math.floor(stockCount / getPiecesPerUnit(product, sellUnit));
  const stockLabel = getStockLabel(t, {count, sellUnit, serialized: false});
  return {
    stockLabel,
    stockText: count > 0 ? stockLabel : t('sell.noStock'),
    stockTone: getStockTone(product, stockCount),
    isOutOfStock: count <= 0,
  };
}

/** Selects only the product's own cart lines, so adding a line re-renders no other product. */
export function useProductSummary(result: ProductSearchResult): ProductSummary {
  const {product, stockCount, matchedUnits, matchedWords} = result;
  const {language, formatNumber, formatPrice, formatProductDetails, formatProductName} =
    useFormatters();
  // `useTranslation` would copy the i18n instance and subscribe to it for each row.
  const t = getTranslator(language);
  const lines = useAppSelector(
    state => listProductLines(selectCart(state).lines, product.id),
    shallowEqual,
  );
  const sellUnit = getTapUnit(product, stockCount, lines);
  const matchedUnit = matchedUnits.length === 1 ? matchedUnits[0] : undefined;

  function getPriceText(): string {
    const pricesMinor = new Set(listTapPrices(result, sellUnit, lines));
    const price = formatPrice(Math.min(...pricesMinor));
    if (sellUnit === 'pack') {
      return t('sell.pricePerPack', {price});
    }
    return pricesMinor.size > 1 ? t('sell.priceFrom', {price}) : price;
  }

  const name = formatProductName(product);
  const packText = sellUnit === 'pack' && t('common.packOf', {packSize: product.packSize});
  const details = joinDetails(formatProductDetails(product), packText);
  const unitStatus = matchedUnit?.status ?? 'in_stock';
  const priceText = getPriceText();
  const {stockLabel, ...stock} = describeStock(t, result, sellUnit);
  const quantity = formatQuantity(t, lines);
  const hasPacks = product.packSize > 1;
  const cartLabel = quantity && t('sell.inCart', {quantity});
  return {
    name,
    details,
    matchedWords,
    serialText: joinDetails(
      matchedUnit?.serial,
      unitStatus !== 'in_stock' && t(`labels.unitStatus.${unitStatus}`),
    ),
    priceText,
    ...stock,
    cartText: quantity && !hasPacks ? formatNumber(sumBy(lines, line => line.qty)) : quantity,
    hasPacks,
    accessibilityLabel: [name, details, priceText, stockLabel, cartLabel]
      .filter(Boolean)
      .join(', '),
  };
}
