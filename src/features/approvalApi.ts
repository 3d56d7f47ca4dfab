import type {Approval} from '@torit/domain';
import {listApprovals} from '../services/approval.service';
import {api, createQueryFn} from './api';

export const {useListApprovalsQuery} = api.injectEndpoints({
  endpoints: builder => ({
    listApprovals: builder.query<Approval[], string>({
      queryFn: createQueryFn(({database}, referenceId) => listApprovals(database.orm, referenceId)),
      providesTags: ['approvals'],
    }),
  }),
});
