import {getDhakaDate, getNextDhakaMidnight} from '@torit/domain';
import {useEffect, useState} from 'react';
import {usePlatform} from '../context/PlatformContext';

/** Returns today's date in Dhaka. It changes at midnight, also when the app slept through it. */
export function useDhakaDate(): string {
  const platform = usePlatform();
  const [date, setDate] = useState(() => getDhakaDate(platform.clock.getCurrentTime()));

  useEffect(() => {
    let timeoutId: ReturnType<typeof setTimeout> | undefined;
    function updateDate(): void {
      const currentTime = platform.clock.getCurrentTime();
      setDate(getDhakaDate(currentTime));
      clearTimeout(timeoutId);
      timeoutId = setTimeout(
        updateDate,
        getNextDhakaMidnight(currentTime).getTime() - currentTime.getTime(),
      );
    }
    updateDate();
    const unsubscribe = platform.subscribeToForeground(updateDate);
    return () => {
      clearTimeout(timeoutId);
      unsubscribe();
    };
  }, [platform]);

  return date;
}
