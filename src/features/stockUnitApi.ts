import type {StockUnit} from '@torit/domain';
import {findUnitsBySerial, listInStockUnits} from '../services/stockUnit.service';
import {api, createQueryFn} from './api';

export const {useFindUnitsBySerialQuery, useListInStockUnitsQuery} = api.injectEndpoints({
  endpoints: builder => ({
    findUnitsBySerial: builder.query<StockUnit[], string>({
      queryFn: createQueryFn(({database}, input) => findUnitsBySerial(database.orm, input)),
      providesTags: ['stockUnits'],
    }),
    listInStockUnits: builder.query<StockUnit[], Pick<StockUnit, 'productId' | 'branchId'>>({
      queryFn: createQueryFn(({database}, {productId, branchId}) =>
        listInStockUnits(database.orm, productId, branchId),
      ),
      providesTags: ['stockUnits'],
    }),
  }),
});
