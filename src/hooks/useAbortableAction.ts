import {useEffect, useRef} from 'react';
import {useAsyncAction, type AsyncAction} from './useAsyncAction';

/** Aborts `signal` on unmount and when `abortKey` changes. An aborted action reports no error. */
export function useAbortableAction(
  action: (signal: AbortSignal) => Promise<unknown>,
  abortKey?: string,
): AsyncAction<[]> {
  const abortControllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => abortControllerRef.current?.abort(), [abortKey]);

  return useAsyncAction(async () => {
    abortControllerRef.current = new AbortController();
    const {signal} = abortControllerRef.current;
    try {
      await action(signal);
    } catch (error) {
      if (!signal.aborted) {
        throw error;
      }
    }
  });
}
