import type {SkSurface} from '@shopify/react-native-skia';
import type {SkiaApi} from '../../platform';
import {waitForDuration} from '../../platform/timers';
import {layOutBlock, type BlockLayout} from './blockLayout';
import {SIDE_MARGIN_DOTS, SLIP_WIDTH_DOTS, type Slip} from './slip';
import {loadSlipGraphics, type GraphicsPlatform, type SlipGraphics} from './slipGraphics';

/** A strip takes at most 1.2 MB and fits every GPU's texture limit. */
const MAX_STRIP_HEIGHT_DOTS = 512;
/** How far a glyph can extend above or below its block. */
const GLYPH_OVERFLOW_DOTS = 8;

export interface StripSize {
  widthDots: number;
  heightDots: number;
}

export interface PositionedBlock extends BlockLayout {
  topDots: number;
}

export function createSurface(skia: SkiaApi, width: number, height: number): SkSurface {
  const surface = skia.Surface.Make(width, height);
  if (!surface) {
    throw new Error(`Skia cannot allocate a surface of ${width} × ${height} pixels`);
  }
  return surface;
}

function drawStrip(
  {skia}: SlipGraphics,
  blocks: PositionedBlock[],
  stripTopDots: number,
  {widthDots, heightDots}: StripSize,
): SkSurface {
  const surface = createSurface(skia, widthDots, heightDots);
  const canvas = surface.getCanvas();
  canvas.clear(skia.Color('transparent'));
  canvas.translate(SIDE_MARGIN_DOTS, 0);
  blocks.forEach(block => block.drawBlock(canvas, block.topDots - stripTopDots));
  return surface;
}

/** Disposes of the blocks that draw nothing below `limitDots`, and returns the others. */
function releaseBlocksAbove(blocks: PositionedBlock[], limitDots: number): PositionedBlock[] {
  const isAbove = (block: PositionedBlock): boolean =>
    block.topDots + block.heightDots + GLYPH_OVERFLOW_DOTS <= limitDots;
  blocks
    .filter(isAbove)
    .flatMap(block => block.paragraphs)
    .forEach(paragraph => paragraph.dispose());
  return blocks.filter(block => !isAbove(block));
}

/**
 * Draws `slip` from the top as strips of black on a transparent background, and returns what
 * `readStrip` makes of each. Only one strip and its text are in memory at a time, and the event
 * loop runs before each strip, so that the screen that asked for the slip is drawn first.
 */
export async function renderStrips<Strip>(
  platform: GraphicsPlatform,
  {blocks, paperWidth}: Slip,
  readStrip: (surface: SkSurface, size: StripSize) => Strip,
): Promise<Strip[]> {
  await waitForDuration(0);
  const graphics = await loadSlipGraphics(platform);
  const widthDots = SLIP_WIDTH_DOTS[paperWidth];
  const strips: Strip[] = [];
  let activeBlocks: PositionedBlock[] = [];
  let layoutBottomDots = GLYPH_OVERFLOW_DOTS;
  let stripTopDots = 0;

  function appendStrip(heightDots: number): void {
    const surface = drawStrip(graphics, activeBlocks, stripTopDots, {widthDots, heightDots});
    strips.push(readStrip(surface, {widthDots, heightDots}));
    surface.dispose();
    stripTopDots += heightDots;
    activeBlocks = releaseBlocksAbove(activeBlocks, stripTopDots);
  }

  for (const block of blocks) {
    const layout = layOutBlock(graphics, block, widthDots - 2 * SIDE_MARGIN_DOTS);
    activeBlocks.push({...layout, topDots: layoutBottomDots});
    layoutBottomDots += layout.heightDots;
    while (stripTopDots + MAX_STRIP_HEIGHT_DOTS <= layoutBottomDots - GLYPH_OVERFLOW_DOTS) {
      appendStrip(MAX_STRIP_HEIGHT_DOTS);
      await waitForDuration(0);
    }
  }
  const slipHeightDots = layoutBottomDots + GLYPH_OVERFLOW_DOTS;
  while (stripTopDots < slipHeightDots) {
    appendStrip(Math.min(MAX_STRIP_HEIGHT_DOTS, slipHeightDots - stripTopDots));
  }
  return strips;
}
