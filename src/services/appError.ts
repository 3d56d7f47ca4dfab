import {
  ApiError,
  OperationRejectedError,
  type ApiErrorCode,
  type RejectionReason,
} from '@torit/domain';
import {isStorageFullError} from '../database/storageErrors';
import {PrinterError, type PrinterErrorCode} from '../platform/printer';
import {ApprovalRequiredError} from '../session/approvalPrompt';
import {ConnectionError} from '../sync/apiClient';
import {ClockUnconfirmedError} from '../sync/sessionClock';
import {DownloadIncompleteError} from '../sync/downloadState';

export type AppErrorCode =
  | RejectionReason
  | ApiErrorCode
  | `printer_${PrinterErrorCode}`
  | 'needs_connection'
  | 'clock_unconfirmed'
  | 'approval_required'
  | 'download_incomplete'
  | 'storage_full'
  | 'unexpected';

/** A serializable error. Each `code` has a message in both languages. */
export interface AppError {
  code: AppErrorCode;
  /** A serial or similar value that is shown after the message. */
  detail: string | null;
}

function isAppError(value: unknown): value is AppError {
  return (
    typeof value === 'object' &&
    value !== null &&
    !(value instanceof Error) &&
    'code' in value &&
    'detail' in value
  );
}

export function convertToAppError(error: unknown): AppError {
  if (error instanceof OperationRejectedError) {
    return {code: error.reason, detail: error.detail};
  }
  if (error instanceof ApiError) {
    return {code: error.code, detail: null};
  }
  if (error instanceof PrinterError) {
    return {code: `printer_${error.code}`, detail: null};
  }
  if (error instanceof ConnectionError) {
    return {code: 'needs_connection', detail: null};
  }
  if (isStorageFullError(error)) {
    return {code: 'storage_full', detail: null};
  }
  if (error instanceof ClockUnconfirmedError) {
    return {code: 'clock_unconfirmed', detail: null};
  }
  if (error instanceof ApprovalRequiredError) {
    return {code: 'approval_required', detail: null};
  }
  if (error instanceof DownloadIncompleteError) {
    return {code: 'download_incomplete', detail: null};
  }
  return isAppError(error) ? error : {code: 'unexpected', detail: null};
}
