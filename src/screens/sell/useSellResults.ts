import type {ProductCategory} from '@torit/domain';
import {useEffect, useMemo, useRef, useState} from 'react';
import type {QueryState} from '../../components';
import {useSession} from '../../context/SessionContext';
import {useSearchProductsInfiniteQuery} from '../../features/productSearchApi';
import type {PageRange} from '../../services/pagination';
import type {ProductSearchResult} from '../../services/productSearch.service';
import {useBestSellerIds} from './useBestSellerIds';

/** About two screens of rows. Every keystroke reads the first page. */
const FIRST_PAGE: PageRange = {offset: 0, limit: 20};

export interface SellResults extends QueryState<ProductSearchResult[]> {
  /** The search that `data` answers. The previous results stay while a newer search runs. */
  query: string;
  category: ProductCategory | null;
  /** Undefined on the last page. */
  fetchNextPage?(): void;
}

/**
 * Each search text has its own cache entry, so a slow result never replaces a newer one. The returned
 * object keeps its identity until other results arrive, so a keystroke renders the list only once.
 */
export function useSellResults(query: string, category: ProductCategory | null): SellResults {
  const {branchId} = useSession();
  const leadingProductIds = useBestSellerIds();
  const {data, error, isCurrent, hasNextPage, refetch, fetchNextPage} =
    useSearchProductsInfiniteQuery(
      {query, branchId, category, allowsQuantityPrefix: true, leadingProductIds},
      {
        skip: leadingProductIds === undefined,
        initialPageParam: FIRST_PAGE,
        selectFromResult: result => ({
          data: result.data,
          error: result.error,
          isCurrent: result.currentData !== undefined,
          hasNextPage: result.data?.pages.at(-1)?.length === FIRST_PAGE.limit,
        }),
      },
    );
  const [answeredSearch, setAnsweredSearch] = useState({query, category});
  if (isCurrent && (answeredSearch.query !== query || answeredSearch.category !== category)) {
    setAnsweredSearch({query, category});
  }

  // `fetchNextPage` changes with every search text.
  const fetchNextPageRef = useRef(fetchNextPage);
  useEffect(() => {
    fetchNextPageRef.current = fetchNextPage;
  });

  return useMemo(
    () => ({
      ...answeredSearch,
      data: error ? undefined : data?.pages.flat(),
      error,
      refetch,
      fetchNextPage: hasNextPage ? () => fetchNextPageRef.current() : undefined,
    }),
    [answeredSearch, data, error, hasNextPage, refetch],
  );
}
