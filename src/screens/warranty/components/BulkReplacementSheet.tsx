import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Notice, Sheet} from '../../../components';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import type {ClaimRecord} from '../../../services/rmaClaim.service';
import {useExpiryWarning} from '../useExpiryWarning';
import {ReplacePiecesButton} from './ReplacePiecesButton';

interface BulkReplacementSheetProps {
  record: ClaimRecord;
  productId: string;
  onConfirm(): Promise<void>;
  onClose(): void;
}

export function BulkReplacementSheet({
  record,
  productId,
  onConfirm,
  onClose,
}: BulkReplacementSheetProps): ReactNode {
  const {pieceCount} = record.claim;
  const {t} = useTranslation();
  const expiryWarning = useExpiryWarning(record);
  const submission = useAsyncAction(onConfirm);
  return (
    <Sheet
      title={t(expiryWarning ? 'warranty.expiry.title' : 'warranty.pieces.replaceTitle')}
      onClose={onClose}
      footer={
        <ReplacePiecesButton
          productId={productId}
          pieceCount={pieceCount}
          isExpired={expiryWarning !== null}
          action={submission}
        />
      }>
      {expiryWarning && <Notice tone="warning" message={expiryWarning} />}
      <AppText color="textSecondary">
        {t('warranty.pieces.replaceMessage', {pieces: t('common.pieceCount', {count: pieceCount})})}
      </AppText>
    </Sheet>
  );
}
