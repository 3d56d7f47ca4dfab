import {
  findClaimCandidates,
  listClaimableLines,
  type ClaimableLine,
  type ClaimCandidate,
} from '../services/claimIntake.service';
import type {PageRange} from '../services/pagination';
import {
  CLAIM_TABLE_NAMES,
  getClaimRecord,
  listClaims,
  listUnpaidRepairs,
  type ClaimFilter,
  type ClaimRecord,
  type ClaimSummary,
} from '../services/rmaClaim.service';
import {api, createQueryFn, OFFSET_PAGINATION} from './api';

export const {
  useListClaimsInfiniteQuery,
  useListUnpaidRepairsQuery,
  useGetClaimRecordQuery,
  useFindClaimCandidatesQuery,
  useListClaimableLinesQuery,
} = api.injectEndpoints({
  endpoints: builder => ({
    listClaims: builder.infiniteQuery<ClaimSummary[], ClaimFilter, PageRange>({
      infiniteQueryOptions: OFFSET_PAGINATION,
      queryFn: createQueryFn(({database}, {queryArg, pageParam}) =>
        listClaims(database.orm, queryArg, pageParam),
      ),
      providesTags: CLAIM_TABLE_NAMES,
    }),
    listUnpaidRepairs: builder.query<ClaimSummary[], void>({
      queryFn: createQueryFn(({database, branchId}) => listUnpaidRepairs(database.orm, branchId)),
      providesTags: CLAIM_TABLE_NAMES,
    }),
    getClaimRecord: builder.query<ClaimRecord, string>({
      queryFn: createQueryFn(({database}, claimId) => getClaimRecord(database.orm, claimId)),
      providesTags: CLAIM_TABLE_NAMES,
    }),
    findClaimCandidates: builder.query<ClaimCandidate[], string>({
      queryFn: createQueryFn(({database}, serialText) =>
        findClaimCandidates(database.orm, serialText),
      ),
      providesTags: ['rmaClaims', 'stockUnits', 'products', 'sales'],
    }),
    listClaimableLines: builder.query<ClaimableLine[], string>({
      queryFn: createQueryFn(({database}, saleId) => listClaimableLines(database.orm, saleId)),
      providesTags: ['rmaClaims', 'stockUnits', 'saleLines', 'sales'],
    }),
  }),
});
