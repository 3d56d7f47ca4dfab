import {sumBy} from '@torit/domain';
import type {PaperWidth} from '../printerSettings';
import type {Raster} from '../slip/slipRaster';

const ESC = 0x1b;
const GS = 0x1d;

/** `ESC @` */
const INITIALIZE_COMMAND = [ESC, 0x40];
/** `GS v 0` at normal scale. Bytes per row and the row count follow, each as 16 bits, low byte first. */
const RASTER_COMMAND = [GS, 0x76, 0x30, 0];
/** `ESC d` feeds 5 lines, which moves the last row past the tear bar or cutter. */
const FEED_COMMAND = [ESC, 0x64, 5];
/** `GS V` makes a partial cut. */
const CUT_COMMAND = [GS, 0x56, 1];

/** A cheap printer has a buffer of about 4 KB, which must hold a whole band with its header. */
const MAX_BAND_BYTES = 3_500;
const BAND_HEADER_BYTES = 8;

export function concatenateBytes(parts: ArrayLike<number>[]): Uint8Array {
  const bytes = new Uint8Array(sumBy(parts, part => part.length));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}

function encodeBands({widthDots, heightDots, bytes}: Raster): ArrayLike<number>[] {
  const bytesPerRow = widthDots / 8;
  const maxRowCount = Math.floor((MAX_BAND_BYTES - BAND_HEADER_BYTES) / bytesPerRow);
  const parts: ArrayLike<number>[] = [];
  for (let rowIndex = 0; rowIndex < heightDots; rowIndex += maxRowCount) {
    const rowCount = Math.min(maxRowCount, heightDots - rowIndex);
    parts.push(
      [...RASTER_COMMAND, bytesPerRow, 0, rowCount, 0],
      bytes.subarray(rowIndex * bytesPerRow, (rowIndex + rowCount) * bytesPerRow),
    );
  }
  return parts;
}

/** Returns the bytes that print `rasters`. No text is sent, so none can be read as a command. */
export function encodePrintJob(rasters: Raster[], paperWidth: PaperWidth): Uint8Array {
  return concatenateBytes([
    // After an interrupted job, from any phone, the printer still expects the rest of a band. NUL
    // bytes complete that band with white dots, and a printer that expects a command ignores them.
    new Uint8Array(MAX_BAND_BYTES),
    INITIALIZE_COMMAND,
    ...rasters.flatMap(encodeBands),
    FEED_COMMAND,
    // 58 mm printers seldom have a cutter, and may print an unknown command as text.
    paperWidth === '80mm' ? CUT_COMMAND : [],
  ]);
}
