/** The HTTP status of each error that the API returns. */
export const API_ERROR_STATUSES = {
  invalid_request: 400,
  code_invalid: 400,
  code_expired: 400,
  unauthorized: 401,
  device_signed_out: 401,
  forbidden: 403,
  not_found: 404,
  slug_taken: 409,
  staff_email_taken: 409,
  last_owner: 409,
  sms_not_configured: 409,
  storage_limit_reached: 409,
  recovery_required: 409,
  business_deleted: 410,
  payload_too_large: 413,
  app_outdated: 426,
  rate_limited: 429,
  internal_error: 500,
  mail_failed: 502,
  sms_failed: 502,
  server_outdated: 503,
} as const;

export type ApiErrorCode = keyof typeof API_ERROR_STATUSES;

export interface ApiErrorBody {
  code: ApiErrorCode;
  /** Technical English for logs. The app shows a translation of `code`. */
  message: string;
}

/** Thrown by a route to send an error, and by the app's client on receiving it. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;

  constructor(code: ApiErrorCode, message: string) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
  }
}

export function isApiErrorCode(value: unknown): value is ApiErrorCode {
  return Object.keys(API_ERROR_STATUSES).some(code => code === value);
}
