import {useState, type ReactNode} from 'react';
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
import type {DocumentReference} from '../../printing/documents/documentRecord';
import {DEFAULT_PRINTER_SETTINGS} from '../../printing/printerSettings';
import {DocumentActions} from './components/DocumentActions';
import {DocumentPreview} from './components/DocumentPreview';
import {DocumentStatus} from './components/DocumentStatus';
import {OutputSwitches} from './components/OutputSwitches';

interface DocumentScreenProps extends DocumentReference {
  /** Replaces the title and the back button. */
  header?: ReactNode;
  /** Shown below Print and Share. */
  mainAction?: ReactNode;
  /** Whether the document was created a moment ago, so that its first copy is the original. */
  isNew?: boolean;
}

/** Previews, prints and shares a receipt, credit note or claim slip. */
export function DocumentScreen({
  header,
  mainAction,
  isNew = false,
  ...reference
}: DocumentScreenProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const {supportsGenericPrinters} = usePlatform().printer;
  const copyQuery = useGetNextCopyQuery(reference);
  const {data: settings = DEFAULT_PRINTER_SETTINGS, isLoading: isLoadingSettings} =
    useGetPrinterSettingsQuery();
  const job = useAppSelector(state => selectPrintJob(state, reference.documentId));
  const nextCopy = isLoadingSettings ? undefined : copyQuery.currentData;

  const formats = listDocumentFormats(reference.documentType);
  const defaultFormat =
    !supportsGenericPrinters && formats.includes('a4') ? 'a4' : settings.paperWidth;
  const [format = defaultFormat, setFormat] = useState<DocumentFormat>();
  const [language, setLanguage] = useState(usePreferences().language);
  const isPaperTooNarrow =
    settings.printer !== null && settings.paperWidth === '58mm' && format === '80mm';

  // The preview keeps matching the copy that was just output, although the next is a duplicate.
  const [isDuplicate, setIsDuplicate] = useState(isNew ? false : undefined);
  if (nextCopy && isDuplicate === undefined) {
    setIsDuplicate(nextCopy.isDuplicate);
  }

  return (
    <Screen
      title={header ? undefined : t(`receipt.titles.${reference.documentType}`)}
      headerActions={
        <IconButton
          icon="settings-outline"
          label={t('printer.settings')}
          onPress={() => navigation.navigate('PrinterSettings')}
        />
      }
      isScrollable={!nextCopy}
      toolbar={
        <>
          {header}
          {nextCopy && <DocumentStatus record={nextCopy.record} job={job} />}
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
            onOutputStart={() => setIsDuplicate(nextCopy?.isDuplicate)}
          />
          {mainAction}
        </>
      }>
      <QueryView query={{...copyQuery, data: nextCopy}}>
        {copy => (
          <DocumentPreview
            record={copy.record}
            isDuplicate={copy.isDuplicate && isDuplicate === true}
            format={format}
            language={language}
          />
        )}
      </QueryView>
    </Screen>
  );
}
