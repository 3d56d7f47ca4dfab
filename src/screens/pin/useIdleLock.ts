import {useEffect, useState} from 'react';
import {useSession} from '../../context/SessionContext';
import {createIdleTimer} from '../../session/idleTimer';

const CHECK_INTERVAL_MS = 1_000;

/** Locks the device when it has been idle while `isEnabled`. Returns the function that records activity. */
export function useIdleLock(isEnabled: boolean): () => void {
  const {accounts, platform} = useSession();
  const [idleTimer] = useState(() => createIdleTimer(platform.clock));

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    function lockIfIdle(): void {
      if (idleTimer.hasExpired()) {
        accounts.lockDevice();
      }
    }
    idleTimer.recordActivity();
    const intervalId = setInterval(lockIfIdle, CHECK_INTERVAL_MS);
    const unsubscribe = platform.subscribeToForeground(lockIfIdle);
    return () => {
      clearInterval(intervalId);
      unsubscribe();
    };
  }, [isEnabled, accounts, platform, idleTimer]);

  return idleTimer.recordActivity;
}
