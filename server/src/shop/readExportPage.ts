import type {ExportEntityName, ExportPage, ExportRequest} from '@torit/domain';
import type {ServerContext} from '../serverContext';
import type {StoredTableName} from '../store/rows';
import type {TenantTransaction} from '../store/store';
import {decryptSellerIdentity} from '../tradeIns/sellerIdentities';
import {sortDevices, summarizeDevice} from './deviceAdministration';

/**
 * Why each of the server's own tables is not exported. A new one fails the type check until it is
 * listed here or in `SERVER_ENTITY_NAMES`.
 */
export const UNEXPORTED_TABLES: Record<
  Exclude<StoredTableName, ExportEntityName>,
  'secret' | 'internal' | 'exportedOtherwise'
> = {
  sessions: 'secret',
  gatewayCredentials: 'secret',
  deviceSignIns: 'internal',
  formerRoles: 'internal',
  operationResults: 'internal',
  deferredOperations: 'internal',
  documentCounters: 'internal',
  sellerVerifications: 'internal',
  photoTotals: 'internal',
  statementParts: 'internal',
  commits: 'internal',
  journalHeads: 'internal',
  journalEntries: 'internal',
  recoveryReports: 'internal',
  recoveredEntries: 'internal',
  recoveredOperations: 'internal',
  reservedNumbers: 'internal',
  photoContents: 'exportedOtherwise',
  statementContents: 'exportedOtherwise',
};

function getNextCursor(rows: {id: string}[], limit: number): string | null {
  return rows.length < limit ? null : rows[rows.length - 1].id;
}

export async function readExportPage(
  {cipher, pageSize}: ServerContext,
  transaction: TenantTransaction,
  {entityName, cursor}: ExportRequest,
): Promise<ExportPage> {
  const page = {afterId: cursor, limit: pageSize};
  switch (entityName) {
    case 'devices': {
      // One page, because a cursor would reveal a device's id.
      const devices = sortDevices(await transaction.listRows('devices'));
      return {records: devices.map(summarizeDevice), nextCursor: null};
    }
    case 'sellerIdentities': {
      const rows = await transaction.listRows('sellerIdentities', page);
      return {
        records: rows.map(row => ({...decryptSellerIdentity(cipher, transaction.businessId, row)})),
        nextCursor: getNextCursor(rows, pageSize),
      };
    }
    case 'statementRows': {
      // A page holds the rows of one statement.
      const contents = await transaction.listRows('statementContents', {...page, limit: 1});
      return {
        records: contents.flatMap(({id, rows}) =>
          rows.map((row, rowIndex) => ({statementId: id, rowIndex, ...row})),
        ),
        nextCursor: getNextCursor(contents, 1),
      };
    }
    default: {
      const rows = await transaction.listRows(entityName, page);
      return {records: rows.map(row => ({...row})), nextCursor: getNextCursor(rows, pageSize)};
    }
  }
}
