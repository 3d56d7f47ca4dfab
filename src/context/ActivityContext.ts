import {createContext, useContext} from 'react';

export const ActivityContext = createContext<() => void>(() => undefined);

/** Returns a function that postpones the idle lock, for input that involves no touch. */
export function useRecordActivity(): () => void {
  return useContext(ActivityContext);
}
