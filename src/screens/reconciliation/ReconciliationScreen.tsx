import {
  getMonthRange,
  PAYMENT_PROVIDERS,
  type PaymentProvider,
  type StatementField,
  type StatementSummary,
} from '@torit/domain';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState, MonthSelector, Screen, SubmitButton} from '../../components';
import {UnreadableFileSheet} from '../../components/tableFiles';
import {useSession} from '../../context/SessionContext';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useIsConnected} from '../../hooks/useIsConnected';
import type {TableFile, UnreadableFile} from '../../import/readTableFile';
import type {RootScreenProps} from '../../navigation/types';
import {getMonthOfDate} from '../../reports/months';
import {hasOverlap} from '../../services/reconciliation.service';
import {pickStatementFile} from '../../services/statementFile.service';
import {MethodSelector} from '../../components/payments/MethodSelector';
import {MonthResult} from './components/MonthResult';
import {UploadSheet} from './components/UploadSheet';

export function ReconciliationScreen({route}: RootScreenProps<'Reconciliation'>): ReactNode {
  const {t} = useTranslation();
  const session = useSession();
  const isConnected = useIsConnected();
  const [month, setMonth] = useState(route.params.month);
  const [provider, setProvider] = useState<PaymentProvider>('walletA');
  const [file, setFile] = useState<TableFile<StatementField> | UnreadableFile | null>(null);
  // As a key, it makes `MonthResult` reconcile again after each upload.
  const [uploadCount, setUploadCount] = useState(0);
  const pickAction = useAsyncAction(async () =>
    setFile(await pickStatementFile(session, provider)),
  );
  const closeSheet = (): void => setFile(null);

  function showUploadedStatement(statement: StatementSummary): void {
    closeSheet();
    setUploadCount(count => count + 1);
    if (!hasOverlap(statement, getMonthRange(month))) {
      setMonth(getMonthOfDate(statement.firstDate));
    }
  }

  return (
    <Screen
      title={t('reports.reconciliation')}
      isScrollable={!isConnected}
      toolbar={
        <>
          <MonthSelector month={month} onChange={setMonth} />
          <MethodSelector<PaymentProvider>
            methods={PAYMENT_PROVIDERS}
            value={provider}
            onChange={setProvider}
          />
        </>
      }
      footer={
        <SubmitButton
          label={t('reconciliation.chooseFile')}
          isDisabled={!isConnected}
          action={pickAction}
        />
      }>
      {isConnected ? (
        <MonthResult key={uploadCount} scope={{provider, month}} />
      ) : (
        <EmptyState
          icon="cloud-offline-outline"
          tone="warning"
          title={t('common.needsConnection')}
          message={t('reconciliation.offlineHint')}
        />
      )}
      {file && 'error' in file && <UnreadableFileSheet file={file} onClose={closeSheet} />}
      {file && 'sheets' in file && (
        <UploadSheet
          file={file}
          scope={{provider, month}}
          onUploaded={showUploadedStatement}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
