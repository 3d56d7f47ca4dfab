import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from '../../../components';

interface ImeiChecksumSheetProps {
  /** The serials for which `hasInvalidImeiChecksum` is true. */
  serials: string[];
  onConfirm(): void;
  onCancel(): void;
}

export function ImeiChecksumSheet({serials, ...handlers}: ImeiChecksumSheetProps): ReactNode {
  const {t} = useTranslation();
  return (
    <ConfirmSheet
      title={t('tradeIn.device.checksumTitle')}
      message={t('tradeIn.device.checksumMessage', {serials: serials.join(', ')})}
      confirmLabel={t('tradeIn.device.checksumConfirm')}
      cancelLabel={t('tradeIn.device.checksumCancel')}
      {...handlers}
    />
  );
}
