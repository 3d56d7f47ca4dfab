import type {SkSurface} from '@shopify/react-native-skia';
import {Mutex} from 'async-mutex';
import {encodeSurfaceAsPng, renderStrips, type StripSize} from './renderStrips';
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
  /** Black dots on a transparent background. */
  pngDataUri: string;
}

/**
 * Packs RGBA pixels whose alpha is 0 or 255 into bits. Hermes has no JIT, so one iteration handles
 * 8 pixels without a branch: each mask keeps a different bit of one pixel's alpha.
 */
export function packPixels(pixels: Uint8Array): Uint8Array {
  const byteCount = pixels.length / 32;
  const bytes = new Uint8Array(byteCount);
  for (let index = 0, offset = 0; index < byteCount; index += 1, offset += 32) {
    bytes[index] =
      (pixels[offset + 3] & 0x80) |
      (pixels[offset + 7] & 0x40) |
      (pixels[offset + 11] & 0x20) |
      (pixels[offset + 15] & 0x10) |
      (pixels[offset + 19] & 0x08) |
      (pixels[offset + 23] & 0x04) |
      (pixels[offset + 27] & 0x02) |
      (pixels[offset + 31] & 0x01);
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
  return {
    ...readRaster(surface, size),
    pngDataUri: `data:image/png;base64,${encodeSurfaceAsPng(surface)}`,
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
