import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, ConfirmSheet, Notice, OfflineNotice, QueryView} from '../../../components';
import {useSessionController} from '../../../context/SessionContext';
import {useHasRole, useShopProfile} from '../../../context/ShopProfileContext';
import {useGetSyncSummaryQuery} from '../../../features/syncApi';
import {useAccountsState} from '../../../hooks/useAccounts';
import type {SyncSummary} from '../../../services/syncSummary.service';

function UnsyncedWorkNotice({summary}: {summary: SyncSummary}): ReactNode {
  const {t} = useTranslation();
  const {pendingSaleCount, pendingOperationCount, pendingPhotoCount} = summary;
  const pendingCounts = [
    {messageKey: 'sync.pendingSales', count: pendingSaleCount},
    {messageKey: 'sync.pendingChanges', count: pendingOperationCount - pendingSaleCount},
    {messageKey: 'sync.pendingPhotos', count: pendingPhotoCount},
  ] as const;
  const lines = pendingCounts
    .filter(({count}) => count > 0)
    .map(({messageKey, count}) => t(messageKey, {count}));

  if (lines.length === 0) {
    return <Notice tone="success" message={t('settings.signOut.everythingSynced')} />;
  }
  return <Notice tone="warning" message={[...lines, t('settings.signOut.workStays')].join('\n')} />;
}

export function SignOutSheet({onClose}: {onClose(): void}): ReactNode {
  const {t} = useTranslation();
  const sessionController = useSessionController();
  const {staff} = useShopProfile();
  const isOwner = useHasRole('owner');
  const {isShared} = useAccountsState();
  const [isForEveryone, setIsForEveryone] = useState(false);
  const doOthersStay = isShared && !isForEveryone;
  const summaryQuery = useGetSyncSummaryQuery();
  return (
    <ConfirmSheet
      title={t(isForEveryone ? 'pin.signOutEveryone' : 'settings.signOut.title')}
      message={t('settings.signOut.message')}
      confirmLabel={t('settings.signOut.confirm')}
      onConfirm={() =>
        isForEveryone
          ? sessionController.signOut('user_request')
          : sessionController.signOutStaff(staff.id)
      }
      onCancel={onClose}>
      {doOthersStay ? (
        <Notice tone="neutral" message={t('pin.signOutOthersStay')} />
      ) : (
        <>
          <QueryView query={summaryQuery}>
            {summary => <UnsyncedWorkNotice summary={summary} />}
          </QueryView>
          <OfflineNotice message={t('settings.signOut.offline')} />
        </>
      )}
      {doOthersStay && isOwner && (
        <Button
          variant="text"
          label={t('pin.signOutEveryone')}
          onPress={() => setIsForEveryone(true)}
        />
      )}
    </ConfirmSheet>
  );
}
