import type {UnknownAction} from '@reduxjs/toolkit';
import {createApi, fakeBaseQuery, type BaseQueryApi} from '@reduxjs/toolkit/query/react';
import {isDatabaseClosedError} from '../database/shopDatabase';
import {DEVICE_TABLE_NAMES} from '../database/tableNames';
import {convertToAppError, type AppError} from '../services/appError';
import {FIRST_PAGE, type PageRange} from '../services/pagination';
import type {ShopSession} from '../session/shopSession';

/**
 * Each area injects its endpoints. A query's `providesTags` lists the tables that it reads; the
 * store invalidates them on each commit, so a mutation declares no tags for local writes.
 */
export const api = createApi({
  baseQuery: fakeBaseQuery<AppError>(),
  tagTypes: DEVICE_TABLE_NAMES,
  // Reading SQLite again is cheap, so results are not kept after their last subscriber.
  keepUnusedDataFor: 0,
  // The default would hold back every refresh while one slow network request is pending.
  invalidationBehavior: 'immediately',
  endpoints: () => ({}),
});

/** Returns the action that runs every subscribed query of the database again. */
export function invalidateAllTables(): UnknownAction {
  return api.util.invalidateTags(DEVICE_TABLE_NAMES);
}

/** The `infiniteQueryOptions` of an endpoint whose pages are arrays of rows. */
export const OFFSET_PAGINATION = {
  initialPageParam: FIRST_PAGE,
  getNextPageParam: (
    lastPage: unknown[],
    _pages: unknown[][],
    {offset, limit}: PageRange,
  ): PageRange | undefined =>
    lastPage.length < limit ? undefined : {offset: offset + limit, limit},
};

/** A `selectFromResult` with which a refetch renders only if it changes the result. */
export function selectDataAndError<Data>({data, error}: {data?: Data; error?: unknown}): {
  data?: Data;
  error?: unknown;
} {
  return {data, error};
}

/** Converts `error` for display. Only a debug build logs it, as it can hold SQL parameters. */
export function reportError(error: unknown): AppError {
  const appError = convertToAppError(error);
  if (__DEV__ && appError.code === 'unexpected' && !isDatabaseClosedError(error)) {
    console.warn(error);
  }
  return appError;
}

type QueryFn<Argument, Result> = (
  argument: Argument,
  queryApi: BaseQueryApi,
) => Promise<{data: Result} | {error: AppError}>;

/** Adapts a service call to an endpoint's `queryFn`. An endpoint without a result holds null. */
export function createQueryFn<Argument, Result>(
  callService: (session: ShopSession, argument: Argument) => Promise<Result>,
): QueryFn<Argument, Result> {
  return async (argument, {extra}) => {
    try {
      // RTK Query treats undefined data as a malformed result.
      return {data: (await callService(extra as ShopSession, argument)) ?? (null as Result)};
    } catch (error) {
      return {error: reportError(error)};
    }
  };
}
