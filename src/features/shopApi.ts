import type {Branch, EmiTenure, Staff} from '@torit/domain';
import {
  getShopProfile,
  listBranches,
  listEmiTenures,
  listStaff,
  type ShopProfile,
} from '../services/shop.service';
import {api, createQueryFn} from './api';

export const {
  useGetShopProfileQuery,
  useListBranchesQuery,
  useListStaffQuery,
  useListEmiTenuresQuery,
} = api.injectEndpoints({
  endpoints: builder => ({
    getShopProfile: builder.query<ShopProfile, void>({
      queryFn: createQueryFn(session => getShopProfile(session.database.orm, session)),
      providesTags: ['businesses', 'branches', 'staff'],
    }),
    listBranches: builder.query<Branch[], void>({
      queryFn: createQueryFn(({database}) => listBranches(database.orm)),
      providesTags: ['branches'],
    }),
    listStaff: builder.query<Staff[], void>({
      queryFn: createQueryFn(({database}) => listStaff(database.orm)),
      providesTags: ['staff'],
    }),
    listEmiTenures: builder.query<EmiTenure[], void>({
      queryFn: createQueryFn(({database}) => listEmiTenures(database.orm)),
      providesTags: ['emiTenures'],
    }),
  }),
});
