import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, IconLine, Screen, SubmitButton} from '../../components';
import {UnreadableFileSheet} from '../../components/tableFiles';
import {useSession} from '../../context/SessionContext';
import {shareImportTemplate} from '../../export/importTemplate';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useFormatters} from '../../hooks/useFormatters';
import type {ProductField} from '../../import/products/productLayout';
import type {TableFile, UnreadableFile} from '../../import/readTableFile';
import {pickProductFile} from '../../services/productImport.service';
import {ImportSteps} from './components/ImportSteps';

export function ProductImportScreen(): ReactNode {
  const {t} = useTranslation();
  const {language} = useFormatters();
  const session = useSession();
  const [file, setFile] = useState<TableFile<ProductField> | UnreadableFile | null>(null);
  const pickAction = useAsyncAction(async () => setFile(await pickProductFile(session)));
  const templateAction = useAsyncAction(() => shareImportTemplate(session.platform, language));
  const closeFile = (): void => setFile(null);

  if (file && 'sheets' in file) {
    return <ImportSteps file={file} onCloseFile={closeFile} />;
  }
  return (
    <Screen
      title={t('productImport.title')}
      footer={
        <SubmitButton
          icon="document-text-outline"
          label={t('productImport.chooseFile')}
          action={pickAction}
        />
      }>
      <Card>
        <IconLine icon="document-text-outline" text={t('productImport.introduction.formats')} />
        <IconLine icon="grid-outline" text={t('productImport.introduction.columns')} />
        <IconLine icon="checkmark-circle-outline" text={t('productImport.introduction.preview')} />
        <IconLine icon="sync-outline" text={t('productImport.introduction.repeat')} />
      </Card>
      <SubmitButton
        variant="secondary"
        icon="share-social-outline"
        label={t('productImport.shareTemplate')}
        action={templateAction}
      />
      {file && <UnreadableFileSheet file={file} onClose={closeFile} />}
    </Screen>
  );
}
