import {useTranslation} from 'react-i18next';
import {useShowToast} from '../context/ToastContext';
import {reportError} from '../features/api';
import {addCreditToCart} from '../features/creditApi';
import {useAppDispatch} from './useAppStore';

/**
 * Returns a function that puts a saved credit into the active cart. It never rejects, because an
 * error would suggest that the return or trade-in must be entered again.
 */
export function useStartExchange(): (creditId: string) => Promise<void> {
  const {t} = useTranslation();
  const showToast = useShowToast();
  const dispatch = useAppDispatch();
  return async creditId => {
    try {
      await dispatch(addCreditToCart(creditId));
      showToast(t('history.exchange.inCart'));
    } catch (error) {
      reportError(error);
      showToast(t('history.exchange.keptOnHome'));
    }
  };
}
