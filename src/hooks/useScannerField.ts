import {useMemo, useRef, useState} from 'react';
import {usePlatform} from '../context/PlatformContext';

/** After this long without a key, the native field has received the latest text. */
const NATIVE_UPDATE_TIMEOUT_MS = 2_000;

/** Keeps its identity between renders. */
interface ScannerFieldActions {
  /** The field's `onChangeText`. */
  handleChangeText(nativeText: string): void;
  /** Returns the code of a submit event. It stays in the field until `resolveSubmittedText`. */
  readSubmittedCode(nativeText: string): string;
  /** Sets the text and returns true, unless the next code has begun since the latest submit. */
  resolveSubmittedText(text: string): boolean;
  setText(text: string): void;
}

/**
 * Holds the text of a field that takes one code after another from a keyboard scanner. Android
 * discards a text update once newer keys have arrived (`ReactEditText.maybeSetText`), so the native
 * text can still start with the codes that were submitted. That prefix is removed here.
 */
export function useScannerField(): [string, ScannerFieldActions] {
  const {clock} = usePlatform();
  const [fieldText, setFieldText] = useState('');
  const stateRef = useRef({submittedPrefix: '', isSubmitted: false, latestEventTimeMs: 0});

  const actions = useMemo((): ScannerFieldActions => {
    const state = stateRef.current;

    function readNativeText(nativeText: string): string {
      const timeMs = clock.getMonotonicTimeMs();
      const hasPrefix =
        timeMs - state.latestEventTimeMs < NATIVE_UPDATE_TIMEOUT_MS &&
        nativeText.length > state.submittedPrefix.length &&
        nativeText.startsWith(state.submittedPrefix);
      state.submittedPrefix = hasPrefix ? state.submittedPrefix : '';
      state.latestEventTimeMs = timeMs;
      return nativeText.slice(state.submittedPrefix.length);
    }

    function setText(text: string): void {
      // Only a clear races with the next code. Other text is put there to be edited.
      state.submittedPrefix = text === '' ? state.submittedPrefix : '';
      setFieldText(text);
    }

    return {
      setText,
      handleChangeText(nativeText) {
        state.isSubmitted = false;
        setFieldText(readNativeText(nativeText));
      },
      readSubmittedCode(nativeText) {
        const code = readNativeText(nativeText);
        state.submittedPrefix = nativeText;
        state.isSubmitted = true;
        return code;
      },
      resolveSubmittedText(text) {
        if (state.isSubmitted) {
          setText(text);
        }
        return state.isSubmitted;
      },
    };
  }, [clock]);

  return [fieldText, actions];
}
