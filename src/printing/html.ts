import type {FontWeight, Platform} from '../platform';

export {default as escapeHtml} from 'escape-html';

const FONT_FAMILY = 'DocumentFont';
const CSS_FONT_WEIGHTS: Record<FontWeight, number> = {regular: 400, bold: 700};

export const A4_PAGE = {pageWidthPoints: 595, pageHeightPoints: 842, marginPoints: 28};
export const PDF_MIME_TYPE = 'application/pdf';

export interface HtmlContent {
  /** Sets no `@page` rule. Widths are percentages, because iOS scales the page to fit. */
  css: string;
  /** All text in it has passed through `escapeHtml`: the PDF renderer runs scripts. */
  bodyHtml: string;
}

async function buildFontFaceRule(
  platform: Pick<Platform, 'readFontBase64'>,
  fontWeight: FontWeight,
): Promise<string> {
  const fontUrl = `data:font/ttf;base64,${await platform.readFontBase64(fontWeight)}`;
  return `@font-face {font-family: ${FONT_FAMILY}; font-weight: ${CSS_FONT_WEIGHTS[fontWeight]}; src: url(${fontUrl})}`;
}

/** Returns a complete document that is set in the bundled font and loads nothing. */
export async function buildHtmlDocument(
  platform: Pick<Platform, 'readFontBase64'>,
  {css, bodyHtml}: HtmlContent,
): Promise<string> {
  // The fonts come first, because the Android PDF library logs the first 4 KB of the HTML.
  return `<!doctype html><html><head><meta charset="utf-8"><style>
${await buildFontFaceRule(platform, 'regular')}
${await buildFontFaceRule(platform, 'bold')}
* {box-sizing: border-box}
body {margin: 0; color: #000; font: 9pt/1.45 ${FONT_FAMILY}, sans-serif; overflow-wrap: break-word; -webkit-text-size-adjust: none}
table {width: 100%; border-collapse: collapse}
tr {page-break-inside: avoid}
${css}
</style></head><body>${bodyHtml}</body></html>`;
}

export async function renderA4Pdf(
  platform: Pick<Platform, 'readFontBase64' | 'renderPdf'>,
  content: HtmlContent,
  outputPath: string,
): Promise<void> {
  const html = await buildHtmlDocument(platform, content);
  await platform.renderPdf({...A4_PAGE, html, outputPath});
}
