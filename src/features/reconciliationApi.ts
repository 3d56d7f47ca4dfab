import type {ThunkDispatch, UnknownAction} from '@reduxjs/toolkit';
import type {StatementSummary, StatementUpload} from '@torit/domain';
import {
  reconcileMonth,
  type Reconciliation,
  type ReconciliationScope,
} from '../services/reconciliation.service';
import {deleteStatement, uploadStatement} from '../services/statement.service';
import {api, createQueryFn} from './api';

const statementApi = api.enhanceEndpoints({addTagTypes: ['statements']});

interface MutationLifecycle {
  dispatch: ThunkDispatch<unknown, unknown, UnknownAction>;
  queryFulfilled: Promise<unknown>;
}

// `invalidatesTags` would not restart a running query, which has already listed the statements.
async function invalidateStatements(
  _argument: unknown,
  {dispatch, queryFulfilled}: MutationLifecycle,
): Promise<void> {
  await Promise.allSettled([queryFulfilled]);
  await Promise.all(dispatch(statementApi.util.getRunningQueriesThunk()));
  dispatch(statementApi.util.invalidateTags(['statements']));
}

export const {useReconcileMonthQuery, useUploadStatementMutation, useDeleteStatementMutation} =
  statementApi.injectEndpoints({
    endpoints: builder => ({
      reconcileMonth: builder.query<Reconciliation, ReconciliationScope>({
        queryFn: createQueryFn(reconcileMonth),
        // Not `payments`: every sale at the counter would download the statements again.
        providesTags: ['statements'],
      }),
      uploadStatement: builder.mutation<StatementSummary, StatementUpload>({
        queryFn: createQueryFn(uploadStatement),
        onQueryStarted: invalidateStatements,
      }),
      deleteStatement: builder.mutation<void, string>({
        queryFn: createQueryFn(deleteStatement),
        onQueryStarted: invalidateStatements,
      }),
    }),
  });
