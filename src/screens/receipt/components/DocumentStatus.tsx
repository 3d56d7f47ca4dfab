import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Badge, Notice, Row} from '../../../components';
import type {PrintJob} from '../../../features/printQueueSlice';
import {useFormatters} from '../../../hooks/useFormatters';
import type {DocumentCopy} from '../../../printing/documents/documentLayout';
import {formatDocumentLabel, getDocumentNumbers} from '../../../printing/documents/documentRecord';
import type {Tone} from '../../../theme';

const JOB_TONES: Record<PrintJob['status'], Tone> = {
  printing: 'accent',
  printed: 'success',
  failed: 'error',
};

/** The document's number, whether it is provisional or in conflict, and how its printing went. */
export function DocumentStatus({
  copy: {record, isDuplicate},
  job,
}: {
  copy: DocumentCopy;
  job: PrintJob | undefined;
}): ReactNode {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const isProvisional =
    record.documentType !== 'slip' && getDocumentNumbers(record).finalNo === null;
  const conflictReason = record.documentType === 'receipt' ? record.sale.conflictReason : null;
  return (
    <>
      <Row gap="sm" isWrapping aria-live="polite">
        <AppText color="textSecondary" selectable>
          {formatDocumentLabel(record, formatDate)}
        </AppText>
        {conflictReason && <Badge tone="error" label={t('labels.conflict')} />}
        {isProvisional && !conflictReason && (
          <Badge tone="warning" label={t('labels.provisional')} />
        )}
        {job && <Badge tone={JOB_TONES[job.status]} label={t(`receipt.jobStatus.${job.status}`)} />}
      </Row>
      {isDuplicate && (
        <AppText size="small" color="textSecondary">
          {t('receipt.nextCopyIsDuplicate')}
        </AppText>
      )}
      {conflictReason && (
        <Notice
          tone="error"
          message={t('receipt.conflict', {reason: t(`errors.${conflictReason}`)})}
        />
      )}
    </>
  );
}
