import {useTranslation} from 'react-i18next';
import {useShowToast} from '../../context/ToastContext';
import {useRetryRejectedOperationsMutation} from '../../features/syncIssueApi';
import {useAsyncAction, type AsyncAction} from '../../hooks/useAsyncAction';

/** Queues `operationId` again, or every rejected operation if it is omitted. */
export function useRetryAction(operationId?: string): AsyncAction<[]> {
  const {t} = useTranslation();
  const showToast = useShowToast();
  const [retryOperations] = useRetryRejectedOperationsMutation();
  return useAsyncAction(async () => {
    await retryOperations({operationId}).unwrap();
    showToast(t('sync.rejection.queued'));
  });
}
