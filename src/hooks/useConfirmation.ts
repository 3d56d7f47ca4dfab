import {useState} from 'react';

export interface ConfirmationText {
  title: string;
  message: string;
  confirmLabel: string;
}

export type Confirmation<Props = ConfirmationText> = Props & {onConfirm(): void; onCancel(): void};

/** Returns the props of the open sheet, and a function that opens it and resolves to the answer. */
export function useConfirmation<Props = ConfirmationText>(): [
  Confirmation<Props> | null,
  (props: Props) => Promise<boolean>,
] {
  const [confirmation, setConfirmation] = useState<Confirmation<Props> | null>(null);

  function requestConfirmation(props: Props): Promise<boolean> {
    return new Promise<boolean>(resolve =>
      setConfirmation({...props, onConfirm: () => resolve(true), onCancel: () => resolve(false)}),
    ).finally(() => setConfirmation(null));
  }

  return [confirmation, requestConfirmation];
}
