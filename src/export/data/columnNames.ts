import type {ExportEntityName} from '@torit/domain';
import {getTableColumns} from 'drizzle-orm';
import {getSyncedTable} from '../../database/syncedTables';

/** Returns an entity's CSV header, which an entity without records needs too. */
export function listColumnNames(entityName: ExportEntityName): string[] {
  switch (entityName) {
    case 'sellerIdentities':
      return ['tradeInId', 'sellerNid', 'nidPhotoId'];
    case 'photos':
      return ['id', 'photoType'];
    case 'devices':
      return ['id', 'deviceNumber', 'branchId', 'lastSyncedAt'];
    case 'statements':
      return [
        'id',
        'provider',
        'fileName',
        'firstDate',
        'lastDate',
        'rowCount',
        'totalMinor',
        'uploadedAt',
      ];
    case 'statementRows':
      return ['statementId', 'rowIndex', 'trxId', 'amountMinor', 'date'];
    default:
      return Object.keys(getTableColumns(getSyncedTable(entityName)));
  }
}
