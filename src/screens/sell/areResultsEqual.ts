import {shallowEqual} from 'react-redux';
import type {ProductSearchResult} from '../../services/productSearch.service';

/** Each search returns new objects and arrays, even for a product whose result is the same. */
export function areResultsEqual(
  {
    matchedUnits: previousUnits,
    matchedWords: previousWords,
    ...previousFields
  }: ProductSearchResult,
  {matchedUnits: nextUnits, matchedWords: nextWords, ...nextFields}: ProductSearchResult,
): boolean {
  return (
    shallowEqual(previousFields, nextFields) &&
    shallowEqual(previousUnits, nextUnits) &&
    shallowEqual(previousWords, nextWords)
  );
}
