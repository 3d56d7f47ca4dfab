import {STATEMENT_LAYOUT, type StatementField, type StatementSummary} from '@torit/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {OfflineNotice, Sheet, SubmitButton} from '../../../components';
import {ColumnChooser, ConfirmColumnsButton, useTableChoice} from '../../../components/tableFiles';
import {useSession} from '../../../context/SessionContext';
import {useShowToast} from '../../../context/ToastContext';
import {useUploadStatementMutation} from '../../../features/reconciliationApi';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useIsConnected} from '../../../hooks/useIsConnected';
import type {TableFile} from '../../../import/readTableFile';
import type {ReconciliationScope} from '../../../services/reconciliation.service';
import {saveColumnMapping} from '../../../services/statementFile.service';
import {useStatementChoice} from '../useStatementChoice';
import {StatementReview} from './StatementReview';

interface UploadSheetProps {
  file: TableFile<StatementField>;
  scope: ReconciliationScope;
  onUploaded(statement: StatementSummary): void;
  onClose(): void;
}

/** Asks for the columns if they are not recognized, then shows the file's contents for upload. */
export function UploadSheet({file, scope, onUploaded, onClose}: UploadSheetProps): ReactNode {
  const {fileName, sheets} = file;
  const {provider} = scope;
  const {t} = useTranslation();
  const session = useSession();
  const showToast = useShowToast();
  const isConnected = useIsConnected();
  const [uploadStatement] = useUploadStatementMutation();

  const choice = useTableChoice(sheets, STATEMENT_LAYOUT);
  const {table, isChoosingColumns} = choice;
  const statementChoice = useStatementChoice(choice, scope);
  const rows = statementChoice.statement?.rows ?? [];

  const uploadAction = useAsyncAction(async () => {
    const hasChosenColumns = !sheets.includes(table);
    if (hasChosenColumns) {
      await saveColumnMapping(session, provider, table);
    }
    onUploaded(await uploadStatement({provider, fileName, rows}).unwrap());
    showToast(t('reconciliation.review.uploaded'));
  });

  const uploadButton = rows.length > 0 && (
    <>
      <OfflineNotice />
      <SubmitButton
        label={t('reconciliation.review.upload', {count: rows.length})}
        isDisabled={!isConnected}
        action={uploadAction}
      />
    </>
  );

  return (
    <Sheet
      icon="document-text-outline"
      title={t('reconciliation.review.title', {provider: t(`labels.paymentMethod.${provider}`)})}
      subtitle={fileName}
      isScrollable={isChoosingColumns}
      footer={isChoosingColumns ? <ConfirmColumnsButton choice={choice} /> : uploadButton}
      onClose={onClose}>
      {isChoosingColumns ? (
        <ColumnChooser
          choice={choice}
          getFieldLabel={field => t(`reconciliation.fields.${field}`)}
        />
      ) : (
        <StatementReview choice={choice} statementChoice={statementChoice} />
      )}
    </Sheet>
  );
}
