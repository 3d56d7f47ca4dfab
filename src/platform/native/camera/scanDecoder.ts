import {
  BarcodeFormat,
  BinaryBitmap,
  DecodeHintType,
  HybridBinarizer,
  MultiFormatOneDReader,
  QRCodeReader,
  RGBLuminanceSource,
  type Reader,
} from '@zxing/library';
import type {ScanMode} from '../../camera';
import type {Size} from './geometry';
import {normalizeEan13} from './normalizeEan13';

export interface RgbaImage extends Size {
  buffer: ArrayBuffer;
}

/** A QR decode reads every pixel, while a barcode decode reads a few rows. */
export const MAX_REGION_SIDE_PIXELS: Record<ScanMode, number> = {barcode: 1024, qr: 400};

/** Fractions of the region's height, from the centre outwards. */
const SCAN_ROW_POSITIONS = [0.5, 0.46, 0.54, 0.4, 0.6, 0.32, 0.68];

function createHints(): Map<DecodeHintType, unknown> {
  const {CODE_128, CODE_39, EAN_13, EAN_8} = BarcodeFormat;
  return new Map<DecodeHintType, unknown>([
    [DecodeHintType.POSSIBLE_FORMATS, [CODE_128, CODE_39, EAN_13, EAN_8]],
    [DecodeHintType.CHARACTER_SET, 'UTF-8'],
  ]);
}

function decodePixels(reader: Reader, pixels: Int32Array, width: number): string | null {
  // ZXing expects ARGB integers. RGBA bytes swap red and blue, which it weights equally.
  const source = new RGBLuminanceSource(pixels, width, pixels.length / width);
  try {
    const result = reader.decode(new BinaryBitmap(new HybridBinarizer(source)), createHints());
    const text = result.getText();
    return result.getBarcodeFormat() === BarcodeFormat.EAN_13 ? normalizeEan13(text) : text;
  } catch {
    // ZXing throws for a missing or unreadable code.
    return null;
  }
}

/** Accepts a text once two rows agree, because one blurred row can pass the check digit. */
function decodeBarcode({buffer, width, height}: RgbaImage): string | null {
  const reader = new MultiFormatOneDReader(createHints());
  const pixels = new Int32Array(buffer);
  const rowTexts: (string | null)[] = [];
  for (const rowPosition of SCAN_ROW_POSITIONS) {
    const rowOffset = Math.floor(height * rowPosition) * width;
    const text = decodePixels(reader, pixels.subarray(rowOffset, rowOffset + width), width);
    if (text !== null && rowTexts.includes(text)) {
      return text;
    }
    rowTexts.push(text);
  }
  return null;
}

/** Returns the text of the code at the centre of `image`, or null if there is none. */
export function decodeScanRegion(image: RgbaImage, scanMode: ScanMode): string | null {
  return scanMode === 'barcode'
    ? decodeBarcode(image)
    : decodePixels(new QRCodeReader(), new Int32Array(image.buffer), image.width);
}
