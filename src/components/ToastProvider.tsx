import {useCallback, useEffect, useState, type PropsWithChildren, type ReactNode} from 'react';
import {AccessibilityInfo} from 'react-native';
import {ToastContext, type ShowToast} from '../context/ToastContext';
import {Toast} from './Toast';

const TOAST_DURATION_MS = 2_500;

export function ToastProvider({children}: PropsWithChildren): ReactNode {
  // An object, so that showing the same message again restarts the timer.
  const [toast, setToast] = useState<{message: string} | null>(null);

  const showToast = useCallback<ShowToast>(message => {
    setToast({message});
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const timeoutId = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && <Toast message={toast.message} />}
    </ToastContext>
  );
}
