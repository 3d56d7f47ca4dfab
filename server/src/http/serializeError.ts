import {DrizzleQueryError} from 'drizzle-orm';

type SerializedError = {type: string; message: string; stack: string; [field: string]: unknown};

/**
 * Returns the fields of `error` that are safe to log. The message and stack of a Drizzle error list
 * the query's parameters, and the `detail` of a PostgreSQL error lists the failing row.
 */
export function serializeError(error: Error & {code?: unknown}): SerializedError {
  const cause = error.cause instanceof Error ? serializeError(error.cause) : undefined;
  if (error instanceof DrizzleQueryError) {
    const message = `Failed query: ${error.query}`;
    const stack = (error.stack ?? '').replace(error.message, 'Failed query');
    return {type: 'DrizzleQueryError', message, stack, cause};
  }
  return {
    type: error.name,
    message: error.message,
    stack: error.stack ?? '',
    code: error.code,
    cause,
  };
}
