import {toBuffer} from 'bwip-js/node';
import initializeCanvasKit from 'canvaskit-wasm/bin/full/canvaskit';
import type {ScanMode} from '../../src/platform/camera';
import {
  calculateScanRectangle,
  limitSize,
  type Size,
} from '../../src/platform/native/camera/geometry';
import {MAX_REGION_SIDE_PIXELS, type RgbaImage} from '../../src/platform/native/camera/scanDecoder';

interface PrintedCode {
  /** A bwip-js encoder name, such as 'code128'. */
  symbology: string;
  text: string;
}

interface CaptureConditions {
  blurSigmaPixels?: number;
  rotationDegrees?: number;
  viewSize?: Size;
  /** The width of a barcode's narrowest bar. By default the code spans `CODE_WIDTH_FRACTION`. */
  moduleWidthPixels?: number;
}

const DEFAULT_VIEW_SIZE = {width: 1080, height: 1920};
const SOURCE_MODULE_WIDTH_PIXELS = 4;
const CODE_WIDTH_FRACTION = 0.7;
const CODE_HEIGHT_FRACTION = 0.7;
const INK_OPACITY = 0.8;

const canvasKitPromise = initializeCanvasKit();

/** Draws `codes` from top to bottom on grey paper, at the size that the decoder gets on a phone. */
export async function renderScanRegion(
  scanMode: ScanMode,
  codes: PrintedCode[],
  {
    blurSigmaPixels = 0,
    rotationDegrees = 0,
    viewSize = DEFAULT_VIEW_SIZE,
    moduleWidthPixels,
  }: CaptureConditions = {},
): Promise<RgbaImage> {
  const canvasKit = await canvasKitPromise;
  const region = calculateScanRectangle(viewSize, scanMode);
  const {width, height} = limitSize(region, MAX_REGION_SIDE_PIXELS[scanMode]);
  const surface = canvasKit.MakeSurface(width, height);
  if (surface === null) {
    throw new Error(`Cannot create a surface of ${width} × ${height} pixels`);
  }
  const canvas = surface.getCanvas();
  canvas.clear(canvasKit.Color(205, 200, 190));
  canvas.rotate(rotationDegrees, width / 2, height / 2);

  const paint = new canvasKit.Paint();
  paint.setAlphaf(INK_OPACITY);
  paint.setImageFilter(
    canvasKit.ImageFilter.MakeBlur(
      blurSigmaPixels,
      blurSigmaPixels,
      canvasKit.TileMode.Decal,
      null,
    ),
  );

  const rowHeight = height / codes.length;
  for (const [rowIndex, {symbology, text}] of codes.entries()) {
    const image = canvasKit.MakeImageFromEncoded(
      await toBuffer({bcid: symbology, text, scale: SOURCE_MODULE_WIDTH_PIXELS}),
    );
    if (image === null) {
      throw new Error(`Cannot decode the PNG for symbology ${symbology}`);
    }
    const source = canvasKit.XYWHRect(0, 0, image.width(), image.height());
    const codeWidth = moduleWidthPixels
      ? (image.width() / SOURCE_MODULE_WIDTH_PIXELS) * moduleWidthPixels
      : width * CODE_WIDTH_FRACTION;
    const destination = canvasKit.XYWHRect(
      (width - codeWidth) / 2,
      rowHeight * (rowIndex + (1 - CODE_HEIGHT_FRACTION) / 2),
      codeWidth,
      rowHeight * CODE_HEIGHT_FRACTION,
    );
    canvas.drawImageRectOptions(
      image,
      source,
      destination,
      canvasKit.FilterMode.Linear,
      canvasKit.MipmapMode.None,
      paint,
    );
    image.delete();
  }

  const pixels = Uint8Array.from(
    canvas.readPixels(0, 0, {...surface.imageInfo(), colorSpace: canvasKit.ColorSpace.SRGB}) ?? [],
  );
  paint.delete();
  surface.dispose();
  return {buffer: pixels.buffer, width, height};
}
