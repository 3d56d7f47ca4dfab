import type {Language} from '@torit/domain';
import {mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {PNG} from 'pngjs';
import type {PdfRequest} from '../../../src/platform/files';
import {buildSlipBlocks, listDocumentFormats} from '../../../src/printing/documents/documentLayout';
import {renderDocumentPdf} from '../../../src/printing/documents/documentPdf';
import {encodePrintJob} from '../../../src/printing/printer/escPos';
import type {Slip} from '../../../src/printing/slip/slip';
import {renderSlipImages} from '../../../src/printing/slip/slipImage';
import {renderSlipRasters, type Raster} from '../../../src/printing/slip/slipRaster';
import {renderPdfWithChromium} from '../../browser/chromiumPdf';
import * as nodeGraphics from '../../devices/nodeGraphics';
import {createEscPosDecoder} from '../../fakes/escPosDecoder';
import {convertRasterToRgba} from '../../fakes/rasterPixels';
import {createSampleCopy, SAMPLE_NAMES} from '../../sampleDocuments';
import type {ScenarioContext} from '../scenario';

/** Documents depend on neither theme nor screen size, so each language is written once. */
const writtenLanguages = new Set<Language>();

/** Returns what the printer stand-in decodes from the slip's ESC/POS bytes. */
async function printSlipToPng(slip: Slip): Promise<Buffer> {
  const decodedSlips: Raster[] = [];
  const decodeBytes = createEscPosDecoder({
    onSlip: decodedSlip => decodedSlips.push(decodedSlip),
    onUnrecognizedByte(byte) {
      throw new Error(`byte ${byte} is outside every command`);
    },
  });
  decodeBytes(encodePrintJob(await renderSlipRasters(nodeGraphics, slip), slip.paperWidth));
  const [raster] = decodedSlips;
  const png = new PNG({width: raster.widthDots, height: raster.heightDots});
  png.data.set(convertRasterToRgba(raster));
  return PNG.sync.write(png);
}

export async function runScenario({
  app: {language},
  browser,
  outputDirectory,
}: ScenarioContext): Promise<void> {
  if (writtenLanguages.has(language)) {
    return;
  }
  writtenLanguages.add(language);
  const documentDirectory = path.join(outputDirectory, '..', `${language}-documents`);
  await mkdir(documentDirectory, {recursive: true});
  const platform = {
    ...nodeGraphics,
    renderPdf: (request: PdfRequest) => renderPdfWithChromium(browser, request),
  };

  for (const sampleName of SAMPLE_NAMES) {
    const copy = await createSampleCopy(sampleName);
    for (const format of listDocumentFormats(copy.record.documentType)) {
      const basePath = path.join(documentDirectory, `${sampleName}-${format}`);
      await renderDocumentPdf(platform, copy, {format, language}, `${basePath}.pdf`);
      if (format !== 'a4') {
        const slip = {blocks: buildSlipBlocks(copy, language), paperWidth: format};
        await writeFile(`${basePath}.png`, await printSlipToPng(slip));
        const [imageBase64] = await renderSlipImages(nodeGraphics, slip);
        await writeFile(`${basePath}-shared.png`, imageBase64, 'base64');
      }
    }
  }
}
