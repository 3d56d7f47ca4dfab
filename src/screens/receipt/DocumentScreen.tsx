import {useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton, Notice, QueryView, Screen} from '../../components';
import {usePlatform} from '../../context/PlatformContext';
import {usePreferences} from '../../context/PreferencesContext';
import {useGetNextCopyQuery} from '../../features/documentApi';
import {useGetPrinterSettingsQuery} from '../../features/printerApi';
import {selectPrintJob} from '../../features/printQueueSlice';
import {useAppSelector} from '../../hooks/useAppStore';
import {useRootNavigation} from '../../hooks/useRootNavigation';
import {listDocumentFormats, type DocumentFormat} from '../../printing/documents/documentLayout';
import {DEFAULT_PRINTER_SETTINGS} from '../../printing/printerSettings';
import type {DocumentReference} from '../../services/documentRecord.service';
import {DocumentActions} from './components/DocumentActions';
import {DocumentPreview} from './components/DocumentPreview';
import {DocumentStatus} from './components/DocumentStatus';
import {OutputSwitches} from './components/OutputSwitches';
import {PreviewPlaceholder} from './components/PreviewPlaceholder';
import {usePreviewedCopy} from './usePreviewedCopy';
import {useShareAction} from './useShareAction';

interface DocumentScreenProps extends DocumentReference {
  title?: string;
  /** Replaces the title and the back button. */
  header?: ReactNode;
  /** Shown below Print and Share. */
  mainAction?: ReactNode;
  /** Whether Checkout opened the screen a moment ago. */
  isNewSale?: boolean;
  /** Opens on A4 instead of the printer's paper width. */
  prefersA4?: boolean;
}

/** Previews, prints and shares a receipt, credit note or other slip. */
export function DocumentScreen({
  title,
  header,
  mainAction,
  isNewSale = false,
  prefersA4 = false,
  ...reference
}: DocumentScreenProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const {supportsGenericPrinters} = usePlatform().printer;
  const copyQuery = useGetNextCopyQuery(reference, {
    selectFromResult: ({currentData, error}) => ({currentData, error}),
  });
  const {data: settings = DEFAULT_PRINTER_SETTINGS, isLoading: isLoadingSettings} =
    useGetPrinterSettingsQuery();
  const job = useAppSelector(state => selectPrintJob(state, reference));
  const shareAction = useShareAction();
  const copy = usePreviewedCopy(isLoadingSettings ? undefined : copyQuery.currentData, {
    isNewSale,
    isOutputRunning: job?.status === 'printing' || shareAction.isPending,
  });

  const formats = useMemo(
    () => listDocumentFormats(reference.documentType),
    [reference.documentType],
  );
  const defaultFormat =
    (prefersA4 || !supportsGenericPrinters) && formats.includes('a4') ? 'a4' : settings.paperWidth;
  const [format = defaultFormat, setFormat] = useState<DocumentFormat>();
  const [language, setLanguage] = useState(usePreferences().language);
  const isPaperTooNarrow =
    settings.printer !== null && settings.paperWidth === '58mm' && format === '80mm';

  return (
    <Screen
      title={title}
      headerActions={
        <IconButton
          icon="settings-outline"
          label={t('printer.settings')}
          onPress={() => navigation.navigate('PrinterSettings')}
        />
      }
      isScrollable={Boolean(copyQuery.error)}
      toolbar={
        <>
          {header}
          {copy && <DocumentStatus copy={copy} job={job} />}
          <OutputSwitches
            formats={formats}
            format={format}
            language={language}
            onFormatChange={setFormat}
            onLanguageChange={setLanguage}
          />
          {isPaperTooNarrow && <Notice tone="warning" message={t('receipt.paperTooNarrow')} />}
        </>
      }
      footer={
        <>
          <DocumentActions
            request={{reference, format, language}}
            job={job}
            shareAction={shareAction}
          />
          {mainAction}
        </>
      }>
      <QueryView query={{...copyQuery, data: copy}} placeholder={<PreviewPlaceholder />}>
        {loadedCopy => <DocumentPreview {...loadedCopy} format={format} language={language} />}
      </QueryView>
    </Screen>
  );
}
