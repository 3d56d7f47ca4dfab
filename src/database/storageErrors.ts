import {DrizzleQueryError} from 'drizzle-orm';

/** The texts of SQLITE_FULL and ENOSPC, which the native libraries pass on in their messages. */
const STORAGE_FULL_PATTERN = /database or disk is full|No space left on device/i;

export function isStorageFullError(error: unknown): boolean {
  if (!(error instanceof Error)) {
    return false;
  }
  // A query error's own message holds the SQL parameters, which can contain any text.
  return error instanceof DrizzleQueryError
    ? isStorageFullError(error.cause)
    : STORAGE_FULL_PATTERN.test(error.message);
}

/** A `catch` handler for a write that its caller can do without. Rethrows any other error. */
export function ignoreStorageFullError(error: unknown): void {
  if (!isStorageFullError(error)) {
    throw error;
  }
}
