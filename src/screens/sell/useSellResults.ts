import type {ProductCategory} from '@torit/domain';
import {useEffect, useMemo, useRef, useState} from 'react';
import type {QueryState} from '../../components';
import {useSession} from '../../context/SessionContext';
import {reportError} from '../../features/api';
import {PRODUCT_SEARCH_TABLES} from '../../features/productSearchApi';
import {searchProducts, type ProductSearchResult} from '../../services/productSearch.service';
import {areResultsEqual} from './areResultsEqual';
import {useBestSellerIds} from './useBestSellerIds';

/** About two screens of rows. */
const PAGE_SIZE = 20;

export interface SellResults extends QueryState<ProductSearchResult[]> {
  /** The first search that returned `data`. Results stay until a newer search changes them. */
  query: string;
  category: ProductCategory | null;
  /** Increases when another query or category changes `data`, but not with a page or the stock. */
  listVersion: number;
  /** Does nothing on the last page. */
  fetchNextPage?(): void;
}

type SearchResponse = Omit<SellResults, 'listVersion'>;

const PENDING_RESULTS: SellResults = {
  query: '',
  category: null,
  listVersion: 0,
  refetch: () => undefined,
};

/** Finishing a word often finds the same products. An empty list differs, as it quotes its query. */
function haveSameRows(left: SearchResponse, right: SearchResponse): boolean {
  const {data: leftRows = []} = left;
  const {data: rightRows = []} = right;
  return (
    (left.query === '') === (right.query === '') &&
    leftRows.length > 0 &&
    leftRows.length === rightRows.length &&
    leftRows.every((row, index) => areResultsEqual(row, rightRows[index]))
  );
}

/**
 * Searches on each change of the arguments or the stock. It calls the service directly, because
 * creating and removing an RTK Query cache entry per keystroke takes longer than the search.
 */
export function useSellResults(query: string, category: ProductCategory | null): SellResults {
  const {database, branchId} = useSession();
  const leadingProductIds = useBestSellerIds();
  const [results, setResults] = useState(PENDING_RESULTS);
  const latestResultsRef = useRef<SearchResponse>(PENDING_RESULTS);

  useEffect(() => {
    if (!leadingProductIds) {
      return undefined;
    }
    const search = {query, branchId, category, allowsQuantityPrefix: true, leadingProductIds};
    let limit = PAGE_SIZE;
    let isObsolete = false;

    async function runSearch(): Promise<void> {
      const nextResults: SearchResponse = {query, category, refetch: runSearch};
      const requestedLimit = limit;
      try {
        nextResults.data = await searchProducts(database, search, {offset: 0, limit});
      } catch (error) {
        nextResults.error = reportError(error);
      }
      if (nextResults.data?.length === requestedLimit) {
        nextResults.fetchNextPage = () => {
          limit = requestedLimit + PAGE_SIZE;
          void runSearch();
        };
      }
      // The index answers searches in order, so only a change of the arguments makes one obsolete.
      if (isObsolete) {
        return;
      }
      const latestResults = latestResultsRef.current;
      if (!haveSameRows(latestResults, nextResults)) {
        const isNewList = latestResults.query !== query || latestResults.category !== category;
        setResults(({listVersion}) => ({
          ...nextResults,
          listVersion: isNewList ? listVersion + 1 : listVersion,
        }));
      }
      latestResultsRef.current = nextResults;
    }

    void runSearch();
    const unsubscribe = database.subscribeToChanges(tableNames => {
      if (PRODUCT_SEARCH_TABLES.some(tableName => tableNames.includes(tableName))) {
        void runSearch();
      }
    });
    return () => {
      isObsolete = true;
      unsubscribe();
    };
  }, [database, branchId, query, category, leadingProductIds]);

  return useMemo(
    () => ({...results, fetchNextPage: () => latestResultsRef.current.fetchNextPage?.()}),
    [results],
  );
}
