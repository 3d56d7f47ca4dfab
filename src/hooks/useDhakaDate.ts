import {getDhakaDate, getNextDhakaMidnight} from '@torit/domain';
import {useEffect, useState} from 'react';
import {useSession} from '../context/SessionContext';

/**
 * Returns today's date in Dhaka by the session's corrected clock. It changes at midnight, also when
 * the app slept through it.
 */
export function useDhakaDate(): string {
  const {clock} = useSession();
  const [date, setDate] = useState(() => getDhakaDate(clock.getCurrentTime()));

  useEffect(() => {
    let timeoutId: ReturnType<typeof setTimeout> | undefined;
    function updateDate(): void {
      const currentTime = clock.getCurrentTime();
      setDate(getDhakaDate(currentTime));
      clearTimeout(timeoutId);
      timeoutId = setTimeout(
        updateDate,
        getNextDhakaMidnight(currentTime).getTime() - currentTime.getTime(),
      );
    }
    updateDate();
    const unsubscribe = clock.subscribeToChanges(updateDate);
    return () => {
      clearTimeout(timeoutId);
      unsubscribe();
    };
  }, [clock]);

  return date;
}
