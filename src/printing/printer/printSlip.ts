import type {Platform} from '../../platform';
import {PrinterError} from '../../platform/printer';
import {loadPrinterSettings} from '../printerSettings';
import type {Slip} from '../slip/slip';
import {renderSlipRasters} from '../slip/slipRaster';
import {encodePrintJob} from './escPos';
import {sendPrintJob} from './sendPrintJob';

/** Prints `slip` on the printer of the device's settings. */
export async function printSlip(platform: Platform, slip: Slip): Promise<void> {
  const {printer, isSlowModeEnabled} = await loadPrinterSettings(platform);
  if (!printer) {
    throw new PrinterError('no_printer', 'the printer setting is null');
  }
  const bytes = encodePrintJob(await renderSlipRasters(platform, slip), slip.paperWidth);
  await sendPrintJob(platform.printer, bytes, {address: printer.address, isSlowModeEnabled});
}
