import {useContext, useEffect, useState, type ReactNode, type Ref} from 'react';
import {TextInput, type TextInputProps} from 'react-native';
import {useRecordActivity} from '../context/ActivityContext';
import {useScanRejection} from '../hooks/useScanRejection';
import {
  createStylesHook,
  FONT_FAMILIES,
  getInputTextStyle,
  MIN_TOUCH_SIZE,
  RADII,
  SPACING,
  useTheme,
} from '../theme';
import {ScrollToFocusedInputContext} from './FormScrollView';
import {Row} from './Layout';

export interface InputBoxProps extends TextInputProps {
  ref?: Ref<TextInput>;
  leading?: ReactNode;
  trailing?: ReactNode;
  hasError?: boolean;
  /** Keeps the text unchanged when a keyboard scanner types into the field. */
  rejectsScans?: boolean;
}

/** The bordered text input inside `TextField` and `SearchBar`. */
export function InputBox({
  leading,
  trailing,
  hasError = false,
  rejectsScans = false,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: InputBoxProps): ReactNode {
  const styles = useStyles();
  const {colors, isDark} = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const recordActivity = useRecordActivity();
  const scanRejectionHandlers = useScanRejection(inputProps);
  const scrollToFocusedInput = useContext(ScrollToFocusedInputContext);

  // The system scrolls only as far as the input, which can leave the error below it out of view.
  useEffect(() => {
    if (isFocused && hasError) {
      scrollToFocusedInput?.();
    }
  }, [isFocused, hasError, scrollToFocusedInput]);

  return (
    <Row
      gap="sm"
      style={[
        styles.box,
        inputProps.readOnly && styles.readOnlyBox,
        isFocused && styles.focusedBox,
        hasError && styles.errorBox,
      ]}>
      {leading}
      <TextInput
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.accentText}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        autoComplete="off"
        onChange={recordActivity}
        {...inputProps}
        {...(rejectsScans && scanRejectionHandlers)}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          !trailing && styles.lastChild,
          inputProps.multiline && styles.multilineInput,
          style,
        ]}
      />
      {trailing}
    </Row>
  );
}

const useStyles = createStylesHook(colors => ({
  box: {
    paddingLeft: SPACING.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADII.field,
    backgroundColor: colors.surface,
  },
  readOnlyBox: {backgroundColor: colors.surfaceVariant},
  focusedBox: {borderColor: colors.accentText},
  errorBox: {borderColor: colors.errorText},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 0,
    paddingVertical: SPACING.sm,
    fontFamily: FONT_FAMILIES.regular,
    ...getInputTextStyle('body'),
    color: colors.textPrimary,
  },
  lastChild: {marginRight: SPACING.md},
  multilineInput: {minHeight: 88, textAlignVertical: 'top'},
}));
