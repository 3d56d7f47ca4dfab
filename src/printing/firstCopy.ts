import type {PrinterSettings} from './printerSettings';

/** After a sale, `slip` prints at once, and `a4` opens the A4 invoice with the original unissued. */
export type FirstCopy = 'slip' | 'a4' | 'none';

/** A buyer with a BIN needs the full Mushak 6.3 form to claim the VAT. */
export function getDefaultFirstCopy(settings: PrinterSettings, hasBuyerBin: boolean): FirstCopy {
  if (hasBuyerBin) {
    return 'a4';
  }
  return settings.printer && settings.isAutoPrintEnabled ? 'slip' : 'none';
}
