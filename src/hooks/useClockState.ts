import {useEffect, useState} from 'react';
import {useSession} from '../context/SessionContext';
import type {ClockState} from '../sync/clockState';

/** Returns the clock's state as of the last pull, answer or return to the foreground. */
export function useClockState(): ClockState {
  const {clock} = useSession();
  const [state, setState] = useState(() => clock.readState());
  useEffect(() => {
    const updateState = (): void => setState(clock.readState());
    updateState();
    return clock.subscribeToChanges(updateState);
  }, [clock]);
  return state;
}
