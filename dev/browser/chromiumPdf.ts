import type {Browser} from 'playwright-core';
import type {PdfRequest} from '../../src/platform/files';

function formatInches(points: number): string {
  return `${points / 72}in`;
}

/** Writes a real PDF to `outputPath` with Chromium, the engine of Android's WebView. */
export async function renderPdfWithChromium(
  browser: Browser,
  {html, outputPath, pageWidthPoints, pageHeightPoints, marginPoints}: PdfRequest,
): Promise<void> {
  const page = await browser.newPage();
  const margin = formatInches(marginPoints);
  await page.setContent(html);
  await page.evaluate('document.fonts.ready');
  await page.pdf({
    path: outputPath,
    width: formatInches(pageWidthPoints),
    height: formatInches(pageHeightPoints),
    margin: {top: margin, right: margin, bottom: margin, left: margin},
    printBackground: true,
  });
  await page.close();
}
