import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Button, Card, ErrorNotice, ProgressBar} from '../../../components';
import {selectSyncStatus} from '../../../features/syncStatusSlice';
import {useAppSelector} from '../../../hooks/useAppStore';

export function DownloadProgressCard({onRetry}: {onRetry(): void}): ReactNode {
  const {t} = useTranslation();
  const {completedFraction, isSyncing, lastError} = useAppSelector(selectSyncStatus);
  return (
    <Card title={t('home.download.title')}>
      <ProgressBar label={t('home.download.title')} fraction={completedFraction} />
      <AppText size="small" color="textSecondary">
        {t('home.download.message')}
      </AppText>
      {!isSyncing && (
        <>
          <ErrorNotice error={lastError} />
          <Button variant="secondary" label={t('common.retry')} onPress={onRetry} />
        </>
      )}
    </Card>
  );
}
