import type {Operation} from '@torit/domain';
import {commitOperation} from '../services/operation.service';
import {api, createQueryFn} from './api';

export const {useCommitOperationMutation} = api.injectEndpoints({
  endpoints: builder => ({
    commitOperation: builder.mutation<void, Operation>({queryFn: createQueryFn(commitOperation)}),
  }),
});
