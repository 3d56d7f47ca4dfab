import type {PairedPrinter} from '../platform/printer';
import {printSlip} from '../printing/printer/printSlip';
import {
  loadPrinterSettings,
  updatePrinterSettings,
  type PrinterSettings,
} from '../printing/printerSettings';
import type {Slip} from '../printing/slip/slip';
import {api, createQueryFn} from './api';

// The settings are a device preference and not a table, so they have a tag of their own.
export const printerApi = api.enhanceEndpoints({addTagTypes: ['printerSettings']}).injectEndpoints({
  endpoints: builder => ({
    getPrinterSettings: builder.query<PrinterSettings, void>({
      queryFn: createQueryFn(({platform}) => loadPrinterSettings(platform)),
      providesTags: ['printerSettings'],
      // Checkout and Receipt then have the settings in their first render.
      keepUnusedDataFor: Infinity,
    }),
    updatePrinterSettings: builder.mutation<void, Partial<PrinterSettings>>({
      queryFn: createQueryFn(({platform}, changes) => updatePrinterSettings(platform, changes)),
      invalidatesTags: ['printerSettings'],
    }),
    listPairedPrinters: builder.query<PairedPrinter[], void>({
      queryFn: createQueryFn(({platform}) => platform.printer.listPairedPrinters()),
    }),
    printSlip: builder.mutation<void, Slip>({
      queryFn: createQueryFn(({platform}, slip) => printSlip(platform, slip)),
    }),
  }),
});

export const {
  useGetPrinterSettingsQuery,
  useUpdatePrinterSettingsMutation,
  useListPairedPrintersQuery,
  usePrintSlipMutation,
} = printerApi;
