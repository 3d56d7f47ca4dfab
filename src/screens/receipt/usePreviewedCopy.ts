import {isAwaitingReceiptNo} from '@torit/domain';
import {useEffect, useState} from 'react';
import {useIsConnected} from '../../hooks/useIsConnected';
import type {DocumentCopy} from '../../printing/documents/documentLayout';
import {FINAL_NUMBER_TIMEOUT_MS} from '../../services/documentOutput.service';

interface PreviewState {
  /** Whether Checkout opened the screen a moment ago. */
  isNewSale: boolean;
  /** Whether the document is being printed or shared. */
  isOutputRunning: boolean;
}

/** Online, a new sale waits for its number as auto-print does, so that its slip is rendered once. */
function useIsAwaitingNumber(copy: DocumentCopy | undefined, isNewSale: boolean): boolean {
  const [canWait, setCanWait] = useState(useIsConnected() && isNewSale);
  const isAwaiting =
    canWait && copy?.record.documentType === 'receipt' && isAwaitingReceiptNo(copy.record.sale);
  useEffect(() => {
    if (!isAwaiting) {
      return undefined;
    }
    const timeoutId = setTimeout(() => setCanWait(false), FINAL_NUMBER_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [isAwaiting]);
  return isAwaiting;
}

/**
 * Returns the copy that is being output or, between outputs, the one that Print or Share would
 * produce. They differ while an output holds the original, because `nextCopy` is then a duplicate.
 */
export function usePreviewedCopy(
  nextCopy: DocumentCopy | undefined,
  {isNewSale, isOutputRunning}: PreviewState,
): DocumentCopy | undefined {
  const isAwaitingNumber = useIsAwaitingNumber(nextCopy, isNewSale);
  // Auto-print can reserve a new sale's original before `nextCopy` has loaded.
  const [wasDuplicate, setWasDuplicate] = useState(!isNewSale);
  if (nextCopy && !isOutputRunning && wasDuplicate !== nextCopy.isDuplicate) {
    setWasDuplicate(nextCopy.isDuplicate);
  }
  if (!nextCopy || isAwaitingNumber) {
    return undefined;
  }
  return {...nextCopy, isDuplicate: nextCopy.isDuplicate && wasDuplicate};
}
