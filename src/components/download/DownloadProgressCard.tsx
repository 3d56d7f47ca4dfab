import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useSyncNowMutation} from '../../features/syncApi';
import {selectSyncStatus} from '../../features/syncStatusSlice';
import {useAppSelector} from '../../hooks/useAppStore';
import {useDownloadProgress} from '../../hooks/useDownloadProgress';
import {AppText} from '../AppText';
import {Button} from '../Button';
import {Card} from '../Card';
import {ErrorNotice} from '../Notice';
import {OfflineNotice} from '../OfflineNotice';
import {ProgressBar} from '../ProgressBar';

/** Shows the stage that is downloading, with its progress. */
export function DownloadProgressCard(): ReactNode {
  const {t} = useTranslation();
  const {isConnected, isSyncing, lastError} = useAppSelector(selectSyncStatus);
  const [syncNow] = useSyncNowMutation();
  const progress = useDownloadProgress('all');
  return (
    progress && (
      <Card title={t('download.title')}>
        <ProgressBar label={t('download.title')} fraction={progress.completedFraction} />
        <AppText size="small" color="textSecondary">
          {t(`download.stage.${progress.stage}`)}
        </AppText>
        <OfflineNotice message={t('download.offline')} />
        {isConnected && !isSyncing && (
          <>
            <ErrorNotice error={lastError} />
            <Button variant="secondary" label={t('common.retry')} onPress={syncNow} />
          </>
        )}
      </Card>
    )
  );
}
