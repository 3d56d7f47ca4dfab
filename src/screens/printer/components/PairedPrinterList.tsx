import {useEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Button, Column, Field, Notice, OptionCard, Skeleton} from '../../../components';
import {usePlatform} from '../../../context/PlatformContext';
import {useListPairedPrintersQuery} from '../../../features/printerApi';
import type {PairedPrinter} from '../../../platform/printer';
import {PrinterErrorNotice} from './PrinterErrorNotice';

interface PairedPrinterListProps {
  selectedPrinter: PairedPrinter | null;
  onSelect(printer: PairedPrinter | null): void;
}

export function PairedPrinterList({selectedPrinter, onSelect}: PairedPrinterListProps): ReactNode {
  const {t} = useTranslation();
  const {subscribeToForeground} = usePlatform();
  const {
    data: printers = [],
    error,
    isLoading,
    isFetching,
    isSuccess,
    refetch,
  } = useListPairedPrintersQuery();

  // Pairing happens in the system settings. A permission request also takes the app out of the
  // foreground, so refreshing after a denial would repeat the request forever.
  const shouldRefreshOnForeground = !isFetching && error?.code !== 'printer_permission_denied';
  useEffect(
    () =>
      shouldRefreshOnForeground
        ? subscribeToForeground(isForeground => isForeground && refetch())
        : undefined,
    [shouldRefreshOnForeground, subscribeToForeground, refetch],
  );

  const isSelectionUnpaired =
    isSuccess &&
    selectedPrinter !== null &&
    !printers.some(({address}) => address === selectedPrinter.address);

  function renderOption(printer: PairedPrinter | null): ReactNode {
    const name = printer?.name ?? t('printer.noPrinter');
    return (
      <OptionCard
        key={printer?.address ?? 'none'}
        role="radio"
        label={name}
        isSelected={printer?.address === selectedPrinter?.address}
        onPress={() => onSelect(printer)}>
        <AppText isBold>{name}</AppText>
        <AppText size="small" color="textSecondary">
          {printer?.address ?? t('printer.noPrinterHint')}
        </AppText>
      </OptionCard>
    );
  }

  return (
    <Column gap="sm">
      <Field label={t('printer.pairedPrinters')} hint={t('printer.pairingHint')}>
        <Column gap="sm" role="radiogroup" aria-label={t('printer.pairedPrinters')}>
          {isLoading && <Skeleton rowCount={1} />}
          <PrinterErrorNotice error={error} />
          {isSelectionUnpaired && (
            <Notice tone="warning" message={t('printer.unpaired', {name: selectedPrinter.name})} />
          )}
          {isSuccess && printers.length === 0 && !isSelectionUnpaired && (
            <Notice
              tone="neutral"
              icon="bluetooth-outline"
              message={t('printer.noPairedPrinters')}
            />
          )}
          {[...printers, null].map(renderOption)}
        </Column>
      </Field>
      <Button
        variant="secondary"
        icon="refresh-outline"
        label={t('printer.refresh')}
        isBusy={isFetching}
        onPress={refetch}
      />
    </Column>
  );
}
