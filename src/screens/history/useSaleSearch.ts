import {useEffect, useState, type ComponentProps} from 'react';
import type {PagedList} from '../../components';
import {useListSalesInfiniteQuery} from '../../features/historyApi';
import type {SaleFilter, SaleSummary} from '../../services/saleHistory.service';

export const SEARCH_DEBOUNCE_MS = 150;

type SalesQuery = ComponentProps<typeof PagedList<SaleSummary>>['query'];

/**
 * Searches for `inputText` once typing has paused and the previous search has ended. The database
 * has one connection, so queued searches would delay a sale.
 */
export function useSaleSearch(
  inputText: string,
  filter: Omit<SaleFilter, 'searchText'>,
): {searchText: string; query: SalesQuery} {
  const [searchText, setSearchText] = useState(inputText);
  const query = useListSalesInfiniteQuery({...filter, searchText});
  // A refetch does not count, because the first download causes one after another.
  const isSearching = query.isFetching && query.currentData === undefined;

  useEffect(() => {
    if (isSearching || inputText === searchText) {
      return undefined;
    }
    const timeoutId = setTimeout(() => setSearchText(inputText), SEARCH_DEBOUNCE_MS);
    return () => clearTimeout(timeoutId);
  }, [inputText, isSearching, searchText]);

  return {searchText, query};
}
