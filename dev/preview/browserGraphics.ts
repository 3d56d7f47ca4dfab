import {toBase64} from '@exodus/bytes/base64.js';
import initializeCanvasKit from 'canvaskit-wasm/bin/full/canvaskit';
import canvasKitWasmUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import type {FontName} from '../../src/assets/fontFamilies';
import boldFontUrl from '../../src/assets/fonts/NotoSansBengali-Bold.ttf?url';
import regularFontUrl from '../../src/assets/fonts/NotoSansBengali-Regular.ttf?url';
import fallbackFontUrl from '../../src/assets/fonts/ToritFallback.ttf?url';
import type {SkiaApi} from '../../src/platform';

const FONT_URLS: Record<FontName, string> = {
  regular: regularFontUrl,
  bold: boldFontUrl,
  fallback: fallbackFontUrl,
};

let skiaPromise: Promise<SkiaApi> | undefined;

async function initializeSkia(): Promise<SkiaApi> {
  const {JsiSkApi} = await import('@shopify/react-native-skia/lib/module/skia/web');
  return JsiSkApi(
    await initializeCanvasKit({locateFile: () => canvasKitWasmUrl}),
  ) as unknown as SkiaApi;
}

export function loadSkia(): Promise<SkiaApi> {
  skiaPromise ??= initializeSkia();
  return skiaPromise;
}

export async function readFontBase64(fontName: FontName): Promise<string> {
  const response = await fetch(FONT_URLS[fontName]);
  return toBase64(new Uint8Array(await response.arrayBuffer()));
}

/** Draws a phone on a desk of a random colour, as the fake camera's photo. */
export function drawSampleJpegBase64(): string {
  const canvas = Object.assign(document.createElement('canvas'), {width: 480, height: 640});
  const context = canvas.getContext('2d') as CanvasRenderingContext2D;
  context.fillStyle = `hsl(${Math.random() * 360} 35% 75%)`;
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.fillStyle = '#1E293B';
  context.roundRect(150, 140, 180, 360, 24);
  context.fill();
  return canvas.toDataURL('image/jpeg').split(',')[1];
}
