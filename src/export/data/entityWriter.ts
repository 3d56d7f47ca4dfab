import type {ExportEntityName, ExportPage} from '@torit/domain';
import {createCsvWriter, preserveText, type CsvCell} from '../csvWriter';
import type {ExportContext} from './exportPages';

const DATE_PATTERN = /^20\d{2}-\d{2}-\d{2}$/;

interface EntityWriter {
  appendRecords(records: ExportPage['records']): Promise<void>;
  finishFiles(): Promise<void>;
}

/** Amounts and counts are stored as numbers, so a string of digits is always an identifier. */
function convertToCell(value: unknown): CsvCell {
  if (typeof value === 'string') {
    return DATE_PATTERN.test(value) ? value : preserveText(value);
  }
  if (typeof value === 'number' || typeof value === 'boolean') {
    return value;
  }
  return value ? JSON.stringify(value) : null;
}

/**
 * Creates `json/<entityName>.json`, an array with one record a line, and `csv/<entityName>.csv`.
 * The CSV header is the fields of the first record, or `emptyHeader` if there is no record.
 */
export async function createEntityWriter(
  {session, directoryPath}: ExportContext,
  entityName: ExportEntityName,
  emptyHeader: string[] = [],
): Promise<EntityWriter> {
  const files = session.platform.temporaryFiles;
  const csvWriter = await createCsvWriter(files, `${directoryPath}/csv/${entityName}.csv`);
  const jsonPath = `${directoryPath}/json/${entityName}.json`;
  let header: string[] = [];

  await files.appendFile(jsonPath, '[', 'utf8');

  return {
    async appendRecords(records) {
      if (records.length === 0) {
        return;
      }
      const isFirstPage = header.length === 0;
      if (isFirstPage) {
        header = Object.keys(records[0]);
        await csvWriter.appendRows([header]);
      }
      const jsonLines = records.map(record => JSON.stringify(record));
      await files.appendFile(
        jsonPath,
        (isFirstPage ? '\n' : ',\n') + jsonLines.join(',\n'),
        'utf8',
      );
      await csvWriter.appendRows(
        records.map(record => header.map(columnName => convertToCell(record[columnName]))),
      );
    },
    async finishFiles() {
      if (header.length === 0) {
        await csvWriter.appendRows([emptyHeader]);
      }
      await files.appendFile(jsonPath, '\n]\n', 'utf8');
    },
  };
}
