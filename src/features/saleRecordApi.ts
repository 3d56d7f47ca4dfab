import type {SaleRecord} from '@torit/domain';
import {getSaleRecord} from '../services/saleRecord.service';
import {api, createQueryFn} from './api';

export const {useGetSaleRecordQuery} = api.injectEndpoints({
  endpoints: builder => ({
    getSaleRecord: builder.query<SaleRecord, string>({
      queryFn: createQueryFn(({database}, saleId) => getSaleRecord(database.orm, saleId)),
      providesTags: ['sales', 'saleLines', 'payments', 'emiPlans', 'instalments', 'creditNotes'],
    }),
  }),
});
