import type {FakeDevice} from '../../dev/devices';
import * as nodeGraphics from '../../dev/devices/nodeGraphics';
import {FAKE_PAIRED_PRINTER} from '../../dev/fakes/fakePrinter';
import {concatenateBytes} from '../../src/printing/printer/escPos';
import {updatePrinterSettings, type PrinterSettings} from '../../src/printing/printerSettings';
import type {Slip, SlipBlock} from '../../src/printing/slip/slip';
import {renderSlipRasters, type Raster} from '../../src/printing/slip/slipRaster';

export function choosePrinter({platform}: FakeDevice, settings: Partial<PrinterSettings> = {}) {
  return updatePrinterSettings(platform, {printer: FAKE_PAIRED_PRINTER, ...settings});
}

export async function renderWholeRaster(slip: Slip): Promise<Raster> {
  // A render yields to the timers of a mounted app, whose updates are expected, as in `waitFor`.
  const wasActEnvironment = globalThis.IS_REACT_ACT_ENVIRONMENT;
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  const rasters = await renderSlipRasters(nodeGraphics, slip);
  globalThis.IS_REACT_ACT_ENVIRONMENT = wasActEnvironment;
  const {widthDots} = rasters[0];
  const bytes = concatenateBytes(rasters.map(raster => raster.bytes));
  return {widthDots, heightDots: (8 * bytes.length) / widthDots, bytes};
}

/** Counts the positions at which `raster` has exactly the dots of `block` rendered on its own. */
export async function countPrintedBlocks(raster: Raster, block: SlipBlock) {
  const paperWidth = raster.widthDots === 384 ? '58mm' : '80mm';
  const {bytes} = await renderWholeRaster({blocks: [block], paperWidth});
  const blockHex = Buffer.from(bytes)
    .toString('hex')
    .replace(/^(00)+|(00)+$/g, '');
  return Buffer.from(raster.bytes).toString('hex').split(blockHex).length - 1;
}

export function buildNumberRow(receiptNo: string): SlipBlock {
  return {type: 'row', label: 'Invoice no.', value: receiptNo, style: 'body'};
}
