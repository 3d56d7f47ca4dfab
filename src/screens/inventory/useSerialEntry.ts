import {
  LIMITS,
  normalizeSerial,
  requiresSerialConfirmation,
  serialSchema,
  type Product,
} from '@torit/domain';
import {Mutex} from 'async-mutex';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useIsSerialStoredMutation} from '../../features/inventoryApi';
import {useErrorMessages} from '../../hooks/useErrorMessages';
import {listEquivalentBarcodes} from '../../services/codeLookup.service';
import {
  addSerial,
  containsSerial,
  EMPTY_SERIAL_LIST,
  isListFull,
  type SerialList,
} from './serialList';

interface SerialRefusal {
  serial: string;
  message: string;
}

export interface SerialEntry {
  list: SerialList;
  /** Typed, and not yet in `list`. */
  text: string;
  /** Why the latest entry was not added. */
  refusal: SerialRefusal | null;
  setText(text: string): void;
  updateList(update: (list: SerialList) => SerialList): void;
  /** Returns the list with `code` added, or null if it was not added. Blank text adds nothing. */
  submitCode(code: string): Promise<SerialList | null>;
  /** Like `submitCode`, and empties the field at once for a keyboard scanner's next code. */
  submitText(text: string): Promise<SerialList | null>;
  /** Returns the list once every submitted code has been processed. */
  waitForLookups(): Promise<SerialList>;
  /** Puts a refused or unconfirmed `serial` back in the field. */
  editSerial(serial: string): void;
}

export function useSerialEntry(product: Product): SerialEntry {
  const {t} = useTranslation();
  const {getErrorMessage, getValidationMessage} = useErrorMessages();
  const [isSerialStored] = useIsSerialStoredMutation();
  const [text, setText] = useState('');
  const [refusal, setRefusal] = useState<SerialRefusal | null>(null);
  const [list, setList] = useState(EMPTY_SERIAL_LIST);
  // A code can arrive while an earlier one is being looked up. The mutex keeps their order, and
  // the ref gives each the list that the earlier ones produced.
  const [mutex] = useState(() => new Mutex());
  const listRef = useRef(list);

  function updateList(update: (currentList: SerialList) => SerialList): void {
    listRef.current = update(listRef.current);
    setList(listRef.current);
    setRefusal(null);
  }

  async function findRefusalMessage(serial: string): Promise<string | undefined> {
    const issue = serialSchema.safeParse(serial).error?.issues[0];
    if (issue) {
      return getValidationMessage(issue);
    }
    if (product.barcode !== null && listEquivalentBarcodes(product.barcode).includes(serial)) {
      return t('validation.serial_is_retail_barcode');
    }
    if (isListFull(listRef.current)) {
      return t('inventory.receive.listFull', {unitCount: LIMITS.receivedUnitCount});
    }
    const isDuplicate =
      containsSerial(listRef.current, serial) || (await isSerialStored(serial).unwrap());
    return isDuplicate ? t('errors.serial_already_exists') : undefined;
  }

  async function processSerial(serial: string): Promise<SerialList | null> {
    if (listRef.current.unconfirmedSerial !== null) {
      return null;
    }
    if (serial === '') {
      return listRef.current;
    }
    const message = await findRefusalMessage(serial).catch(getErrorMessage);
    if (message !== undefined) {
      setRefusal({serial, message});
      return null;
    }
    if (requiresSerialConfirmation(serial)) {
      updateList(currentList => ({...currentList, unconfirmedSerial: serial}));
      return null;
    }
    updateList(currentList => addSerial(currentList, serial));
    return listRef.current;
  }

  function submitCode(code: string): Promise<SerialList | null> {
    return mutex.runExclusive(() => processSerial(normalizeSerial(code)));
  }

  return {
    list,
    text,
    refusal,
    setText,
    updateList,
    submitCode,
    submitText(submittedText) {
      setText('');
      return submitCode(submittedText);
    },
    waitForLookups: () => mutex.runExclusive(() => listRef.current),
    editSerial(serial) {
      updateList(currentList => ({...currentList, unconfirmedSerial: null}));
      setText(serial);
    },
  };
}
