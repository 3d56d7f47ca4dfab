import {listCatalogEntries, refreshCatalog, type CatalogEntry} from '../services/catalog.service';
import {api, createQueryFn} from './api';

export const {useListCatalogEntriesQuery, useRefreshCatalogQuery} = api.injectEndpoints({
  endpoints: builder => ({
    listCatalogEntries: builder.query<CatalogEntry[], void>({
      queryFn: createQueryFn(({database}) => listCatalogEntries(database.orm)),
      providesTags: ['catalogItems', 'products'],
    }),
    // A query, so that it runs whenever a screen subscribes to it.
    refreshCatalog: builder.query<void, void>({queryFn: createQueryFn(refreshCatalog)}),
  }),
});
