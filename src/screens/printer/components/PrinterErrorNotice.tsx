import type {ReactNode} from 'react';
import {Notice} from '../../../components';
import {useErrorMessages} from '../../../hooks/useErrorMessages';
import {usePrinterErrorAction} from '../usePrinterErrorAction';

export function PrinterErrorNotice({error}: {error: unknown}): ReactNode {
  const {getErrorMessage} = useErrorMessages();
  const action = usePrinterErrorAction(error);
  return error ? <Notice tone="error" message={getErrorMessage(error)} action={action} /> : null;
}
