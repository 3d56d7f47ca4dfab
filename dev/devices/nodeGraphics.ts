import {readFile} from 'node:fs/promises';
import {createRequire} from 'node:module';
import path from 'node:path';
import type {SkiaApi} from '../../src/platform';
import {FONT_FAMILIES, type FontName} from '../../src/assets/fontFamilies';

const FONT_DIRECTORY = path.join(__dirname, '../../src/assets/fonts');

let skiaPromise: Promise<SkiaApi> | undefined;

async function initializeSkia(): Promise<SkiaApi> {
  // Loaded on first use, because most tests draw no slip.
  const requireModule = createRequire(__filename);
  const {JsiSkApi} = requireModule('@shopify/react-native-skia/lib/commonjs/skia/web');
  const initializeCanvasKit = requireModule('canvaskit-wasm/bin/full/canvaskit');
  return JsiSkApi(await initializeCanvasKit());
}

/** Returns Skia's WebAssembly build behind the API that the phone's Skia has. */
export function loadSkia(): Promise<SkiaApi> {
  skiaPromise ??= initializeSkia();
  return skiaPromise;
}

export function readFontBase64(fontName: FontName): Promise<string> {
  return readFile(path.join(FONT_DIRECTORY, `${FONT_FAMILIES[fontName]}.ttf`), 'base64');
}
