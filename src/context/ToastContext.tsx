import {createContext} from 'react';
import {useRequiredContext} from './useRequiredContext';

export type ShowToast = (message: string) => void;

export const ToastContext = createContext<ShowToast | null>(null);

/** Returns a function that briefly confirms a success. An error belongs in `ErrorNotice`. */
export function useShowToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastProvider');
}
