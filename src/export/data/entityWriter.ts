import type {ExportEntityName, ExportPage} from '@torit/domain';
import {createCsvWriter, type CsvCell} from '../csvWriter';
import type {TemporaryFiles} from '../../platform/files';
import {listColumnNames} from './columnNames';

interface EntityWriter {
  appendRecords(records: ExportPage['records']): Promise<void>;
  finishFiles(): Promise<void>;
}

/** An array or object is stored in its cell as JSON. */
function convertToCell(value: unknown): CsvCell {
  if (typeof value === 'string' || typeof value === 'number' || typeof value === 'boolean') {
    return value;
  }
  return value ? JSON.stringify(value) : null;
}

/** Creates `json/<entityName>.json`, an array with one record a line, and `csv/<entityName>.csv`. */
export async function createEntityWriter(
  files: TemporaryFiles,
  directoryPath: string,
  entityName: ExportEntityName,
): Promise<EntityWriter> {
  const columnNames = listColumnNames(entityName);
  const csvWriter = await createCsvWriter(files, `${directoryPath}/csv/${entityName}.csv`);
  const jsonPath = `${directoryPath}/json/${entityName}.json`;
  let pageSeparator = '\n';

  await csvWriter.appendRows([columnNames]);
  await files.appendFile(jsonPath, '[', 'utf8');

  return {
    async appendRecords(records) {
      if (records.length === 0) {
        return;
      }
      const jsonLines = records.map(record => JSON.stringify(record));
      await files.appendFile(jsonPath, pageSeparator + jsonLines.join(',\n'), 'utf8');
      pageSeparator = ',\n';
      await csvWriter.appendRows(
        records.map(record => columnNames.map(columnName => convertToCell(record[columnName]))),
      );
    },
    finishFiles: () => files.appendFile(jsonPath, '\n]\n', 'utf8'),
  };
}
