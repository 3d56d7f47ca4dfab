import type {DeviceChanges, DeviceStatus, DeviceWithStaff} from '@torit/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Badge, Card, Column, DestructiveButton, Notice, Row} from '../../../components';
import {DeviceRow} from '../../../components/DeviceRow';
import {useSession} from '../../../context/SessionContext';
import {SPACING, type Tone} from '../../../theme';

const STATUS_TONES: Record<DeviceStatus, Tone> = {
  active: 'accent',
  signed_out: 'warning',
  retired: 'neutral',
};

interface DeviceCardProps {
  device: DeviceWithStaff;
  onChange(changes: DeviceChanges): Promise<void>;
}

function StaffBadges({staffNames}: {staffNames: string[]}): ReactNode {
  const {t} = useTranslation();
  if (staffNames.length === 0) {
    return <Badge tone="neutral" label={t('devices.nobodySignedIn')} />;
  }
  return staffNames.map((staffName, index) => (
    <Badge key={index} tone="neutral" icon="person-outline" label={staffName} />
  ));
}

function ErasureNotice({undeliveredCount}: {undeliveredCount: number | null}): ReactNode {
  const {t} = useTranslation();
  if (undeliveredCount === null) {
    return <Notice tone="neutral" message={t('devices.erasurePending')} />;
  }
  return undeliveredCount === 0 ? (
    <Notice tone="success" message={t('devices.erased')} />
  ) : (
    <Notice tone="warning" message={t('devices.undelivered', {count: undeliveredCount})} />
  );
}

export function DeviceCard({device, onChange}: DeviceCardProps): ReactNode {
  const {deviceNumber, status, staffNames, undeliveredCount} = device;
  const {t} = useTranslation();
  const isOwnDevice = deviceNumber === useSession().deviceNumber;
  return (
    <Card isList>
      <DeviceRow device={device} iconTone={STATUS_TONES[status]}>
        {isOwnDevice && <Badge tone="success" label={t('devices.thisPhone')} />}
        {status === 'active' ? (
          <StaffBadges staffNames={staffNames} />
        ) : (
          <Badge tone={STATUS_TONES[status]} label={t(`devices.status.${status}`)} />
        )}
      </DeviceRow>
      <Column gap="sm" style={styles.footer}>
        {status !== 'active' && <ErasureNotice undeliveredCount={undeliveredCount} />}
        {status !== 'retired' && (
          <Row gap="sm">
            {status === 'active' && (
              <Column isFlexible>
                <DestructiveButton
                  label={t('devices.signOut.action')}
                  confirmTitle={t('devices.signOut.title', {deviceNumber})}
                  confirmMessage={t(
                    isOwnDevice ? 'devices.signOut.ownMessage' : 'devices.signOut.message',
                  )}
                  confirmLabel={t('devices.signOut.confirm')}
                  onConfirm={() => onChange({status: 'signed_out'})}
                />
              </Column>
            )}
            {!isOwnDevice && (
              <Column isFlexible>
                <DestructiveButton
                  label={t('devices.retire.action')}
                  confirmTitle={t('devices.retire.title', {deviceNumber})}
                  confirmMessage={t('devices.retire.message')}
                  confirmLabel={t('devices.retire.confirm')}
                  onConfirm={() => onChange({status: 'retired'})}
                />
              </Column>
            )}
          </Row>
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({footer: {paddingBottom: SPACING.md}});
