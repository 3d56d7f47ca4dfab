import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useEffect, useRef, type RefObject} from 'react';
import type {TextInput} from 'react-native';
import type {RootScreenProps} from '../../navigation/types';

/**
 * Returns a ref for the field that a keyboard scanner types into. The field loses the focus to
 * a sheet or another screen, and takes it back while `isEnabled` is true.
 */
export function useScannerFocus(isEnabled: boolean): RefObject<TextInput | null> {
  const inputRef = useRef<TextInput>(null);
  const stackNavigation = useNavigation().getParent<RootScreenProps<'Tabs'>['navigation']>();
  const shouldFocus = useIsFocused() && isEnabled;

  useEffect(() => {
    if (!shouldFocus) {
      return undefined;
    }
    inputRef.current?.focus();
    // While a screen above the tabs closes, the native field may not be attached to the window yet.
    return stackNavigation.addListener('transitionEnd', () => {
      // Without `blur`, React Native ignores a second `focus` on the same field.
      inputRef.current?.blur();
      inputRef.current?.focus();
    });
  }, [shouldFocus, stackNavigation]);

  return inputRef;
}
