import {useEffect, useRef, useState} from 'react';
import {usePreferences} from '../../context/PreferencesContext';
import {useSession} from '../../context/SessionContext';
import {useAsyncAction, type AsyncAction} from '../../hooks/useAsyncAction';
import {shareNbrExport} from '../../reports/nbr/nbrExport';

interface NbrExport {
  exportAction: AsyncAction<[]>;
  /** Null until the sync is complete. */
  completedFraction: number | null;
}

/** Leaving the screen or changing `month` stops the export before it opens the share sheet. */
export function useNbrExport(month: string): NbrExport {
  const session = useSession();
  const {language} = usePreferences();
  const [completedFraction, setCompletedFraction] = useState<number | null>(null);
  const abortControllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => abortControllerRef.current?.abort(), [month]);

  const exportAction = useAsyncAction(async () => {
    abortControllerRef.current = new AbortController();
    const {signal} = abortControllerRef.current;
    setCompletedFraction(null);
    try {
      await shareNbrExport(session, {
        month,
        language,
        signal,
        onProgress: setCompletedFraction,
      });
    } catch (error) {
      if (!signal.aborted) {
        throw error;
      }
    }
  });
  return {exportAction, completedFraction};
}
