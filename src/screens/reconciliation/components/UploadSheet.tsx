import {
  isCompleteMapping,
  parseStatementCsv,
  readStatementColumns,
  type ColumnMapping,
  type PaymentProvider,
  type StatementSummary,
} from '@torit/domain';
import {useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, OfflineNotice, Sheet, SubmitButton} from '../../../components';
import {useSession} from '../../../context/SessionContext';
import {useShowToast} from '../../../context/ToastContext';
import {useUploadStatementMutation} from '../../../features/reconciliationApi';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useIsConnected} from '../../../hooks/useIsConnected';
import {saveColumnMapping, type StatementFile} from '../../../services/statementFile.service';
import {ColumnFields} from './ColumnFields';
import {StatementReview} from './StatementReview';

interface UploadSheetProps {
  file: StatementFile;
  provider: PaymentProvider;
  onUploaded(statement: StatementSummary): void;
  onClose(): void;
}

/** Asks for the columns if they are not recognized, then shows the file's contents for upload. */
export function UploadSheet({file, provider, onUploaded, onClose}: UploadSheetProps): ReactNode {
  const {fileName, csvText, savedMapping} = file;
  const {t} = useTranslation();
  const session = useSession();
  const showToast = useShowToast();
  const isConnected = useIsConnected();
  const [uploadStatement] = useUploadStatementMutation();

  const [mapping, setMapping] = useState(savedMapping);
  const columns = useMemo(() => readStatementColumns(csvText, mapping), [csvText, mapping]);
  const {rows, errors} = useMemo(() => parseStatementCsv(csvText, mapping), [csvText, mapping]);
  const needsMapping =
    errors[0]?.code === 'columns_not_recognized' && columns.columnNames.length > 0;
  // Null while the review is shown.
  const [draftMapping, setDraftMapping] = useState<Partial<ColumnMapping> | null>(
    needsMapping ? columns.mapping : null,
  );

  const uploadAction = useAsyncAction(async () => {
    if (mapping) {
      await saveColumnMapping(session, provider, mapping);
    }
    onUploaded(await uploadStatement({provider, fileName, rows}).unwrap());
    showToast(t('reconciliation.review.uploaded'));
  });

  function renderFooter(): ReactNode {
    if (draftMapping) {
      const completeMapping = isCompleteMapping(draftMapping) ? draftMapping : undefined;
      return (
        <Button
          label={t('reconciliation.mapping.confirm')}
          isDisabled={!completeMapping}
          onPress={() => {
            setMapping(completeMapping);
            setDraftMapping(null);
          }}
        />
      );
    }
    return (
      rows.length > 0 && (
        <>
          <OfflineNotice />
          <SubmitButton
            label={t('reconciliation.review.upload', {count: rows.length})}
            isDisabled={!isConnected}
            action={uploadAction}
          />
        </>
      )
    );
  }

  return (
    <Sheet
      icon="document-text-outline"
      title={t('reconciliation.review.title', {provider: t(`labels.paymentMethod.${provider}`)})}
      subtitle={fileName}
      isScrollable={draftMapping !== null}
      footer={renderFooter()}
      onClose={onClose}>
      {draftMapping ? (
        <ColumnFields
          columnNames={columns.columnNames}
          mapping={draftMapping}
          onChange={setDraftMapping}
        />
      ) : (
        <StatementReview
          rows={rows}
          errors={errors}
          mapping={isCompleteMapping(columns.mapping) ? columns.mapping : null}
          onChangeColumns={() => setDraftMapping(columns.mapping)}
        />
      )}
    </Sheet>
  );
}
