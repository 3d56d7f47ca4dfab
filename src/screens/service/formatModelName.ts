import {getProductName, type Language, type Product} from '@torit/domain';

/** Returns the product's name with its variant, such as `Galaxy A55 8/256 GB`. */
export function formatModelName(product: Product, language: Language): string {
  return [getProductName(product, language), product.variant].filter(Boolean).join(' ');
}
