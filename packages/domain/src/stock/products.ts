import type {DeliveryTotal, Product, SellUnit} from '../entities/inventory';
import type {Language} from '../entities/shop';
import {scaleAmount} from '../money/arithmetic';

export type ProductNames = Pick<Product, 'nameBn' | 'nameEn'>;
type ProductPricing = Pick<
  Product,
  'sellUnit' | 'packSize' | 'priceMinor' | 'alternateUnitPriceMinor'
>;

export const STOCK_TYPES = ['serialized', 'bulk', 'service'] as const;
export type StockType = (typeof STOCK_TYPES)[number];

export function getStockType(product: Pick<Product, 'serialized' | 'isService'>): StockType {
  if (product.isService) {
    return 'service';
  }
  return product.serialized ? 'serialized' : 'bulk';
}

export function getProductName({nameBn, nameEn}: ProductNames, language: Language): string {
  return language === 'bn' ? nameBn || nameEn : nameEn || nameBn;
}

export function getPiecesPerUnit(product: Pick<Product, 'packSize'>, sellUnit: SellUnit): number {
  return sellUnit === 'pack' ? product.packSize : 1;
}

/** Returns the list price of one `sellUnit`. A derived piece price is rounded up to a poisha. */
export function getListPrice(product: ProductPricing, sellUnit: SellUnit): number {
  if (sellUnit === product.sellUnit) {
    return product.priceMinor;
  }
  if (product.alternateUnitPriceMinor !== null) {
    return product.alternateUnitPriceMinor;
  }
  return sellUnit === 'pack'
    ? product.priceMinor * product.packSize
    : Math.ceil(product.priceMinor / product.packSize);
}

/** `stockCount` is in pieces or units. A product that is out of stock is also low. */
export function isLowOnStock(
  product: Pick<Product, 'isService' | 'lowStockThreshold'>,
  stockCount: number,
): boolean {
  return !product.isService && stockCount <= product.lowStockThreshold;
}

/** Values pieces at their average received cost or, without `deliveryTotal`, at the product's cost. */
export function calculatePiecesCost(
  product: Pick<Product, 'costMinor' | 'sellUnit' | 'packSize'>,
  pieceCount: number,
  deliveryTotal: Omit<DeliveryTotal, 'id'> | null = null,
): number {
  return deliveryTotal
    ? scaleAmount(deliveryTotal.totalCostMinor, pieceCount, deliveryTotal.pieceCount)
    : scaleAmount(product.costMinor, pieceCount, getPiecesPerUnit(product, product.sellUnit));
}
