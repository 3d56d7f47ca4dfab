import {useEffect, useState, type ReactNode} from 'react';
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
  /** Why the latest submit refused the field's value. It is shown until the value changes. */
  submitErrorMessage?: string;
}

/** A `TextField` bound to a string value of a react-hook-form form. */
export function FormTextField<Values extends FieldValues, Output>({
  form,
  name,
  nextName,
  errorMessage,
  submitErrorMessage,
  ...fieldProps
}: FormTextFieldProps<Values, Output>): ReactNode {
  const {field, fieldState, formState} = useController({control: form.control, name});
  const {getValidationMessage} = useErrorMessages();
  const {submitCount} = formState;
  const [submission, setSubmission] = useState({submitCount, value: field.value});
  if (submission.submitCount !== submitCount) {
    setSubmission({submitCount, value: field.value});
  }
  const currentSubmitError = submission.value === field.value ? submitErrorMessage : undefined;

  // react-hook-form revalidates only the typed field after a submit. An error can also be corrected
  // through another field or `setValue`, or in a form that was validated with `trigger`.
  useEffect(() => {
    if (!fieldState.invalid) {
      return undefined;
    }
    return form.watch(() => form.trigger(name)).unsubscribe;
  }, [fieldState.invalid, form, name]);

  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      errorMessage={getValidationMessage(fieldState.error) ?? errorMessage ?? currentSubmitError}
      {...(nextName && {
        returnKeyType: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => form.setFocus(nextName),
      })}
      {...fieldProps}
    />
  );
}
