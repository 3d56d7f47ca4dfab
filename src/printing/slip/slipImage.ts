import {waitForDuration} from '../../platform/timers';
import {layOutBlock} from './blockLayout';
import {createSurface, type PositionedBlock} from './renderStrips';
import {SIDE_MARGIN_DOTS, SLIP_WIDTH_DOTS, type Slip} from './slip';
import {loadSlipGraphics, type GraphicsPlatform, type SlipGraphics} from './slipGraphics';

export const PNG_MIME_TYPE = 'image/png';

const PIXELS_PER_DOT = 2;
const MARGIN_DOTS = 24;
/** A chat app scales an image down by its longer side, so a taller one would be illegible. */
const MAX_IMAGE_HEIGHT_DOTS = 2_000;

function drawImage(
  {skia}: SlipGraphics,
  blocks: PositionedBlock[],
  widthDots: number,
  heightDots: number,
): string {
  const surface = createSurface(
    skia,
    (widthDots + 2 * MARGIN_DOTS) * PIXELS_PER_DOT,
    (heightDots + 2 * MARGIN_DOTS) * PIXELS_PER_DOT,
  );
  const canvas = surface.getCanvas();
  // A chat app converts an image to JPEG, in which transparent pixels can turn black.
  canvas.clear(skia.Color('white'));
  canvas.scale(PIXELS_PER_DOT, PIXELS_PER_DOT);
  canvas.translate(MARGIN_DOTS, MARGIN_DOTS);
  for (const block of blocks) {
    block.drawBlock(canvas, block.topDots);
    block.paragraphs.forEach(paragraph => paragraph.dispose());
  }
  const image = surface.makeImageSnapshot();
  const pngBase64 = image.encodeToBase64();
  image.dispose();
  surface.dispose();
  return pngBase64;
}

/**
 * Returns `slip` as base64 PNG images for a screen, with the line breaks of the printed slip and
 * smooth text. A long slip is split between blocks.
 */
export async function renderSlipImages(
  platform: GraphicsPlatform,
  {blocks, paperWidth}: Slip,
): Promise<string[]> {
  const graphics = await loadSlipGraphics(platform);
  const widthDots = SLIP_WIDTH_DOTS[paperWidth] - 2 * SIDE_MARGIN_DOTS;
  const images: string[] = [];
  let pendingBlocks: PositionedBlock[] = [];
  let heightDots = 0;
  for (const block of blocks) {
    const layout = layOutBlock(graphics, block, widthDots);
    if (heightDots > 0 && heightDots + layout.heightDots > MAX_IMAGE_HEIGHT_DOTS) {
      images.push(drawImage(graphics, pendingBlocks, widthDots, heightDots));
      pendingBlocks = [];
      heightDots = 0;
      await waitForDuration(0);
    }
    pendingBlocks.push({...layout, topDots: heightDots});
    heightDots += layout.heightDots;
  }
  return [...images, drawImage(graphics, pendingBlocks, widthDots, heightDots)];
}
