import type {DeviceSummary} from '@torit/domain';
import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useListBranchesQuery} from '../features/shopApi';
import {useFormatters} from '../hooks/useFormatters';
import {joinDetails} from '../i18n/joinDetails';
import type {Tone} from '../theme';
import {ListRow} from './ListRow';

interface DeviceRowProps extends PropsWithChildren {
  device: DeviceSummary;
  iconTone: Tone;
}

export function DeviceRow({
  device: {deviceNumber, branchId, lastSyncedAt},
  iconTone,
  children,
}: DeviceRowProps): ReactNode {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatters();
  const branch = useListBranchesQuery().data?.find(({id}) => id === branchId);
  return (
    <ListRow
      icon="phone-portrait-outline"
      iconTone={iconTone}
      title={joinDetails(t('reports.nbr.device', {deviceNumber}), branch?.name)}
      subtitle={
        lastSyncedAt === null
          ? t('reports.nbr.neverSynced')
          : t('reports.nbr.lastSynced', {time: formatDateTime(lastSyncedAt)})
      }>
      {children}
    </ListRow>
  );
}
