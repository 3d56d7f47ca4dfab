import type {CloseResult} from '../reports/drawer';
import {listCloseResults} from '../services/dayClose.service';
import {
  closeDay,
  getOpenDrawer,
  type CloseRequest,
  type OpenDrawer,
} from '../services/drawer.service';
import type {TotalsFilter} from '../services/totalsQuery';
import {api, createQueryFn} from './api';

const DRAWER_TABLE_NAMES = ['dayCloses', 'payments', 'sales'] as const;

interface OpenDrawerArgument {
  isRecount: boolean;
  /** Today's date, so that the query runs again at midnight. */
  date: string;
}

export const {useGetOpenDrawerQuery, useListCloseResultsQuery, useCloseDayMutation} =
  api.injectEndpoints({
    endpoints: builder => ({
      getOpenDrawer: builder.query<OpenDrawer, OpenDrawerArgument>({
        queryFn: createQueryFn((session, {isRecount}) => getOpenDrawer(session, isRecount)),
        providesTags: DRAWER_TABLE_NAMES,
      }),
      listCloseResults: builder.query<CloseResult[], TotalsFilter>({
        queryFn: createQueryFn(({database}, filter) => listCloseResults(database.orm, filter)),
        providesTags: DRAWER_TABLE_NAMES,
      }),
      closeDay: builder.mutation<string, CloseRequest>({queryFn: createQueryFn(closeDay)}),
    }),
  });
