import {useRef} from 'react';
import type {TextInputProps} from 'react-native';
import {appendChange, isSequenceActive, MIN_CODE_LENGTH, type KeySequence} from './keySequence';

/** A scanner that is built into a terminal can insert a whole code in one change. */
const CODE_PATTERN = new RegExp(`\\d{${MIN_CODE_LENGTH}}`);

type TextHandlers = Pick<TextInputProps, 'onChange' | 'onChangeText' | 'onSubmitEditing'>;

/**
 * Returns handlers for a number field that undo what a keyboard scanner types and ignore its Enter.
 * Keys are timed by their native timestamps, which a busy JavaScript thread does not delay.
 */
export function useScanRejection({
  value = '',
  onChangeText,
  onSubmitEditing,
}: TextInputProps): TextHandlers {
  const sequenceRef = useRef<KeySequence | null>(null);
  return {
    // TextInput calls this before `onChangeText`.
    onChange({nativeEvent: {text}, timeStamp}) {
      const change = {previousText: value, text, timeMs: timeStamp};
      sequenceRef.current = appendChange(sequenceRef.current, change);
    },
    onChangeText(text) {
      if (sequenceRef.current?.isScan) {
        onChangeText?.(sequenceRef.current.initialText);
      } else if (!CODE_PATTERN.test(text)) {
        onChangeText?.(text);
      }
    },
    onSubmitEditing(event) {
      const sequence = sequenceRef.current;
      if (!sequence?.isScan || !isSequenceActive(sequence, event.timeStamp)) {
        onSubmitEditing?.(event);
      }
    },
  };
}
