import type {Raster} from '../../src/printing/slip/slipRaster';

/** Returns `raster` as opaque black and white RGBA pixels. */
export function convertRasterToRgba({bytes}: Raster): Uint8ClampedArray<ArrayBuffer> {
  const dotCount = 8 * bytes.length;
  const pixels = new Uint8ClampedArray(4 * dotCount).fill(255);
  for (let dotIndex = 0; dotIndex < dotCount; dotIndex += 1) {
    if (bytes[dotIndex >> 3] & (0x80 >> (dotIndex & 7))) {
      pixels.fill(0, 4 * dotIndex, 4 * dotIndex + 3);
    }
  }
  return pixels;
}
