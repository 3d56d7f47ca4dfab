import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../../components';
import {DeviceRow} from '../../../components/DeviceRow';
import {HintedListCard} from '../../../components/HintedListCard';
import {useListOtherDevicesQuery} from '../../../features/reportApi';
import {useDhakaMonth} from '../../../hooks/useDhakaMonth';
import {useErrorMessages} from '../../../hooks/useErrorMessages';
import {findUnsyncedDevices} from '../../../export/nbr/unsyncedDevices';

/** The owner may sync another device while this screen is open. */
const POLL_INTERVAL_MS = 15_000;

export function DeviceCheck({month}: {month: string}): ReactNode {
  const {t} = useTranslation();
  const {getErrorMessage} = useErrorMessages();
  const hasMonthEnded = month < useDhakaMonth();
  const {data, error, refetch} = useListOtherDevicesQuery(undefined, {
    pollingInterval: POLL_INTERVAL_MS,
  });

  if (error) {
    const retryAction = {label: t('common.retry'), onPress: refetch};
    return <Notice tone="error" message={getErrorMessage(error)} action={retryAction} />;
  }
  if (!data) {
    return <Notice tone="neutral" message={t('reports.nbr.checkingDevices')} />;
  }
  if (data.length === 0) {
    return null;
  }
  const devices = findUnsyncedDevices(data, month);
  if (devices.length === 0) {
    return <Notice tone="success" message={t('reports.nbr.devicesSynced')} />;
  }
  return (
    <HintedListCard
      title={
        hasMonthEnded
          ? t('reports.nbr.unsyncedDevices', {count: devices.length})
          : t('reports.nbr.otherDevices')
      }
      hint={t('reports.nbr.unsyncedDevicesHint')}>
      {devices.map(device => (
        <DeviceRow
          key={device.deviceNumber}
          device={device}
          iconTone={hasMonthEnded ? 'warning' : 'neutral'}
        />
      ))}
    </HintedListCard>
  );
}
