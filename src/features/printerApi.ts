import {
  loadPrinterSettings,
  updatePrinterSettings,
  type PrinterSettings,
} from '../printing/printerSettings';
import {api, createQueryFn} from './api';

// The settings are a device preference and not a table, so they have a tag of their own.
export const {useGetPrinterSettingsQuery, useUpdatePrinterSettingsMutation} = api
  .enhanceEndpoints({addTagTypes: ['printerSettings']})
  .injectEndpoints({
    endpoints: builder => ({
      getPrinterSettings: builder.query<PrinterSettings, void>({
        queryFn: createQueryFn(({platform}) => loadPrinterSettings(platform)),
        providesTags: ['printerSettings'],
      }),
      updatePrinterSettings: builder.mutation<void, Partial<PrinterSettings>>({
        queryFn: createQueryFn(({platform}, changes) => updatePrinterSettings(platform, changes)),
        invalidatesTags: ['printerSettings'],
      }),
    }),
  });
