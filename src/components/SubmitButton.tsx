import type {ReactNode} from 'react';
import type {AsyncAction} from '../hooks/useAsyncAction';
import {Button, type ButtonProps} from './Button';
import {ErrorNotice} from './Notice';

interface SubmitButtonProps extends Omit<ButtonProps, 'onPress' | 'isBusy'> {
  action: AsyncAction<[]>;
}

/** Runs `action`, shows that it is pending, and shows its error above the button. */
export function SubmitButton({action, ...buttonProps}: SubmitButtonProps): ReactNode {
  return (
    <>
      <ErrorNotice error={action.error} />
      <Button {...buttonProps} isBusy={action.isPending} onPress={action.runAction} />
    </>
  );
}
