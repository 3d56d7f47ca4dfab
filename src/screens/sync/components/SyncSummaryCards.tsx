import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, DetailRow, ListRow, Notice, ProgressBar} from '../../../components';
import {selectSyncStatus} from '../../../features/syncStatusSlice';
import {useAppSelector} from '../../../hooks/useAppStore';
import {useDownloadProgress} from '../../../hooks/useDownloadProgress';
import {useErrorMessages} from '../../../hooks/useErrorMessages';
import {useFormatters} from '../../../hooks/useFormatters';
import type {SyncSummary} from '../../../services/syncSummary.service';
import {countPendingUploads, getSyncPhase, SYNC_PHASE_APPEARANCES} from '../syncPhase';

export function SyncPhaseCard({summary}: {summary: SyncSummary}): ReactNode {
  const {t} = useTranslation();
  const {formatDateTime, formatPercent} = useFormatters();
  const {getErrorMessage} = useErrorMessages();
  const status = useAppSelector(selectSyncStatus);
  const downloadProgress = useDownloadProgress('all');
  const phase = getSyncPhase(status, summary, downloadProgress);
  const {icon, tone} = SYNC_PHASE_APPEARANCES[phase];
  return (
    <Card>
      <ListRow
        icon={icon}
        iconTone={tone}
        title={t(`sync.phase.${phase}`)}
        subtitle={t(`sync.phaseHint.${phase}`)}
      />
      {downloadProgress && (
        <>
          <DetailRow
            label={t('sync.downloaded')}
            value={formatPercent(Math.floor(downloadProgress.completedFraction * 100))}
          />
          <ProgressBar label={t('sync.downloaded')} fraction={downloadProgress.completedFraction} />
        </>
      )}
      {summary.lastSyncedAt !== null && (
        <DetailRow label={t('sync.lastSynced')} value={formatDateTime(summary.lastSyncedAt)} />
      )}
      {phase === 'failed' && (
        <Notice
          tone="error"
          message={
            status.lastError?.code === 'needs_connection'
              ? t('sync.serverUnreachable')
              : getErrorMessage(status.lastError)
          }
        />
      )}
    </Card>
  );
}

export function PendingUploadsCard({summary}: {summary: SyncSummary}): ReactNode {
  const {t} = useTranslation();
  const {pendingOperationCount, pendingSaleCount, pendingPhotoCount} = summary;
  const otherChangeCount = pendingOperationCount - pendingSaleCount;
  return (
    countPendingUploads(summary) > 0 && (
      <Card isList>
        {pendingSaleCount > 0 && (
          <ListRow
            icon="receipt-outline"
            title={t('sync.pendingSales', {count: pendingSaleCount})}
          />
        )}
        {otherChangeCount > 0 && (
          <ListRow
            icon="create-outline"
            title={t('sync.pendingChanges', {count: otherChangeCount})}
            subtitle={t('sync.pendingChangesHint')}
          />
        )}
        {pendingPhotoCount > 0 && (
          <ListRow
            icon="image-outline"
            title={t('sync.pendingPhotos', {count: pendingPhotoCount})}
          />
        )}
      </Card>
    )
  );
}
