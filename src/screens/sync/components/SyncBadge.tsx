import type {ComponentProps, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Badge, Touchable} from '../../../components';
import {useHasRole} from '../../../context/ShopProfileContext';
import {useGetSyncSummaryQuery} from '../../../features/syncApi';
import {useCountSyncIssuesQuery} from '../../../features/syncIssueApi';
import {selectSyncStatus} from '../../../features/syncStatusSlice';
import {useAppSelector} from '../../../hooks/useAppStore';
import {useRootNavigation} from '../../../hooks/useRootNavigation';
import {MIN_TOUCH_SIZE} from '../../../theme';
import {countPendingUploads, getSyncPhase, SYNC_PHASE_APPEARANCES} from '../syncPhase';

function SyncStatusLink(badgeProps: ComponentProps<typeof Badge>): ReactNode {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  return (
    <Touchable
      aria-label={`${t('sync.title')}: ${badgeProps.label}`}
      onPress={() => navigation.navigate('SyncStatus')}
      style={styles.touchTarget}>
      <Badge {...badgeProps} />
    </Touchable>
  );
}

/** Summarizes the sync state and opens Sync status. Pending uploads take precedence over issues. */
export function SyncBadge(): ReactNode {
  const {t} = useTranslation();
  const isOwner = useHasRole('owner');
  const status = useAppSelector(selectSyncStatus);
  const {data: summary} = useGetSyncSummaryQuery();
  const {data: issueCounts} = useCountSyncIssuesQuery();
  if (!summary || !issueCounts) {
    return null;
  }

  const phase = getSyncPhase(status, summary);
  const pendingCount = countPendingUploads(summary);
  // A rejected operation exists only on this device, so every role must notice it.
  const issueCount = isOwner ? issueCounts.issueCount : issueCounts.rejectedOperationCount;
  if (phase === 'outdated') {
    return <SyncStatusLink {...SYNC_PHASE_APPEARANCES.outdated} label={t('sync.phase.outdated')} />;
  }
  if (pendingCount === 0 && issueCount > 0) {
    return (
      <SyncStatusLink
        tone="error"
        icon="alert-circle-outline"
        label={t('sync.issueCount', {count: issueCount})}
      />
    );
  }
  return (
    <SyncStatusLink
      {...SYNC_PHASE_APPEARANCES[phase]}
      label={pendingCount > 0 ? t('sync.toSync', {pendingCount}) : t(`sync.phase.${phase}`)}
    />
  );
}

const styles = StyleSheet.create({
  touchTarget: {minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center'},
});
