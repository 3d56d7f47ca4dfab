import type {DeviceWithStaff} from '@torit/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState, QueryView, Screen} from '../../components';
import {useListDevicesQuery, useUpdateDeviceMutation} from '../../features/deviceApi';
import {useIsConnected} from '../../hooks/useIsConnected';
import type {DeviceUpdate} from '../../services/device.service';
import {DeviceCard} from './components/DeviceCard';

/** The owner may be waiting for a signed-out device to erase its data. */
const POLL_INTERVAL_MS = 15_000;

function sortRetiredLast(devices: DeviceWithStaff[]): DeviceWithStaff[] {
  return [
    ...devices.filter(({status}) => status !== 'retired'),
    ...devices.filter(({status}) => status === 'retired'),
  ];
}

export function DeviceListScreen(): ReactNode {
  const {t} = useTranslation();
  const isConnected = useIsConnected();
  const devicesQuery = useListDevicesQuery(undefined, {
    skip: !isConnected,
    pollingInterval: POLL_INTERVAL_MS,
  });
  const [updateDevice] = useUpdateDeviceMutation();

  async function saveUpdate(update: DeviceUpdate): Promise<void> {
    await updateDevice(update).unwrap();
    await devicesQuery.refetch();
  }

  return (
    <Screen title={t('devices.title')}>
      {isConnected ? (
        <QueryView query={devicesQuery}>
          {devices =>
            sortRetiredLast(devices).map(device => (
              <DeviceCard
                key={device.deviceNumber}
                device={device}
                onChange={changes => saveUpdate({deviceNumber: device.deviceNumber, changes})}
              />
            ))
          }
        </QueryView>
      ) : (
        <EmptyState
          icon="cloud-offline-outline"
          tone="warning"
          title={t('common.needsConnection')}
          message={t('devices.offline')}
        />
      )}
    </Screen>
  );
}
