import {toBase64} from '@exodus/bytes/base64.js';
import type {SkSurface} from '@shopify/react-native-skia';
import {Mutex} from 'async-mutex';
import {buildBmpFile} from './bmp';
import {renderStrips, type StripSize} from './renderStrips';
import type {Slip} from './slip';
import type {GraphicsPlatform} from './slipGraphics';

// Values of Skia's enums. Importing the enums would load the native module.
const COLOR_TYPE_RGBA_8888 = 4;
const ALPHA_TYPE_PREMULTIPLIED = 2;

export interface Raster extends StripSize {
  /** Rows from the top, 8 dots per byte. The highest bit is the leftmost dot, and 1 is black. */
  bytes: Uint8Array;
}

/** The same dots for the printer and for the preview. */
export interface RenderedStrip extends Raster {
  /** A data URI of black dots on white. */
  imageUri: string;
}

/**
 * Packs RGBA pixels into bits, by their alpha. Hermes has no JIT, so one iteration handles the 8
 * pixels of a byte.
 */
export function packPixels(pixels: Uint8Array): Uint8Array {
  // A dot is black above this alpha, out of 255. Less than half keeps thin strokes unbroken.
  const threshold = 104;
  const byteCount = pixels.length / 32;
  const bytes = new Uint8Array(byteCount);
  for (let index = 0, offset = 0; index < byteCount; index += 1, offset += 32) {
    let byte = 0;
    if (pixels[offset + 3] > threshold) {
      byte |= 0x80;
    }
    if (pixels[offset + 7] > threshold) {
      byte |= 0x40;
    }
    if (pixels[offset + 11] > threshold) {
      byte |= 0x20;
    }
    if (pixels[offset + 15] > threshold) {
      byte |= 0x10;
    }
    if (pixels[offset + 19] > threshold) {
      byte |= 0x08;
    }
    if (pixels[offset + 23] > threshold) {
      byte |= 0x04;
    }
    if (pixels[offset + 27] > threshold) {
      byte |= 0x02;
    }
    if (pixels[offset + 31] > threshold) {
      byte |= 0x01;
    }
    bytes[index] = byte;
  }
  return bytes;
}

/** Reads RGBA, because Skia's WebAssembly build returns null for Alpha_8 and Gray_8. */
function readRaster(surface: SkSurface, size: StripSize): Raster {
  const pixels = surface.getCanvas().readPixels(0, 0, {
    width: size.widthDots,
    height: size.heightDots,
    colorType: COLOR_TYPE_RGBA_8888,
    alphaType: ALPHA_TYPE_PREMULTIPLIED,
  });
  if (!pixels) {
    throw new Error(`Skia cannot read ${size.widthDots} × ${size.heightDots} pixels`);
  }
  return {...size, bytes: packPixels(pixels as Uint8Array)};
}

function readStrip(surface: SkSurface, size: StripSize): RenderedStrip {
  const raster = readRaster(surface, size);
  return {
    ...raster,
    imageUri: `data:image/bmp;base64,${toBase64(buildBmpFile(raster.bytes, size))}`,
  };
}

/** Makes a second request for a slip wait for the first, and so find it in `lastRender`. */
const renderMutex = new Mutex();
let lastRender: {slipJson: string; strips: RenderedStrip[]} | undefined;

/** Keeps the last result, so that a slip that is previewed and printed is rendered once. */
export function renderSlipRasters(
  platform: GraphicsPlatform,
  slip: Slip,
): Promise<RenderedStrip[]> {
  const slipJson = JSON.stringify([slip.paperWidth, slip.blocks]);
  return renderMutex.runExclusive(async () => {
    if (lastRender?.slipJson !== slipJson) {
      lastRender = {slipJson, strips: await renderStrips(platform, slip, readStrip)};
    }
    return lastRender.strips;
  });
}
