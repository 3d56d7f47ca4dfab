import type {StripSize} from './renderStrips';

const FILE_HEADER_LENGTH = 14;
const INFO_HEADER_LENGTH = 40;
/** White for a bit of 0 and black for 1, each as blue, green, red and a reserved byte. */
const PALETTE = [255, 255, 255, 0, 0, 0, 0, 0];
const PIXEL_OFFSET = FILE_HEADER_LENGTH + INFO_HEADER_LENGTH + PALETTE.length;

/** Wraps rows of 1 bit per dot in a BMP file. The format stores them unchanged, so nothing is encoded. */
export function buildBmpFile(bytes: Uint8Array, {widthDots, heightDots}: StripSize): Uint8Array {
  if (widthDots % 32 !== 0) {
    throw new RangeError(`widthDots ${widthDots} does not align a row to 4 bytes`);
  }
  const file = new Uint8Array(PIXEL_OFFSET + bytes.length);
  const header = new DataView(file.buffer);
  header.setUint16(0, 0x424d); // The signature "BM"
  header.setUint32(2, file.length, true);
  header.setUint32(10, PIXEL_OFFSET, true);
  header.setUint32(14, INFO_HEADER_LENGTH, true);
  header.setInt32(18, widthDots, true);
  header.setInt32(22, -heightDots, true); // Negative for rows from the top
  header.setUint16(26, 1, true); // Plane count
  header.setUint16(28, 1, true); // Bits per pixel
  header.setUint32(34, bytes.length, true);
  file.set(PALETTE, FILE_HEADER_LENGTH + INFO_HEADER_LENGTH);
  file.set(bytes, PIXEL_OFFSET);
  return file;
}
