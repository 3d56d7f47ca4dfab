import {convertToAsciiDigits} from '@torit/domain';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {TextInput} from 'react-native';
import {useFormatters} from '../hooks/useFormatters';
import {useScanRejection} from '../hooks/useScanRejection';
import {createStylesHook, FONT_FAMILIES, getInputTextStyle, MIN_TOUCH_SIZE, RADII} from '../theme';
import type {ButtonAction} from './Button';
import {Icon} from './Icon';
import {Row} from './Layout';
import {Touchable} from './Touchable';

interface StepperProps {
  label: string;
  value: number;
  minimum: number;
  /** For a row of a list. */
  isCompact?: boolean;
  /** Replaces the minus button at `minimum`. */
  removeAction?: ButtonAction;
  /** Never receives less than `minimum`. The parent applies the maximum, so that it can say why. */
  onChange(value: number): void;
}

/** An integer that is stepped or typed in either digit set. */
export function Stepper({
  label,
  value,
  minimum,
  isCompact = false,
  removeAction,
  onChange,
}: StepperProps): ReactNode {
  const {t} = useTranslation();
  const {formatDigits} = useFormatters();
  const styles = useStyles();
  // While the user replaces the number, the field is blank and `value` is `minimum`.
  const [isBlank, setIsBlank] = useState(false);

  function changeValue(nextValue: number): void {
    setIsBlank(false);
    onChange(Math.max(nextValue, minimum));
  }

  function handleChangeText(text: string): void {
    const digitString = convertToAsciiDigits(text);
    // `maxLength` would cut a scanned code down to a quantity.
    if (/^\d{0,4}$/.test(digitString)) {
      changeValue(Number(digitString));
      setIsBlank(digitString === '');
    }
  }

  const fieldText = isBlank ? '' : formatDigits(value);
  const textHandlers = useScanRejection({value: fieldText, onChangeText: handleChangeText});
  const buttonStyle = [styles.button, !isCompact && styles.filledButton];

  return (
    <Row style={[styles.track, isCompact && styles.compactTrack]}>
      {removeAction && value <= minimum ? (
        <Touchable
          actionKey="remove"
          aria-label={removeAction.label}
          onPress={() => removeAction.onPress()}
          style={buttonStyle}>
          <Icon name="trash-outline" size={20} color="accentText" />
        </Touchable>
      ) : (
        <Touchable
          aria-label={t('common.decrease', {label})}
          disabled={value <= minimum}
          onPress={() => changeValue(value - 1)}
          style={buttonStyle}>
          <Icon name="remove" color={value <= minimum ? 'textSecondary' : 'accentText'} />
        </Touchable>
      )}
      <TextInput
        aria-label={label}
        inputMode="numeric"
        returnKeyType="done"
        autoComplete="off"
        selectTextOnFocus
        value={fieldText}
        {...textHandlers}
        onBlur={() => setIsBlank(false)}
        style={[styles.input, isCompact && styles.compactInput]}
      />
      <Touchable
        aria-label={t('common.increase', {label})}
        onPress={() => changeValue(value + 1)}
        style={buttonStyle}>
        <Icon name="add" color="accentText" />
      </Touchable>
    </Row>
  );
}

const useStyles = createStylesHook(colors => ({
  track: {padding: 3, borderRadius: RADII.button, backgroundColor: colors.accentTint},
  compactTrack: {padding: 0},
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  filledButton: {borderRadius: RADII.field, backgroundColor: colors.surface},
  input: {
    width: 64,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    textAlign: 'center',
    fontFamily: FONT_FAMILIES.bold,
    ...getInputTextStyle('heading'),
    color: colors.textPrimary,
  },
  compactInput: {width: MIN_TOUCH_SIZE, ...getInputTextStyle('body')},
}));
