import {parseSearchInput} from '@torit/domain';
import {memo, useCallback, type ReactNode} from 'react';
import {Column} from '../../../components';
import {useCategoryFilter} from '../../../hooks/useCategoryFilter';
import {useSellResults} from '../useSellResults';
import type {Feedback, SellActions} from '../useSellScreen';
import type {TileHandler} from './ProductItem';
import {ProductList} from './ProductList';
import {RetainedView} from './RetainedView';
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

function SearchResultsView({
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
  const showsTiles = parseSearchInput(results.query).query === '';
  const list = (
    <ProductList
      {...listProps}
      results={results}
      showsTiles={showsTiles}
      onGesture={handleGesture}
      onClearCategory={clearCategory}
      onAddOneOffLine={actions.openOneOffSheet}
    />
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
      {/* Every search changes from the tiles to the rows, and its sale changes back. */}
      <Column isFlexible>
        <RetainedView isVisible={showsTiles}>{list}</RetainedView>
        <RetainedView isVisible={!showsTiles}>{list}</RetainedView>
      </Column>
    </>
  );
}

/** Everything below the search field. Arriving results re-render this and not the field. */
export const SearchResults = memo(SearchResultsView);
