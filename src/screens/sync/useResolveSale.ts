import type {OperationPayload} from '@torit/domain';
import {useTranslation} from 'react-i18next';
import {useShowToast} from '../../context/ToastContext';
import {useResolveSaleMutation} from '../../features/historyApi';

type Corrections = Omit<OperationPayload<'sale.resolve'>, 'saleId'>;

export function useResolveSale(saleId: string): (corrections: Corrections) => Promise<void> {
  const {t} = useTranslation();
  const showToast = useShowToast();
  const [resolveSale] = useResolveSaleMutation();
  return async corrections => {
    await resolveSale({...corrections, saleId}).unwrap();
    showToast(t('sync.conflict.resolved'));
  };
}
