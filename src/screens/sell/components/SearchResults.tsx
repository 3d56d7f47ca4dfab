import {useCallback, type ReactNode} from 'react';
import {useCategoryFilter} from '../../../hooks/useCategoryFilter';
import {useSellResults} from '../useSellResults';
import type {Feedback, SellActions} from '../useSellScreen';
import type {TileHandler} from './ProductItem';
import {ProductList} from './ProductList';
import {StatusRow} from './StatusRow';

interface SearchResultsProps {
  query: string;
  /** True once the quantity prefix of `query` has been added to the cart. */
  ignoresQuantity: boolean;
  width: number;
  dismissesKeyboardOnDrag: boolean;
  feedback: Feedback | null;
  actions: SellActions;
}

/** Everything below the search field. Arriving results re-render this and not the field. */
export function SearchResults({
  query,
  ignoresQuantity,
  feedback,
  actions,
  ...listProps
}: SearchResultsProps): ReactNode {
  const [category, setCategory] = useCategoryFilter();
  const results = useSellResults(query, category);
  const clearCategory = useCallback(() => setCategory(null), [setCategory]);
  // False without a prefix, so that Add keeps `handleGesture` and renders only its own row.
  const clearsPrefill =
    ignoresQuantity && Boolean(results.data?.some(result => result.prefillQuantity !== null));
  const handleGesture = useCallback<TileHandler>(
    (result, gesture) =>
      actions.handleTileGesture(
        clearsPrefill ? {...result, prefillQuantity: null} : result,
        gesture,
      ),
    [actions, clearsPrefill],
  );
  return (
    <>
      <StatusRow
        category={category}
        correctedQuery={results.data?.[0]?.correctedQuery ?? null}
        feedback={feedback}
        actions={actions}
        onChangeCategory={setCategory}
      />
      <ProductList
        {...listProps}
        results={results}
        onGesture={handleGesture}
        onClearCategory={clearCategory}
        onAddOneOffLine={actions.openOneOffSheet}
      />
    </>
  );
}
