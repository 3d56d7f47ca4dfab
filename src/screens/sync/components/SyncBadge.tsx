import type {ComponentProps, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Badge, Touchable} from '../../../components';
import {useHasRole} from '../../../context/ShopProfileContext';
import {useGetSyncSummaryQuery} from '../../../features/syncApi';
import {useCountSyncIssuesQuery} from '../../../features/syncIssueApi';
import {selectSyncStatus} from '../../../features/syncStatusSlice';
import {useAppSelector} from '../../../hooks/useAppStore';
import {useDownloadProgress} from '../../../hooks/useDownloadProgress';
import {useIsTabHidden} from '../../../hooks/useIsTabHidden';
import {useRootNavigation} from '../../../hooks/useRootNavigation';
import {MIN_TOUCH_SIZE, SPACING} from '../../../theme';
import {countPendingUploads, getSyncPhase, SYNC_PHASE_APPEARANCES} from '../syncPhase';

function VisibleSyncBadge(): ReactNode {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const isOwner = useHasRole('owner');
  const status = useAppSelector(selectSyncStatus);
  const downloadProgress = useDownloadProgress('all');
  const {data: summary} = useGetSyncSummaryQuery();
  const {data: issueCounts} = useCountSyncIssuesQuery();
  if (!summary || !issueCounts) {
    return null;
  }

  const phase = getSyncPhase(status, summary, downloadProgress);
  const pendingCount = countPendingUploads(summary);
  // Every role must notice the issues with this device's own work.
  const issueCount = isOwner
    ? issueCounts.issueCount
    : issueCounts.rejectedOperationCount + issueCounts.deviceConflictCount;
  const badges: ComponentProps<typeof Badge>[] = [];
  if (phase !== 'synced' || issueCount === 0) {
    const showsCount = pendingCount > 0 && phase !== 'outdated' && phase !== 'recovering';
    const label = showsCount ? t('sync.toSync', {pendingCount}) : t(`sync.phase.${phase}`);
    badges.push({...SYNC_PHASE_APPEARANCES[phase], label});
  }
  if (issueCount > 0) {
    const label = t('sync.issueCount', {count: issueCount});
    badges.push({tone: 'error', icon: 'alert-circle-outline', label});
  }
  return (
    <Touchable
      aria-label={`${t('sync.title')}: ${badges.map(badge => badge.label).join(', ')}`}
      onPress={() => navigation.navigate('SyncStatus')}
      style={styles.touchTarget}>
      {badges.map(badge => (
        <Badge key={badge.icon} {...badge} />
      ))}
    </Touchable>
  );
}

/** Summarizes the sync state and the issues, and opens Sync status. */
export function SyncBadge(): ReactNode {
  return useIsTabHidden() ? null : <VisibleSyncBadge />;
}

const styles = StyleSheet.create({
  touchTarget: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
});
