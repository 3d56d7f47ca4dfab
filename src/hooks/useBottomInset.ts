import {Platform} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useKeyboardHeight} from './useKeyboardHeight';

/**
 * Returns the height of the window that the keyboard or the bottom system bar covers. Android is
 * edge to edge, so neither system resizes the window. KeyboardAvoidingView is no substitute: it
 * ignores a keyboard that is already open when it mounts.
 */
export function useBottomInset(): number {
  const systemBarHeight = useSafeAreaInsets().bottom;
  // Android measures the keyboard from the top of the navigation bar.
  const keyboardOffset = Platform.OS === 'android' ? systemBarHeight : 0;
  return Math.max(useKeyboardHeight() + keyboardOffset, systemBarHeight);
}
