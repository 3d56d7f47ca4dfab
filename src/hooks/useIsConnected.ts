import {selectIsConnected} from '../features/syncStatusSlice';
import {useAppSelector} from './useAppStore';

export function useIsConnected(): boolean {
  return useAppSelector(selectIsConnected);
}
