import type {ReactNode} from 'react';
import {useController, type FieldPath, type FieldValues, type UseFormReturn} from 'react-hook-form';
import {useErrorMessages} from '../hooks/useErrorMessages';
import {TextField, type TextFieldProps} from './TextField';

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText'
> {
  form: UseFormReturn<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** The field that the return key moves to. */
  nextName?: FieldPath<Values>;
}

/** A `TextField` bound to a string value of a react-hook-form form. */
export function FormTextField<Values extends FieldValues, Output>({
  form,
  name,
  nextName,
  errorMessage,
  ...fieldProps
}: FormTextFieldProps<Values, Output>): ReactNode {
  const {field, fieldState} = useController({control: form.control, name});
  const {getValidationMessage} = useErrorMessages();
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      errorMessage={getValidationMessage(fieldState.error) ?? errorMessage}
      {...(nextName && {
        returnKeyType: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => form.setFocus(nextName),
      })}
      {...fieldProps}
    />
  );
}
