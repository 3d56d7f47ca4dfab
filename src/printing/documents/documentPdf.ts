import type {Language} from '@torit/domain';
import type {Platform} from '../../platform';
import {renderA4Html} from '../a4/a4Html';
import {renderA4Pdf} from '../html';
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
    ? renderA4Pdf(platform, renderA4Html(buildA4Page(copy, language)), outputPath)
    : renderSlipPdf(
        platform,
        {blocks: buildSlipBlocks(copy, language), paperWidth: format},
        outputPath,
      );
}
