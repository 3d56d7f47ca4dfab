import {useRef, useState} from 'react';
import {reportError} from '../features/api';
import type {AppError} from '../services/appError';

export interface AsyncAction<Parameters extends unknown[]> {
  /** Never rejects. A call is ignored while an earlier one is pending. */
  runAction(...parameters: Parameters): Promise<void>;
  isPending: boolean;
  /** Why the latest call failed. */
  error: AppError | null;
}

/** Tracks a save or similar action, and keeps a double tap from running it twice. */
export function useAsyncAction<Parameters extends unknown[]>(
  action: (...parameters: Parameters) => Promise<unknown>,
): AsyncAction<Parameters> {
  // State alone is not enough: a second tap can arrive before the next render.
  const isPendingRef = useRef(false);
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<AppError | null>(null);

  async function runAction(...parameters: Parameters): Promise<void> {
    if (isPendingRef.current) {
      return;
    }
    isPendingRef.current = true;
    setIsPending(true);
    setError(null);
    try {
      await action(...parameters);
    } catch (thrownError) {
      setError(reportError(thrownError));
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return {runAction, isPending, error};
}
