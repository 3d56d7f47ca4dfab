import {useState} from 'react';
import {usePreferences} from '../../context/PreferencesContext';
import {useSession} from '../../context/SessionContext';
import {useAbortableAction} from '../../hooks/useAbortableAction';
import type {AsyncAction} from '../../hooks/useAsyncAction';
import {shareNbrExport} from '../../export/nbr/nbrExport';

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

  const exportAction = useAbortableAction(signal => {
    setCompletedFraction(null);
    return shareNbrExport(session, {month, language, signal, onProgress: setCompletedFraction});
  }, month);
  return {exportAction, completedFraction};
}
