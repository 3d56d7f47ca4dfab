import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppText,
  Card,
  IconLine,
  Notice,
  OfflineNotice,
  ProgressBar,
  Screen,
  SubmitButton,
} from '../../components';
import {useSession} from '../../context/SessionContext';
import {shareDataExport, type ExportProgress} from '../../export/data/dataExport';
import {useAbortableAction} from '../../hooks/useAbortableAction';
import {useIsConnected} from '../../hooks/useIsConnected';

function ExportProgressBar({phase, completedFraction}: ExportProgress): ReactNode {
  const {t} = useTranslation();
  const label = t(`account.export.phases.${phase}`);
  return (
    <>
      <AppText size="small" isBold>
        {label}
      </AppText>
      <ProgressBar label={label} fraction={completedFraction} />
      <AppText size="small" color="textSecondary">
        {t('account.export.keepOpen')}
      </AppText>
    </>
  );
}

export function DataExportScreen(): ReactNode {
  const {t} = useTranslation();
  const session = useSession();
  const isConnected = useIsConnected();
  const [progress, setProgress] = useState<ExportProgress | null>(null);
  const exportAction = useAbortableAction(signal =>
    shareDataExport(session, {signal, onProgress: setProgress}),
  );

  return (
    <Screen
      title={t('account.export.title')}
      footer={
        <>
          <OfflineNotice />
          {exportAction.isPending && progress && <ExportProgressBar {...progress} />}
          <SubmitButton
            action={exportAction}
            icon="share-social-outline"
            label={t('account.export.start')}
            isDisabled={!isConnected}
          />
        </>
      }>
      <Card title={t('account.export.includedTitle')}>
        <IconLine icon="document-text-outline" text={t('account.records')} />
        <IconLine icon="images-outline" text={t('account.photos')} />
        <IconLine icon="grid-outline" text={t('account.export.formats')} />
      </Card>
      <Card title={t('account.export.excludedTitle')}>
        <IconLine icon="key-outline" text={t('account.export.secrets')} />
        <IconLine icon="phone-portrait-outline" text={t('account.export.unsyncedWork')} />
      </Card>
      <Notice tone="warning" message={t('account.export.privacy')} />
    </Screen>
  );
}
