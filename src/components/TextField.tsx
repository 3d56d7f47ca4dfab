import type {ReactNode} from 'react';
import {AppText} from './AppText';
import {Field, type FieldProps} from './Field';
import {InputBox, type InputBoxProps} from './InputBox';
import {INPUT_PRESETS, type InputType} from './inputPresets';

export interface TextFieldProps extends FieldProps, Omit<InputBoxProps, 'hasError'> {
  inputType?: InputType;
}

export function TextField({
  label,
  hint,
  errorMessage,
  isOptional,
  inputType = 'text',
  ...inputProps
}: TextFieldProps): ReactNode {
  return (
    <Field label={label} hint={hint} errorMessage={errorMessage} isOptional={isOptional}>
      <InputBox
        aria-label={label}
        returnKeyType="done"
        leading={inputType === 'money' && <AppText color="textSecondary">৳</AppText>}
        hasError={errorMessage !== undefined}
        {...INPUT_PRESETS[inputType]}
        {...inputProps}
      />
    </Field>
  );
}
