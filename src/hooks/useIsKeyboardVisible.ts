import {useKeyboardHeight} from './useKeyboardHeight';

export function useIsKeyboardVisible(): boolean {
  return useKeyboardHeight() > 0;
}
