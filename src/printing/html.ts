import type {FontWeight, Platform} from '../platform';
import type {PdfRequest} from '../platform/files';
import {buildPaginationScript} from './pagination';

export {default as escapeHtml} from 'escape-html';

const FONT_FAMILY = 'DocumentFont';
const CSS_FONT_WEIGHTS: Record<FontWeight, number> = {regular: 400, bold: 700};

export const A4_PAGE = {pageWidthPoints: 595, pageHeightPoints: 842, marginPoints: 28};
export const PDF_MIME_TYPE = 'application/pdf';

type PageSize = Omit<PdfRequest, 'html' | 'outputPath'>;

export interface HtmlContent {
  /** Sets no `@page` rule. */
  css: string;
  /** All text in it has passed through `escapeHtml`: the PDF renderer runs scripts. */
  bodyHtml: string;
  /** Repeats the `thead` of each top-level table on every page. */
  isPaginated: boolean;
}

async function buildFontFaceRule(
  platform: Pick<Platform, 'readFontBase64'>,
  fontWeight: FontWeight,
): Promise<string> {
  const fontUrl = `data:font/ttf;base64,${await platform.readFontBase64(fontWeight)}`;
  return `@font-face {font-family: ${FONT_FAMILY}; font-weight: ${CSS_FONT_WEIGHTS[fontWeight]}; src: url(${fontUrl})}`;
}

/** Writes a PDF that is set in the bundled font. */
export async function renderHtmlPdf(
  platform: Pick<Platform, 'readFontBase64' | 'renderPdf'>,
  {css, bodyHtml, isPaginated}: HtmlContent,
  pageSize: PageSize,
  outputPath: string,
): Promise<void> {
  const {pageWidthPoints, pageHeightPoints, marginPoints} = pageSize;
  // iOS scales the body to the page, so only a body of the printable width prints at its own size.
  const bodyWidthPoints = pageWidthPoints - 2 * marginPoints;
  const scriptHtml = isPaginated ? buildPaginationScript(pageHeightPoints - 2 * marginPoints) : '';
  // The fonts come first, because the Android PDF library logs the first 4 KB of the HTML.
  const html = `<!doctype html><html><head><meta charset="utf-8"><style>
${await buildFontFaceRule(platform, 'regular')}
${await buildFontFaceRule(platform, 'bold')}
* {box-sizing: border-box; -webkit-print-color-adjust: exact}
body {width: ${bodyWidthPoints}pt; margin: 0; color: #000; font: 9pt/1.45 ${FONT_FAMILY}, sans-serif; overflow-wrap: break-word; -webkit-text-size-adjust: none}
table {width: 100%; border-collapse: collapse}
tr {page-break-inside: avoid}
${css}
</style></head><body>${bodyHtml}${scriptHtml}</body></html>`;
  await platform.renderPdf({...pageSize, html, outputPath});
}
