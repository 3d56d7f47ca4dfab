import type {Operation} from '@torit/domain';
import {useTranslation} from 'react-i18next';
import {useShowToast} from '../../context/ToastContext';
import {useCommitOperationMutation} from '../../features/operationApi';

export function useSaveCorrection(onSaved: () => void): (operation: Operation) => Promise<void> {
  const {t} = useTranslation();
  const showToast = useShowToast();
  const [commitOperation] = useCommitOperationMutation();
  return async operation => {
    await commitOperation(operation).unwrap();
    showToast(t('history.correct.saved'));
    onSaved();
  };
}
