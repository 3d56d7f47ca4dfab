import {useState, type ReactNode} from 'react';
import {Button} from './Button';
import {ConfirmSheet} from './ConfirmSheet';
import {ErrorNotice} from './Notice';
import {useAsyncAction} from '../hooks/useAsyncAction';

interface DestructiveButtonProps {
  label: string;
  confirmTitle: string;
  confirmMessage: string;
  confirmLabel: string;
  isDisabled?: boolean;
  onConfirm(): Promise<void>;
}

/** Asks before it runs `onConfirm`, and keeps the question open with the error if that fails. */
export function DestructiveButton({
  label,
  confirmTitle,
  confirmMessage,
  confirmLabel,
  isDisabled,
  onConfirm,
}: DestructiveButtonProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const action = useAsyncAction(async () => {
    await onConfirm();
    setIsConfirming(false);
  });
  return (
    <>
      <Button
        variant="secondaryDanger"
        label={label}
        isDisabled={isDisabled}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={confirmTitle}
          message={confirmMessage}
          confirmLabel={confirmLabel}
          isBusy={action.isPending}
          onConfirm={action.runAction}
          onCancel={() => setIsConfirming(false)}>
          <ErrorNotice error={action.error} />
        </ConfirmSheet>
      )}
    </>
  );
}
