import {BASE_TIMEOUT_MS} from './apiClient';

const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;
const MAX_PULL_TIMEOUT_MS = 4 * 60_000;

/** Returns the delay after `failureCount` consecutive failures, counted from 1. */
export function calculateRetryDelay(failureCount: number): number {
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
}

/** Doubles with each consecutive failure, because a full page takes minutes on a 2G link. */
export function calculatePullTimeout(failureCount: number): number {
  return Math.min(BASE_TIMEOUT_MS * 2 ** failureCount, MAX_PULL_TIMEOUT_MS);
}
