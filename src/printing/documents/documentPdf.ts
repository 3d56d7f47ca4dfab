import type {Language} from '@torit/domain';
import type {Platform} from '../../platform';
import {renderA4Html} from '../a4/a4Html';
import {A4_PAGE, renderHtmlPdf} from '../html';
import {renderSlipPdf} from '../slip/slipPdf';
import {
  buildA4Page,
  buildSlipBlocks,
  type DocumentCopy,
  type DocumentFormat,
} from './documentLayout';

export function renderDocumentPdf(
  platform: Pick<Platform, 'loadSkia' | 'readFontBase64' | 'renderPdf'>,
  copy: DocumentCopy,
  {format, language}: {format: DocumentFormat; language: Language},
  outputPath: string,
): Promise<void> {
  return format === 'a4'
    ? renderHtmlPdf(platform, renderA4Html(buildA4Page(copy, language)), A4_PAGE, outputPath)
    : renderSlipPdf(
        platform,
        {blocks: buildSlipBlocks(copy, language), paperWidth: format},
        outputPath,
      );
}
