import type {DateOrder, StatementSummary, StatementUpload} from '@torit/domain';
import {
  listProviderPayments,
  reconcileMonth,
  type Reconciliation,
  type ReconciliationScope,
  type RecordedPayment,
} from '../services/reconciliation.service';
import {deleteStatement, uploadStatement} from '../services/statement.service';
import {inferDateOrder, type DateOrderQuery} from '../services/statementDateOrder.service';
import {api, createQueryFn} from './api';

export const {
  useListProviderPaymentsQuery,
  useInferDateOrderQuery,
  useReconcileMonthMutation,
  useUploadStatementMutation,
  useDeleteStatementMutation,
} = api.injectEndpoints({
  endpoints: builder => ({
    listProviderPayments: builder.query<RecordedPayment[], ReconciliationScope>({
      queryFn: createQueryFn(({database}, scope) => listProviderPayments(database.orm, scope)),
      providesTags: ['payments', 'sales'],
    }),
    inferDateOrder: builder.query<DateOrder | null, DateOrderQuery>({
      queryFn: createQueryFn(({database}, query) => inferDateOrder(database.orm, query)),
      providesTags: ['payments', 'sales'],
    }),
    reconcileMonth: builder.mutation<Reconciliation, ReconciliationScope>({
      queryFn: createQueryFn(reconcileMonth),
    }),
    uploadStatement: builder.mutation<StatementSummary, StatementUpload>({
      queryFn: createQueryFn(uploadStatement),
    }),
    deleteStatement: builder.mutation<void, string>({queryFn: createQueryFn(deleteStatement)}),
  }),
});
