import {useRef} from 'react';
import {useRecordActivity} from '../context/ActivityContext';
import {usePlatform} from '../context/PlatformContext';

/** How long a code must go unread before it counts as presented again. */
const CODE_ABSENCE_MS = 2_000;

/** Returns a handler for raw reads that calls `onScan` once for a code that is held in view. */
export function useDistinctCodeHandler(onScan: (code: string) => void): (code: string) => void {
  const {clock} = usePlatform();
  const recordActivity = useRecordActivity();
  const lastReadTimes = useRef(new Map<string, number>());
  return code => {
    const readTime = clock.getCurrentTime().getTime();
    const lastReadTime = lastReadTimes.current.get(code) ?? -Infinity;
    lastReadTimes.current.set(code, readTime);
    if (readTime - lastReadTime >= CODE_ABSENCE_MS) {
      recordActivity();
      onScan(code);
    }
  };
}
