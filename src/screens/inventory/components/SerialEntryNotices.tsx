import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../../components';
import {SerialConfirmationSheet} from '../../../components/stock/SerialConfirmationSheet';
import {skipSecondarySerial} from '../serialList';
import type {SerialEntry} from '../useSerialEntry';

const MAX_LISTED_SERIAL_COUNT = 5;

interface SerialEntryNoticesProps {
  entry: SerialEntry;
  onEdit(): void;
}

/** Says which serials were not added, and what the entry is waiting for. */
export function SerialEntryNotices({entry, onEdit}: SerialEntryNoticesProps): ReactNode {
  const {t} = useTranslation();
  const {refusals, isStopped, incompleteSerial, unconfirmedSerial} = entry.list;

  function formatRefusals(message: string): string {
    const serials = refusals
      .filter(refusal => refusal.message === message)
      .map(refusal => refusal.serial);
    const omittedCount = serials.length - MAX_LISTED_SERIAL_COUNT;
    const omittedLines =
      omittedCount > 0 ? [t('inventory.receive.moreSerials', {omittedCount})] : [];
    return [message, ...serials.slice(0, MAX_LISTED_SERIAL_COUNT), ...omittedLines].join('\n');
  }

  return (
    <>
      {[...new Set(refusals.map(refusal => refusal.message))].map(message => (
        <Notice
          key={message}
          tone="error"
          message={formatRefusals(message)}
          action={{label: t('common.edit'), onPress: onEdit}}
        />
      ))}
      {isStopped && (
        <Notice
          tone="warning"
          icon="pause-circle-outline"
          message={t('inventory.receive.stopped')}
          action={{label: t('inventory.receive.skipBox'), onPress: entry.skipRefusedUnit}}
        />
      )}
      {!isStopped && incompleteSerial !== null && (
        <Notice
          tone="accent"
          message={t('inventory.receive.secondaryPrompt', {serial: incompleteSerial})}
          action={{
            label: t('inventory.receive.skip'),
            onPress: () => entry.updateList(skipSecondarySerial),
          }}
        />
      )}
      {unconfirmedSerial !== null && (
        <SerialConfirmationSheet
          serials={[unconfirmedSerial]}
          onConfirm={entry.confirmSerial}
          onCancel={onEdit}
        />
      )}
    </>
  );
}
