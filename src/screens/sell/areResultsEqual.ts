import {shallowEqual} from 'react-redux';
import type {ProductSearchResult} from '../../services/productSearch.service';

/**
 * Compares the contents of each field, because a search returns new objects and arrays even for a
 * product whose result is the same.
 */
export function areResultsEqual(left: ProductSearchResult, right: ProductSearchResult): boolean {
  const fieldNames = Object.keys(left) as (keyof ProductSearchResult)[];
  return fieldNames.every(fieldName => shallowEqual(left[fieldName], right[fieldName]));
}
