import type {SharedFile} from '../../platform/files';
import {A4_PAGE, PDF_MIME_TYPE, renderHtmlPdf} from '../../printing/html';
import type {WorksheetOptions, WorksheetWriter} from './worksheet';
import {buildRowsHtml, buildWorksheetHtml, type HtmlSection} from './worksheetHtml';

/** A WebView lays out a whole file in memory, and Android abandons a conversion after 30 seconds. */
const MAX_PART_ROW_COUNT = 1_000;

const A4_LANDSCAPE_PAGE = {
  ...A4_PAGE,
  pageWidthPoints: A4_PAGE.pageHeightPoints,
  pageHeightPoints: A4_PAGE.pageWidthPoints,
};

/** Writes one PDF, or numbered parts when there are more than `MAX_PART_ROW_COUNT` rows. */
export function createPdfWorksheet(options: WorksheetOptions): WorksheetWriter {
  const {platform, language, basePath} = options;
  const files: SharedFile[] = [];
  let pendingSections: HtmlSection[] = [];
  let pendingRowCount = 0;

  async function renderPendingSections(partNumber: number | null): Promise<void> {
    const suffix = partNumber === null ? '' : `-part-${String(partNumber).padStart(2, '0')}`;
    const outputPath = `${basePath}${suffix}.pdf`;
    const content = buildWorksheetHtml(options, pendingSections, partNumber);
    await renderHtmlPdf(platform, content, A4_LANDSCAPE_PAGE, outputPath);
    files.push({filePath: outputPath, mimeType: PDF_MIME_TYPE});
  }

  return {
    async startSection(sectionName) {
      pendingSections.push({sectionName, rowsHtml: []});
    },
    async appendRows(rows) {
      let section = pendingSections[pendingSections.length - 1];
      for (const rowHtml of buildRowsHtml(section.sectionName, rows, language)) {
        if (pendingRowCount === MAX_PART_ROW_COUNT) {
          await renderPendingSections(files.length + 1);
          section = {...section, rowsHtml: []};
          pendingSections = [section];
          pendingRowCount = 0;
        }
        section.rowsHtml.push(rowHtml);
        pendingRowCount += 1;
      }
    },
    async finishFiles() {
      await renderPendingSections(files.length === 0 ? null : files.length + 1);
      return files;
    },
  };
}
