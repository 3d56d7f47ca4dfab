import {useRef, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {KeypadKey} from '../../../checkout/cashEntry';
import {AppText, Column, Row} from '../../../components';
import {EntryKeys} from '../../../components/Keypad';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useErrorMessages} from '../../../hooks/useErrorMessages';
import {PIN_LENGTH} from '../../../session/pin';
import {createStylesHook, RADII} from '../../../theme';

interface PinPadProps {
  prompt: string;
  /** Replaces `prompt`. */
  errorMessage?: string;
  isDisabled?: boolean;
  /** Called at the last digit. The pad is cleared when it settles. */
  onSubmit(pin: string): Promise<unknown>;
}

export function PinPad({
  prompt,
  errorMessage,
  isDisabled = false,
  onSubmit,
}: PinPadProps): ReactNode {
  const {t} = useTranslation();
  const styles = useStyles();
  const {getErrorMessage} = useErrorMessages();
  // State alone is not enough: a second key can arrive before the next render.
  const digitsRef = useRef('');
  const [digitCount, setDigitCount] = useState(0);
  const submission = useAsyncAction((pin: string) => onSubmit(pin).finally(() => setDigits('')));
  const errorText = submission.error ? getErrorMessage(submission.error) : errorMessage;

  function setDigits(digits: string): void {
    digitsRef.current = digits;
    setDigitCount(digits.length);
  }

  function handleKeyPress(key: KeypadKey): void {
    if (isDisabled || digitsRef.current.length === PIN_LENGTH) {
      return;
    }
    setDigits(key === 'backspace' ? digitsRef.current.slice(0, -1) : digitsRef.current + key);
    if (digitsRef.current.length === PIN_LENGTH) {
      void submission.runAction(digitsRef.current);
    }
  }

  return (
    <Column gap="lg">
      <AppText aria-live="polite" color={errorText ? 'errorText' : 'textSecondary'} align="center">
        {errorText ?? prompt}
      </AppText>
      <Row accessible aria-label={t('pin.progress', {digitCount})} gap="lg" style={styles.dots}>
        {Array.from({length: PIN_LENGTH}, (_, index) => (
          <View key={index} style={[styles.dot, index < digitCount && styles.filledDot]} />
        ))}
      </Row>
      <Row style={isDisabled && styles.disabled}>
        <EntryKeys hasDecimalPoint={false} onKeyPress={handleKeyPress} />
      </Row>
    </Column>
  );
}

const useStyles = createStylesHook(colors => ({
  dots: {justifyContent: 'center'},
  dot: {
    width: 16,
    height: 16,
    borderWidth: 2,
    borderColor: colors.accentText,
    borderRadius: RADII.badge,
  },
  filledDot: {backgroundColor: colors.accentText},
  disabled: {opacity: 0.4},
}));
