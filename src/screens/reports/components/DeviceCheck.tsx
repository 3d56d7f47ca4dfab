import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow, Notice} from '../../../components';
import {useListOtherDevicesQuery} from '../../../features/reportApi';
import {useListBranchesQuery} from '../../../features/shopApi';
import {useDhakaMonth} from '../../../hooks/useDhakaMonth';
import {useErrorMessages} from '../../../hooks/useErrorMessages';
import {useFormatters} from '../../../hooks/useFormatters';
import {joinDetails} from '../../../i18n/joinDetails';
import {findUnsyncedDevices} from '../../../export/nbr/unsyncedDevices';
import {HintedListCard} from './HintedListCard';

/** The owner may sync another device while this screen is open. */
const POLL_INTERVAL_MS = 15_000;

export function DeviceCheck({month}: {month: string}): ReactNode {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatters();
  const {getErrorMessage} = useErrorMessages();
  const hasMonthEnded = month < useDhakaMonth();
  const {data: branches} = useListBranchesQuery();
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
      {devices.map(({id, deviceNumber, branchId, lastSyncedAt}) => (
        <ListRow
          key={id}
          icon="phone-portrait-outline"
          iconTone={hasMonthEnded ? 'warning' : 'neutral'}
          title={joinDetails(
            t('reports.nbr.device', {deviceNumber}),
            branches?.find(branch => branch.id === branchId)?.name,
          )}
          subtitle={
            lastSyncedAt === null
              ? t('reports.nbr.neverSynced')
              : t('reports.nbr.lastSynced', {time: formatDateTime(lastSyncedAt)})
          }
        />
      ))}
    </HintedListCard>
  );
}
