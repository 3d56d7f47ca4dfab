import type {StatementSummary} from '@torit/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet, ErrorNotice} from '../../../components';
import {useShowToast} from '../../../context/ToastContext';
import {useDeleteStatementMutation} from '../../../features/reconciliationApi';
import {useAsyncAction} from '../../../hooks/useAsyncAction';

interface DeleteStatementSheetProps {
  statement: StatementSummary;
  onDeleted(): void;
  onClose(): void;
}

export function DeleteStatementSheet({
  statement,
  onDeleted,
  onClose,
}: DeleteStatementSheetProps): ReactNode {
  const {t} = useTranslation();
  const showToast = useShowToast();
  const [deleteStatement] = useDeleteStatementMutation();
  const deleteAction = useAsyncAction(async () => {
    await deleteStatement(statement.id).unwrap();
    showToast(t('reconciliation.deletion.done'));
    onDeleted();
    onClose();
  });
  return (
    <ConfirmSheet
      isDestructive
      title={t('reconciliation.deletion.title')}
      message={t('reconciliation.deletion.message', {fileName: statement.fileName})}
      confirmLabel={t('reconciliation.deletion.confirm')}
      isBusy={deleteAction.isPending}
      onConfirm={deleteAction.runAction}
      onCancel={onClose}>
      <ErrorNotice error={deleteAction.error} />
    </ConfirmSheet>
  );
}
