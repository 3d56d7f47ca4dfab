import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, ConfirmSheet, ErrorNotice, Notice} from '../../../components';
import {DeviceRow} from '../../../components/DeviceRow';
import {HintedListCard} from '../../../components/HintedListCard';
import {useHasRole} from '../../../context/ShopProfileContext';
import {useEndRecoveryMutation} from '../../../features/syncApi';
import {selectSyncStatus} from '../../../features/syncStatusSlice';
import {useAppSelector} from '../../../hooks/useAppStore';
import {useAsyncAction} from '../../../hooks/useAsyncAction';

function EndRecoverySheet({onClose}: {onClose(): void}): ReactNode {
  const {t} = useTranslation();
  const [endRecovery] = useEndRecoveryMutation();
  const endAction = useAsyncAction(() => endRecovery().unwrap());
  return (
    <ConfirmSheet
      isDestructive
      title={t('sync.recovery.endTitle')}
      message={t('sync.recovery.endMessage')}
      confirmLabel={t('sync.recovery.confirmEnd')}
      cancelLabel={t('sync.recovery.keepWaiting')}
      isBusy={endAction.isPending}
      onConfirm={endAction.runAction}
      onCancel={onClose}>
      {endAction.error?.code === 'recovery_required' ? (
        <Notice tone="error" message={t('sync.recovery.signInAgain')} />
      ) : (
        <ErrorNotice error={endAction.error} />
      )}
    </ConfirmSheet>
  );
}

function EndRecoveryButton(): ReactNode {
  const {t} = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button
        variant="secondary"
        label={t('sync.recovery.end')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <EndRecoverySheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

/** Lists the devices that a recovery waits for, and lets an owner continue without them. */
export function RecoveryCard(): ReactNode {
  const {t} = useTranslation();
  const isOwner = useHasRole('owner');
  const {awaitedDevices} = useAppSelector(selectSyncStatus);
  return (
    awaitedDevices.length > 0 && (
      <>
        <HintedListCard
          title={t('sync.recovery.awaitedDevices', {count: awaitedDevices.length})}
          hint={t('sync.recovery.awaitedDevicesHint')}>
          {awaitedDevices.map(device => (
            <DeviceRow key={device.deviceNumber} device={device} iconTone="warning" />
          ))}
        </HintedListCard>
        {isOwner && <EndRecoveryButton />}
      </>
    )
  );
}
