import type {Language} from '@torit/domain';
import type {Platform} from '../../platform';
import {renderA4Html} from '../a4/a4Html';
import {A4_PAGE, renderHtmlPdf} from '../html';
import {renderSlipPdf} from '../slip/slipPdf';
import {
  buildA4Page,
  buildA4PageHeader,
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
  if (format !== 'a4') {
    const slip = {blocks: buildSlipBlocks(copy, language), paperWidth: format};
    return renderSlipPdf(platform, slip, outputPath);
  }
  const content = renderA4Html(buildA4Page(copy, language), buildA4PageHeader(copy, language));
  return renderHtmlPdf(platform, content, A4_PAGE, outputPath);
}
