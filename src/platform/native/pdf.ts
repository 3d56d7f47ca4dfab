import {Mutex} from 'async-mutex';
import {Platform} from 'react-native';
import {moveFile} from 'react-native-fs';
import {generatePDF} from 'react-native-html-to-pdf';
import {runWithTimeout} from '../timers';
import type {PdfRequest} from '../files';

/** A second conversion is rejected on Android and replaces the first one's promise on iOS. */
const conversionMutex = new Mutex();

/** On iOS the library never settles if the system ends the web view's process. */
const CONVERSION_TIMEOUT_MS = 60_000;

export function renderPdf({marginPoints, ...request}: PdfRequest): Promise<void> {
  // Android takes the margin only from CSS, and iOS takes it from `padding`.
  const cssMarginPoints = Platform.OS === 'android' ? marginPoints : 0;

  return conversionMutex.runExclusive(async () => {
    // `shouldPrintBackgrounds` is omitted, because iOS would use its web view off the main thread.
    const conversion = generatePDF({
      html: `${request.html}<style>@page {margin: ${cssMarginPoints}pt}</style>`,
      width: Math.round(request.pageWidthPoints),
      height: Math.ceil(request.pageHeightPoints),
      padding: marginPoints,
      bgColor: '#FFFFFF',
    });
    const {filePath} = await runWithTimeout(conversion, CONVERSION_TIMEOUT_MS, () => {
      throw new Error(`the PDF conversion exceeded ${CONVERSION_TIMEOUT_MS} ms`);
    });
    await moveFile(filePath, request.outputPath);
  });
}
