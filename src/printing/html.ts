import type {FontName} from '../assets/fontFamilies';
import type {Platform} from '../platform';
import type {PdfRequest} from '../platform/files';
import paginationScriptLines from './pagination/script.json';

export {default as escapeHtml} from 'escape-html';

const FONT_DESCRIPTORS: Record<FontName, string> = {
  regular: 'font-family: DocumentFont; font-weight: 400',
  bold: 'font-family: DocumentFont; font-weight: 700',
  fallback: 'font-family: FallbackFont',
};

/** The renderer falls back to the system's fonts, in which only private-use characters are boxes. */
const PRIVATE_USE_PATTERN = /\p{Co}/gu;

/** Printed rows can be slightly taller than measured ones, and must not overflow their page. */
const PAGE_FILL_FRACTION = 0.97;
const CSS_PIXELS_PER_POINT = 96 / 72;

export const A4_PAGE = {pageWidthPoints: 595, pageHeightPoints: 842, marginPoints: 28};
export const PDF_MIME_TYPE = 'application/pdf';

type PageSize = Omit<PdfRequest, 'html' | 'outputPath'>;

export interface HtmlContent {
  /** Sets no `@page` rule. */
  css: string;
  /** All text in it has passed through `escapeHtml`: the PDF renderer runs scripts. */
  bodyHtml: string;
  /** Whether `pagination/paginateBody.ts` breaks the pages. */
  isPaginated: boolean;
}

async function buildFontFaceRule(
  platform: Pick<Platform, 'readFontBase64'>,
  fontName: FontName,
): Promise<string> {
  const fontUrl = `data:font/ttf;base64,${await platform.readFontBase64(fontName)}`;
  return `@font-face {${FONT_DESCRIPTORS[fontName]}; src: url(${fontUrl})}`;
}

/** Writes a PDF that is set in the bundled fonts. */
export async function renderHtmlPdf(
  platform: Pick<Platform, 'readFontBase64' | 'renderPdf'>,
  {css, bodyHtml, isPaginated}: HtmlContent,
  pageSize: PageSize,
  outputPath: string,
): Promise<void> {
  const {pageWidthPoints, pageHeightPoints, marginPoints} = pageSize;
  // iOS scales the body to the page, so only a body of the printable width prints at its own size.
  const bodyWidthPoints = pageWidthPoints - 2 * marginPoints;
  const pageHeightPixels =
    (pageHeightPoints - 2 * marginPoints) * CSS_PIXELS_PER_POINT * PAGE_FILL_FRACTION;
  const scriptHtml = isPaginated
    ? `<script data-page-height="${pageHeightPixels}">${paginationScriptLines.join('\n')}</script>`
    : '';
  // The fonts come first, because the Android PDF library logs the first 4 KB of the HTML.
  const html = `<!doctype html><html><head><meta charset="utf-8"><style>
${await buildFontFaceRule(platform, 'regular')}
${await buildFontFaceRule(platform, 'bold')}
${await buildFontFaceRule(platform, 'fallback')}
* {box-sizing: border-box; -webkit-print-color-adjust: exact}
body {width: ${bodyWidthPoints}pt; margin: 0; color: #000; font: 9pt/1.45 DocumentFont, FallbackFont, sans-serif; overflow-wrap: break-word; -webkit-text-size-adjust: none}
table {width: 100%; border-collapse: collapse}
tr {page-break-inside: avoid}
${css}
</style></head><body>${bodyHtml.replace(PRIVATE_USE_PATTERN, '?')}${scriptHtml}</body></html>`;
  await platform.renderPdf({...pageSize, html, outputPath});
}
