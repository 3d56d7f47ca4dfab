import {sumBy} from '@torit/domain';
import type {Platform} from '../../platform';
import {escapeHtml, renderHtmlPdf} from '../html';
import {COLUMN_GAP_DOTS, DIVIDER_HEIGHT_DOTS, MARK_SPACING_DOTS} from './blockLayout';
import {
  SLIP_LINE_HEIGHT,
  SLIP_TEXT_STYLES,
  SLIP_WIDTH_DOTS,
  type Slip,
  type SlipBlock,
} from './slip';
import {loadSlipGraphics, type GraphicsPlatform} from './slipGraphics';
import {renderSlipRasters} from './slipRaster';

const POINTS_PER_DOT = 72 / 203;
const MARGIN_POINTS = 12;
/** A WebView wraps lines slightly differently from Skia, so the page is taller than the raster. */
const PAGE_HEIGHT_FACTOR = 1.1;
/** PDF viewers accept pages of up to 200 inches. A longer slip continues on another page. */
const MAX_PAGE_HEIGHT_POINTS = 14_400;

function formatLength(dots: number): string {
  return `${(dots * POINTS_PER_DOT).toFixed(2)}pt`;
}

const TEXT_STYLE_RULES = Object.entries(SLIP_TEXT_STYLES).map(
  ([style, {fontSizeDots, fontWeight}]) =>
    `.${style} {font-size: ${formatLength(fontSizeDots)}; font-weight: ${fontWeight === 'bold' ? 'bold' : 'normal'}}`,
);

const SLIP_CSS = `${TEXT_STYLE_RULES.join('\n')}
div {line-height: ${SLIP_LINE_HEIGHT}; white-space: pre-line}
hr {margin: ${formatLength(DIVIDER_HEIGHT_DOTS / 2 - 1)} 0; border: 0; border-top: 1px dashed #000}
.row {display: flex; flex-wrap: wrap; column-gap: ${formatLength(COLUMN_GAP_DOTS)}}
.row span {max-width: 100%}
.value {margin-left: auto; text-align: right}
.mark {margin: ${formatLength(MARK_SPACING_DOTS)} 0; padding: 1px; border: 1px solid; text-align: center}`;

function renderBlock(block: SlipBlock, renderText: (text: string) => string): string {
  switch (block.type) {
    case 'text':
      return `<div class="${block.style}" style="text-align: ${block.alignment}">${renderText(block.text)}</div>`;
    case 'row':
      return `<div class="row ${block.style}"><span>${renderText(block.label)}</span><span class="value">${renderText(block.value)}</span></div>`;
    case 'mark':
      return `<div class="mark strong">${renderText(block.text)}</div>`;
    case 'divider':
      return '<hr>';
  }
}

/** Writes `slip` as selectable text on one page of the paper's width. */
export async function renderSlipPdf(
  platform: GraphicsPlatform & Pick<Platform, 'renderPdf'>,
  slip: Slip,
  outputPath: string,
): Promise<void> {
  const {replaceMissingGlyphs} = await loadSlipGraphics(platform);
  const strips = await renderSlipRasters(platform, slip);
  const heightPoints = sumBy(strips, strip => strip.heightDots) * POINTS_PER_DOT;
  const bodyHtml = slip.blocks
    .map(block => renderBlock(block, text => escapeHtml(replaceMissingGlyphs(text))))
    .join('');
  const pageSize = {
    pageWidthPoints:
      Math.ceil(SLIP_WIDTH_DOTS[slip.paperWidth] * POINTS_PER_DOT) + 2 * MARGIN_POINTS,
    pageHeightPoints: Math.min(
      Math.ceil(heightPoints * PAGE_HEIGHT_FACTOR) + 2 * MARGIN_POINTS,
      MAX_PAGE_HEIGHT_POINTS,
    ),
    marginPoints: MARGIN_POINTS,
  };
  const content = {css: SLIP_CSS, bodyHtml, isPaginated: false};
  await renderHtmlPdf(platform, content, pageSize, outputPath);
}
