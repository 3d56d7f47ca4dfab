import {EXPORT_ENTITY_NAMES, TABLE_NAMES} from '@torit/domain';
import type {Orm} from '../../database/shopDatabase';
import {getSyncedTable} from '../../database/syncedTables';
import {createEntityWriter} from './entityWriter';
import {readExportPages, type ExportContext} from './exportPages';

/** Counts the device's rows, which omit the few entities that only the server stores. */
async function estimateRecordCount(orm: Orm): Promise<number> {
  let recordCount = 0;
  for (const tableName of TABLE_NAMES) {
    recordCount += await orm.$count(getSyncedTable(tableName));
  }
  return recordCount;
}

export async function writeRecords(
  context: ExportContext,
  onProgress: (completedFraction: number) => void,
): Promise<void> {
  const {platform, database} = context.session;
  const estimatedCount = await estimateRecordCount(database.orm);
  let writtenCount = 0;

  for (const entityName of EXPORT_ENTITY_NAMES) {
    const writer = await createEntityWriter(
      platform.temporaryFiles,
      context.directoryPath,
      entityName,
    );
    await readExportPages(context, entityName, async records => {
      await writer.appendRecords(records);
      writtenCount += records.length;
      onProgress(Math.min(writtenCount / estimatedCount, 1));
    });
    await writer.finishFiles();
  }
}
