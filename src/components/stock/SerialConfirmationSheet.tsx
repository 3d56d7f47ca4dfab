import {hasInvalidImeiChecksum} from '@torit/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from '..';

interface SerialConfirmationSheetProps {
  /** The serials for which `requiresSerialConfirmation` is true. */
  serials: string[];
  onConfirm(): void;
  onCancel(): void;
}

export function SerialConfirmationSheet({
  serials,
  ...handlers
}: SerialConfirmationSheetProps): ReactNode {
  const {t} = useTranslation();
  const messages = serials.map(serial =>
    hasInvalidImeiChecksum(serial)
      ? t('inventory.confirmSerial.invalidChecksum', {serial})
      : t('inventory.confirmSerial.retailBarcode', {serial}),
  );
  return (
    <ConfirmSheet
      title={t('inventory.confirmSerial.title')}
      message={messages.join('\n')}
      confirmLabel={t('inventory.confirmSerial.confirm')}
      cancelLabel={t('inventory.confirmSerial.cancel')}
      {...handlers}
    />
  );
}
