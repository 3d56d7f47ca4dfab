import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, ListCard, Notice, OfflineNotice, QueryView, Screen} from '../../components';
import {useHasRole} from '../../context/ShopProfileContext';
import {useGetSyncSummaryQuery, useSyncNowMutation} from '../../features/syncApi';
import {useCountSyncIssuesQuery} from '../../features/syncIssueApi';
import {useIsConnected} from '../../hooks/useIsConnected';
import type {RootScreenProps} from '../../navigation/types';
import {RecoveryCard} from './components/RecoveryCard';
import {PendingUploadsCard, SyncPhaseCard} from './components/SyncSummaryCards';

export function SyncStatusScreen({navigation}: RootScreenProps<'SyncStatus'>): ReactNode {
  const {t} = useTranslation();
  const isOwner = useHasRole('owner');
  const isConnected = useIsConnected();
  const summaryQuery = useGetSyncSummaryQuery();
  const {
    issueCount = 0,
    rejectedOperationCount = 0,
    deviceConflictCount = 0,
  } = useCountSyncIssuesQuery().data ?? {};
  const [syncNow, {isLoading: isSyncRequested}] = useSyncNowMutation();

  return (
    <Screen
      title={t('sync.title')}
      footer={
        <>
          <OfflineNotice />
          <Button
            icon="sync-outline"
            label={t('sync.syncNow')}
            isDisabled={!isConnected}
            isBusy={isSyncRequested}
            onPress={syncNow}
          />
        </>
      }>
      {!isOwner && rejectedOperationCount > 0 && (
        <Notice tone="error" message={t('sync.showOwner', {count: rejectedOperationCount})} />
      )}
      {!isOwner && deviceConflictCount > 0 && (
        <Notice tone="error" message={t('sync.tellOwner', {count: deviceConflictCount})} />
      )}
      <QueryView query={summaryQuery}>
        {summary => (
          <>
            <SyncPhaseCard summary={summary} />
            <RecoveryCard />
            <PendingUploadsCard summary={summary} />
          </>
        )}
      </QueryView>
      {isOwner && (
        <ListCard
          icon={issueCount > 0 ? 'alert-circle-outline' : 'checkmark-circle-outline'}
          iconTone={issueCount > 0 ? 'error' : 'success'}
          title={t('sync.issues')}
          subtitle={issueCount > 0 ? t('sync.issueCount', {count: issueCount}) : t('sync.noIssues')}
          onPress={() => navigation.navigate('SyncIssues')}
        />
      )}
    </Screen>
  );
}
