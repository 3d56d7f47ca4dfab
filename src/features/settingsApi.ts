import type {CredentialStatus, NewStaff} from '@torit/domain';
import {fetchCredentialStatuses} from '../services/gatewayCredentials.service';
import {deleteAccount, getBranchDraft, type BranchDraft} from '../services/shop.service';
import {addStaff, updateStaff, type StaffUpdate} from '../services/staff.service';
import {api, createQueryFn} from './api';

export const {
  useGetBranchDraftQuery,
  useAddStaffMutation,
  useUpdateStaffMutation,
  useListCredentialStatusesQuery,
  useLazyListCredentialStatusesQuery,
  useDeleteAccountMutation,
} = api.injectEndpoints({
  endpoints: builder => ({
    getBranchDraft: builder.query<BranchDraft, string | null>({
      queryFn: createQueryFn(({database}, branchId) => getBranchDraft(database.orm, branchId)),
      providesTags: ['branches', 'sales', 'creditNotes'],
    }),
    addStaff: builder.mutation<void, NewStaff>({queryFn: createQueryFn(addStaff)}),
    updateStaff: builder.mutation<void, StaffUpdate>({queryFn: createQueryFn(updateStaff)}),
    listCredentialStatuses: builder.query<CredentialStatus[], void>({
      queryFn: createQueryFn(fetchCredentialStatuses),
    }),
    deleteAccount: builder.mutation<void, void>({queryFn: createQueryFn(deleteAccount)}),
  }),
});
