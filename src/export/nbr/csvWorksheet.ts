import {formatDecimalAmount} from '@torit/domain';
import {createCsvWriter, CSV_MIME_TYPE} from '../csvWriter';
import {getTranslator} from '../../i18n';
import {
  formatCell,
  SECTION_COLUMNS,
  type CellFormatters,
  type ColumnName,
  type WorksheetOptions,
  type WorksheetWriter,
} from './worksheet';

/** ASCII digits in both languages, so that a spreadsheet can add and sort them. */
const CELL_FORMATTERS: CellFormatters = {
  text: String,
  digits: String,
  date: String,
  number: String,
  amount: amountMinor => formatDecimalAmount(Number(amountMinor)),
};

export async function createCsvWorksheet({
  platform,
  language,
  basePath,
  headerFields,
}: WorksheetOptions): Promise<WorksheetWriter> {
  const t = getTranslator(language);
  const filePath = `${basePath}.csv`;
  const csvWriter = await createCsvWriter(platform.temporaryFiles, filePath);
  let columnNames: ColumnName[] = [];

  await csvWriter.appendRows([
    [t('reports.worksheet.title')],
    ...headerFields.map(({label, value}) => [label, value]),
  ]);
  return {
    startSection(sectionName) {
      columnNames = SECTION_COLUMNS[sectionName];
      return csvWriter.appendRows([
        [],
        [t(`reports.worksheet.sections.${sectionName}`)],
        columnNames.map(columnName => t(`reports.worksheet.columns.${columnName}`)),
      ]);
    },
    appendRows: rows =>
      csvWriter.appendRows(
        rows.map(row =>
          columnNames.map(columnName => formatCell(row, columnName, CELL_FORMATTERS)),
        ),
      ),
    finishFiles: async () => [{filePath, mimeType: CSV_MIME_TYPE}],
  };
}
