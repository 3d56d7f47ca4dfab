import {SERVER_ENTITY_NAMES, TABLE_NAMES, type TableName} from '@torit/domain';
import {getTableColumns, gt} from 'drizzle-orm';
import type {Orm} from '../../database/shopDatabase';
import {getSyncedTable} from '../../database/syncedTables';
import {assertNotAborted} from '../abortSignal';
import {createEntityWriter} from './entityWriter';
import {readExportPages, type ExportContext} from './exportPages';

const PAGE_SIZE = 250;

async function countSyncedRows(orm: Orm): Promise<number> {
  let rowCount = 0;
  for (const tableName of TABLE_NAMES) {
    rowCount += await orm.$count(getSyncedTable(tableName));
  }
  return rowCount;
}

async function writeSyncedTable(
  context: ExportContext,
  orm: Orm,
  tableName: TableName,
  onPage: (rowCount: number) => void,
): Promise<void> {
  const table = getSyncedTable(tableName);
  const writer = await createEntityWriter(context, tableName, Object.keys(getTableColumns(table)));
  let rows: Record<string, unknown>[] = [];
  do {
    assertNotAborted(context.signal);
    const lastId = rows.at(-1)?.id ?? '';
    rows = await orm
      .select()
      .from(table)
      .where(gt(table.id, lastId))
      .orderBy(table.id)
      .limit(PAGE_SIZE);
    await writer.appendRecords(rows);
    onPage(rows.length);
  } while (rows.length === PAGE_SIZE);
  await writer.finishFiles();
}

/**
 * Call it straight after a sync. The synced tables come from the device, where one transaction can
 * span them all, so that a sale is exported with all of its rows or with none.
 */
export async function writeRecords(
  context: ExportContext,
  onProgress: (completedFraction: number) => void,
): Promise<void> {
  await context.session.database.readSnapshot(async orm => {
    const totalCount = await countSyncedRows(orm);
    let writtenCount = 0;
    for (const tableName of TABLE_NAMES) {
      await writeSyncedTable(context, orm, tableName, rowCount => {
        writtenCount += rowCount;
        onProgress(writtenCount / totalCount);
      });
    }
  });

  for (const entityName of SERVER_ENTITY_NAMES) {
    const writer = await createEntityWriter(context, entityName);
    await readExportPages(context, entityName, writer.appendRecords);
    await writer.finishFiles();
  }
}
