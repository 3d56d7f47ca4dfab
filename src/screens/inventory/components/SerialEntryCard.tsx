import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {
  Button,
  Card,
  Column,
  Field,
  IconButton,
  INPUT_PRESETS,
  InputBox,
  Notice,
  Row,
  ScannerModal,
  SwitchRow,
} from '../../../components';
import {setDualImei} from '../serialList';
import type {SerialEntry} from '../useSerialEntry';
import {SerialEntryNotices} from './SerialEntryNotices';

interface SerialEntryCardProps {
  entry: SerialEntry;
  errorMessage?: string;
}

/** Takes serials one after another from the keyboard or the camera, or as a pasted list. */
export function SerialEntryCard({entry, errorMessage}: SerialEntryCardProps): ReactNode {
  const {t} = useTranslation();
  const [isScanning, setIsScanning] = useState(false);
  const {units, incompleteSerial, isDualImei, refusals} = entry.list;
  const newestUnit = units.at(0);
  const label = t(incompleteSerial === null ? 'inventory.serial' : 'inventory.secondarySerial');

  function editSerials(): void {
    setIsScanning(false);
    entry.editPendingSerials();
  }

  // iOS would drop a confirmation sheet that opens while the scanner is closing.
  async function closeScanner(): Promise<void> {
    const {unconfirmedSerial} = await entry.waitForLookups();
    if (unconfirmedSerial === null) {
      setIsScanning(false);
    }
  }

  const notices = <SerialEntryNotices entry={entry} onEdit={editSerials} />;

  return (
    <Card
      footer={
        <SwitchRow
          label={t('inventory.receive.dualImei')}
          value={isDualImei}
          onChange={isEnabled => entry.updateList(list => setDualImei(list, isEnabled))}
        />
      }>
      <Field label={label} errorMessage={errorMessage}>
        <Row gap="sm">
          <Column isFlexible>
            <InputBox
              {...INPUT_PRESETS.code}
              aria-label={label}
              placeholder={t('inventory.receive.serialPlaceholder')}
              returnKeyType="next"
              submitBehavior="submit"
              hasError={errorMessage !== undefined || refusals.length > 0}
              value={entry.text}
              onChangeText={entry.handleChangeText}
              onSubmitEditing={event => entry.submitText(event.nativeEvent.text)}
              trailing={
                entry.text !== '' && (
                  <Button
                    variant="text"
                    label={t('common.add')}
                    onPress={() => entry.submitText(entry.text)}
                  />
                )
              }
            />
          </Column>
          <IconButton
            icon="barcode-outline"
            variant="filled"
            label={t('common.camera.scan')}
            onPress={() => {
              Keyboard.dismiss();
              setIsScanning(true);
            }}
          />
        </Row>
      </Field>
      {isScanning ? (
        <ScannerModal onScan={entry.submitCode} onClose={closeScanner}>
          {notices}
          {newestUnit && refusals.length === 0 && incompleteSerial === null && (
            <Notice
              tone="success"
              message={t('inventory.receive.added', {serial: newestUnit.serial})}
            />
          )}
          <Button
            label={t('inventory.receive.finishScanning', {count: units.length})}
            onPress={closeScanner}
          />
        </ScannerModal>
      ) : (
        notices
      )}
    </Card>
  );
}
