import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Card,
  Divider,
  EmptyState,
  ErrorNotice,
  Field,
  QueryView,
  Screen,
  SegmentedControl,
  SubmitButton,
  SwitchRow,
} from '../../components';
import {usePlatform} from '../../context/PlatformContext';
import {useShopProfile} from '../../context/ShopProfileContext';
import {useShowToast} from '../../context/ToastContext';
import {
  useGetPrinterSettingsQuery,
  usePrintSlipMutation,
  useUpdatePrinterSettingsMutation,
} from '../../features/printerApi';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {buildTestSlip} from '../../printing/documents/testSlip';
import {PAPER_WIDTHS, type PrinterSettings} from '../../printing/printerSettings';
import {PairedPrinterList} from './components/PairedPrinterList';

function TestPrintButton({settings}: {settings: PrinterSettings}): ReactNode {
  const {t} = useTranslation();
  const showToast = useShowToast();
  const {business} = useShopProfile();
  const [printSlip] = usePrintSlipMutation();
  const testPrint = useAsyncAction(async () => {
    await printSlip({
      blocks: buildTestSlip(business.name),
      paperWidth: settings.paperWidth,
    }).unwrap();
    showToast(t('printer.testPrinted'));
  });
  return (
    <SubmitButton
      icon="print-outline"
      label={t('printer.testPrint')}
      isDisabled={!settings.printer}
      action={testPrint}
    />
  );
}

function PrinterSettingsForm({settings}: {settings: PrinterSettings}): ReactNode {
  const {t} = useTranslation();
  const [updateSettings, {error}] = useUpdatePrinterSettingsMutation();
  return (
    <>
      <ErrorNotice error={error} />
      <PairedPrinterList
        selectedPrinter={settings.printer}
        onSelect={printer => updateSettings({printer})}
      />
      <Field label={t('printer.paperWidth')}>
        <SegmentedControl
          label={t('printer.paperWidth')}
          options={PAPER_WIDTHS.map(value => ({value, label: t(`receipt.formats.${value}`)}))}
          value={settings.paperWidth}
          onChange={paperWidth => updateSettings({paperWidth})}
        />
      </Field>
      {settings.printer && (
        <Card isList>
          <SwitchRow
            label={t('printer.autoPrint')}
            value={settings.isAutoPrintEnabled}
            onChange={isAutoPrintEnabled => updateSettings({isAutoPrintEnabled})}
          />
          <Divider />
          <SwitchRow
            label={t('printer.slowMode')}
            hint={t('printer.slowModeHint')}
            value={settings.isSlowModeEnabled}
            onChange={isSlowModeEnabled => updateSettings({isSlowModeEnabled})}
          />
        </Card>
      )}
    </>
  );
}

export function PrinterSettingsScreen(): ReactNode {
  const {t} = useTranslation();
  const {supportsGenericPrinters} = usePlatform().printer;
  const settingsQuery = useGetPrinterSettingsQuery();
  if (!supportsGenericPrinters) {
    return (
      <Screen title={t('printer.title')}>
        <EmptyState
          icon="document-text-outline"
          title={t('printer.unsupportedTitle')}
          message={t('printer.unsupportedMessage')}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('printer.title')}
      footer={settingsQuery.data && <TestPrintButton settings={settingsQuery.data} />}>
      <QueryView query={settingsQuery}>
        {settings => <PrinterSettingsForm settings={settings} />}
      </QueryView>
    </Screen>
  );
}
