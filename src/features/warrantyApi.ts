import type {PageRange} from '../services/pagination';
import {
  findClaimCandidates,
  getClaimRecord,
  listClaims,
  type ClaimCandidate,
  type ClaimFilter,
  type ClaimRecord,
  type ClaimSummary,
} from '../services/rmaClaim.service';
import {api, createQueryFn, OFFSET_PAGINATION} from './api';

export const {useListClaimsInfiniteQuery, useGetClaimRecordQuery, useFindClaimCandidatesQuery} =
  api.injectEndpoints({
    endpoints: builder => ({
      listClaims: builder.infiniteQuery<ClaimSummary[], ClaimFilter, PageRange>({
        infiniteQueryOptions: OFFSET_PAGINATION,
        queryFn: createQueryFn(({database}, {queryArg, pageParam}) =>
          listClaims(database.orm, queryArg, pageParam),
        ),
        providesTags: ['rmaClaims', 'stockUnits', 'products'],
      }),
      getClaimRecord: builder.query<ClaimRecord, string>({
        queryFn: createQueryFn(({database}, claimId) => getClaimRecord(database.orm, claimId)),
        providesTags: ['rmaClaims', 'stockUnits', 'products', 'sales'],
      }),
      findClaimCandidates: builder.query<ClaimCandidate[], string>({
        queryFn: createQueryFn(({database}, serialText) =>
          findClaimCandidates(database.orm, serialText),
        ),
        providesTags: ['rmaClaims', 'stockUnits', 'products', 'sales'],
      }),
    }),
  });
