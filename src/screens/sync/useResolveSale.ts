import type {OperationPayload} from '@torit/domain';
import {useTranslation} from 'react-i18next';
import {useShowToast} from '../../context/ToastContext';
import {useCommitOperationMutation} from '../../features/operationApi';

type Corrections = Omit<OperationPayload<'sale.resolve'>, 'saleId'>;

export function useResolveSale(saleId: string): (corrections: Corrections) => Promise<void> {
  const {t} = useTranslation();
  const showToast = useShowToast();
  const [commitOperation] = useCommitOperationMutation();
  return async corrections => {
    await commitOperation({
      operationType: 'sale.resolve',
      payload: {...corrections, saleId},
    }).unwrap();
    showToast(t('sync.conflict.resolved'));
  };
}
