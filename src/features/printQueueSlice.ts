import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Language} from '@torit/domain';
import {DEFAULT_PRINTER_SETTINGS, loadPrinterSettings} from '../printing/printerSettings';
import type {AppError} from '../services/appError';
import {
  printDocument,
  waitForFinalNumber,
  type PrintRequest,
} from '../services/documentOutput.service';
import type {DocumentReference} from '../services/documentRecord.service';
import {
  deleteUnfinishedJob,
  getJobKey,
  listUnfinishedRequests,
  saveUnfinishedJob,
} from '../services/printJob.service';
import type {ShopSession} from '../session/shopSession';
import {reportError} from './api';
import {printerApi} from './printerApi';
import type {AppThunk} from './store';
import {selectIsConnected} from './syncStatusSlice';

export interface PrintJob {
  request: PrintRequest;
  status: 'printing' | 'printed' | 'failed';
  /** Why the job failed. Choosing a printer or restarting the app makes it obsolete. */
  error?: AppError;
}

/** The latest job of each document, by `getJobKey`. A job outlives the screen that started it. */
export const printQueueSlice = createSlice({
  name: 'printQueue',
  initialState: {} as Record<string, PrintJob>,
  reducers: {
    setPrintJob(jobs, {payload: job}: PayloadAction<PrintJob>) {
      jobs[getJobKey(job.request.reference)] = job;
    },
    deletePrintJob(jobs, {payload: reference}: PayloadAction<DocumentReference>) {
      delete jobs[getJobKey(reference)];
    },
  },
  extraReducers: builder =>
    builder.addMatcher(
      printerApi.endpoints.updatePrinterSettings.matchFulfilled,
      (jobs, action) => {
        if (action.meta.arg.originalArgs.printer) {
          Object.values(jobs).forEach(job => delete job.error);
        }
      },
    ),
  selectors: {
    selectPrintJob: (jobs, reference: DocumentReference): PrintJob | undefined =>
      jobs[getJobKey(reference)],
    selectLastFailedJob: (jobs): PrintJob | undefined =>
      Object.values(jobs)
        .filter(job => job.status === 'failed')
        .pop(),
  },
});

const {setPrintJob, deletePrintJob} = printQueueSlice.actions;
export const {selectPrintJob, selectLastFailedJob} = printQueueSlice.selectors;

/** Returns the slice's state at launch, in which each unfinished job has failed. */
export async function loadPrintQueue({database}: ShopSession): Promise<Record<string, PrintJob>> {
  const requests = await listUnfinishedRequests(database.orm);
  return Object.fromEntries(
    requests.map(request => [getJobKey(request.reference), {request, status: 'failed'}]),
  );
}

export function dismissPrintFailure(reference: DocumentReference): AppThunk<Promise<void>> {
  return async (dispatch, getState, {database}) => {
    if (selectPrintJob(getState(), reference)?.status === 'failed') {
      dispatch(deletePrintJob(reference));
      await deleteUnfinishedJob(database.orm, reference).catch(reportError);
    }
  };
}

/** Does nothing while the same document is printing. Never rejects: the job records a failure. */
export function enqueuePrint(
  request: PrintRequest,
  {shouldAwaitFinalNumber = false} = {},
): AppThunk<Promise<void>> {
  return async (dispatch, getState, session) => {
    if (selectPrintJob(getState(), request.reference)?.status === 'printing') {
      return;
    }
    dispatch(setPrintJob({request, status: 'printing'}));
    try {
      await saveUnfinishedJob(session.database.orm, request);
      if (shouldAwaitFinalNumber) {
        await waitForFinalNumber(session, request.reference.documentId);
      }
      await printDocument(session, request);
      dispatch(setPrintJob({request, status: 'printed'}));
      await deleteUnfinishedJob(session.database.orm, request.reference).catch(reportError);
    } catch (error) {
      dispatch(setPrintJob({request, status: 'failed', error: reportError(error)}));
    }
  };
}

/** Prints a sale that was just confirmed, on the paper width of the printer settings. */
export function enqueueAutoPrint(saleId: string, language: Language): AppThunk<Promise<void>> {
  return async (dispatch, getState, {platform}) => {
    // The job reads the settings again, and reports the failure if they are unreadable.
    const {paperWidth} = await loadPrinterSettings(platform).catch(() => DEFAULT_PRINTER_SETTINGS);
    await dispatch(
      enqueuePrint(
        {reference: {documentType: 'receipt', documentId: saleId}, format: paperWidth, language},
        {shouldAwaitFinalNumber: selectIsConnected(getState())},
      ),
    );
  };
}
