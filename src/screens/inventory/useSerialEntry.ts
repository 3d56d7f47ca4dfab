import {LIMITS, requiresSerialConfirmation, serialSchema, type Product} from '@torit/domain';
import {Mutex} from 'async-mutex';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSession} from '../../context/SessionContext';
import {useErrorMessages} from '../../hooks/useErrorMessages';
import {useScannerField} from '../../hooks/useScannerField';
import {splitSerials} from '../../import/splitSerials';
import {listEquivalentBarcodes} from '../../services/codeLookup.service';
import {isSerialStored} from '../../services/unitDetail.service';
import {
  addSerial,
  clearPendingSerials,
  confirmSerial,
  containsSerial,
  EMPTY_SERIAL_LIST,
  isAcceptingSerials,
  isListFull,
  listPendingSerials,
  skipRefusedUnit,
  type SerialList,
} from './serialList';

/** A full delivery with two IMEIs per unit. */
const MAX_PASTED_SERIAL_COUNT = 2 * LIMITS.receivedUnitCount;

export interface SerialEntry {
  list: SerialList;
  /** Typed, and not yet in `list`. */
  text: string;
  handleChangeText(nativeText: string): void;
  updateList(update: (list: SerialList) => SerialList): void;
  /** Adds each serial in `code`. Returns the list, or null if one of them was not added. */
  submitCode(code: string): Promise<SerialList | null>;
  /** Like `submitCode`, and empties the field at once for a keyboard scanner's next code. */
  submitText(nativeText: string): Promise<SerialList | null>;
  /** Returns the list once every submitted code has been processed. */
  waitForLookups(): Promise<SerialList>;
  confirmSerial(): void;
  skipRefusedUnit(): void;
  /** Puts the serials that were not added back in the field. */
  editPendingSerials(): void;
}

export function useSerialEntry(product: Product): SerialEntry {
  const {t} = useTranslation();
  const {getErrorMessage, getValidationMessage} = useErrorMessages();
  const {database} = useSession();
  const [text, field] = useScannerField();
  const [list, setList] = useState(EMPTY_SERIAL_LIST);
  // A code can arrive while an earlier one is being looked up. The mutex keeps their order, and
  // the ref gives each the list that the earlier ones produced.
  const [mutex] = useState(() => new Mutex());
  const listRef = useRef(list);

  function updateList(update: (currentList: SerialList) => SerialList): void {
    listRef.current = update(listRef.current);
    setList(listRef.current);
  }

  function isProductBarcode(code: string): boolean {
    return product.barcode !== null && listEquivalentBarcodes(product.barcode).includes(code);
  }

  async function findRefusalMessage(serial: string): Promise<string | undefined> {
    const issue = serialSchema.safeParse(serial).error?.issues[0];
    if (issue) {
      return getValidationMessage(issue);
    }
    if (isProductBarcode(serial)) {
      return t('validation.serial_is_retail_barcode');
    }
    if (isListFull(listRef.current)) {
      return t('inventory.receive.listFull', {unitCount: LIMITS.receivedUnitCount});
    }
    const isDuplicate =
      containsSerial(listRef.current, serial) || (await isSerialStored(database.orm, serial));
    return isDuplicate ? t('errors.serial_already_exists') : undefined;
  }

  async function processSerial(serial: string): Promise<void> {
    const message = await findRefusalMessage(serial).catch(getErrorMessage);
    if (message !== undefined) {
      updateList(currentList => ({
        ...currentList,
        refusals: [...currentList.refusals, {serial, message}],
        // The product's barcode is beside the IMEIs on a box, and is not one of the pair.
        isStopped: currentList.isDualImei && !isProductBarcode(serial),
      }));
    } else if (requiresSerialConfirmation(serial)) {
      updateList(currentList => ({...currentList, unconfirmedSerial: serial}));
    } else {
      updateList(currentList => addSerial(currentList, serial));
    }
  }

  async function processQueue(): Promise<void> {
    while (isAcceptingSerials(listRef.current) && listRef.current.queuedSerials.length > 0) {
      const [serial, ...queuedSerials] = listRef.current.queuedSerials;
      listRef.current = {...listRef.current, queuedSerials};
      await processSerial(serial);
    }
  }

  async function processCode(code: string): Promise<SerialList | null> {
    if (!isAcceptingSerials(listRef.current)) {
      return null;
    }
    const queuedSerials = splitSerials(code);
    if (queuedSerials.length > MAX_PASTED_SERIAL_COUNT) {
      const message = t('inventory.receive.listTooLong', {serialCount: MAX_PASTED_SERIAL_COUNT});
      const refusals = queuedSerials.map(serial => ({serial, message}));
      updateList(currentList => ({...currentList, refusals}));
      return null;
    }
    updateList(currentList => ({...currentList, refusals: [], queuedSerials}));
    await processQueue();
    return listPendingSerials(listRef.current).length === 0 ? listRef.current : null;
  }

  function submitCode(code: string): Promise<SerialList | null> {
    return mutex.runExclusive(() => processCode(code));
  }

  function resumeEntry(update: (currentList: SerialList) => SerialList): void {
    updateList(update);
    void mutex.runExclusive(processQueue);
  }

  return {
    list,
    text,
    handleChangeText: field.handleChangeText,
    updateList,
    submitCode,
    submitText(nativeText) {
      const code = field.readSubmittedCode(nativeText);
      field.setText('');
      return submitCode(code);
    },
    waitForLookups: () => mutex.runExclusive(() => listRef.current),
    confirmSerial: () => resumeEntry(confirmSerial),
    skipRefusedUnit: () => resumeEntry(skipRefusedUnit),
    editPendingSerials() {
      field.setText(listPendingSerials(list).join(', '));
      updateList(clearPendingSerials);
    },
  };
}
