import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from './AppText';

/** Says how a search was read. It shows nothing unless the best result needed a correction. */
export function SearchCorrection({correctedQuery}: {correctedQuery?: string | null}): ReactNode {
  const {t} = useTranslation();
  if (!correctedQuery) {
    return null;
  }
  return (
    <AppText size="small" color="textSecondary" numberOfLines={2} aria-live="polite">
      {t('common.showingResultsFor')}{' '}
      <AppText size="small" color="textSecondary" isBold>
        {correctedQuery}
      </AppText>
    </AppText>
  );
}
