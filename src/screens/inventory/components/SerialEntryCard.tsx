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
import {confirmSerial, setDualImei, skipSecondarySerial} from '../serialList';
import type {SerialEntry} from '../useSerialEntry';
import {SerialConfirmationSheet} from '../../../components/stock/SerialConfirmationSheet';

function EntryNotices({
  entry,
  onEdit,
}: {
  entry: SerialEntry;
  onEdit(serial: string): void;
}): ReactNode {
  const {t} = useTranslation();
  const {list, refusal} = entry;
  const {unconfirmedSerial} = list;
  return (
    <>
      {refusal && (
        <Notice
          tone="error"
          message={`${refusal.message}\n${refusal.serial}`}
          action={{label: t('common.edit'), onPress: () => onEdit(refusal.serial)}}
        />
      )}
      {list.incompleteSerial !== null && (
        <Notice
          tone="accent"
          message={t('inventory.receive.secondaryPrompt', {serial: list.incompleteSerial})}
          action={{
            label: t('inventory.receive.skip'),
            onPress: () => entry.updateList(skipSecondarySerial),
          }}
        />
      )}
      {unconfirmedSerial !== null && (
        <SerialConfirmationSheet
          serials={[unconfirmedSerial]}
          onConfirm={() => entry.updateList(confirmSerial)}
          onCancel={() => onEdit(unconfirmedSerial)}
        />
      )}
    </>
  );
}

interface SerialEntryCardProps {
  entry: SerialEntry;
  errorMessage?: string;
}

/** Takes serials one after another from the keyboard or the camera. */
export function SerialEntryCard({entry, errorMessage}: SerialEntryCardProps): ReactNode {
  const {t} = useTranslation();
  const [isScanning, setIsScanning] = useState(false);
  const {units, incompleteSerial, isDualImei} = entry.list;
  const newestUnit = units.at(0);
  const label = t(incompleteSerial === null ? 'inventory.serial' : 'inventory.secondarySerial');

  function editSerial(serial: string): void {
    setIsScanning(false);
    entry.editSerial(serial);
  }

  // iOS would drop a confirmation sheet that opens while the scanner is closing.
  async function closeScanner(): Promise<void> {
    const {unconfirmedSerial} = await entry.waitForLookups();
    if (unconfirmedSerial === null) {
      setIsScanning(false);
    }
  }

  const notices = <EntryNotices entry={entry} onEdit={editSerial} />;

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
              hasError={errorMessage !== undefined || entry.refusal !== null}
              value={entry.text}
              onChangeText={entry.setText}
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
          {newestUnit && entry.refusal === null && incompleteSerial === null && (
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
