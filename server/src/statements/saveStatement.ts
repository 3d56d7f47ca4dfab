import {
  ApiError,
  deriveId,
  MAX_STATEMENT_ROW_COUNT,
  sumBy,
  summarizeStatementRows,
  type StatementSummary,
  type StatementUpload,
} from '@torit/domain';
import {enforceStorageLimit} from '../security/storageLimits';
import {getTimestamp, type ServerContext} from '../serverContext';
import {runWithBusinessLock} from '../shop/businessLock';
import {consumeStatementParts, hashStatementRows} from './statementParts';

function summarizeUpload(
  businessId: string,
  {provider, fileName, rows}: StatementUpload,
  uploadedAt: string,
): StatementSummary {
  if (rows.length > MAX_STATEMENT_ROW_COUNT) {
    throw new ApiError(
      'payload_too_large',
      `row count ${rows.length} exceeds ${MAX_STATEMENT_ROW_COUNT}`,
    );
  }
  const {firstDate, lastDate, rowCount, totalMinor} = summarizeStatementRows(rows);
  if (!Number.isSafeInteger(totalMinor)) {
    throw new ApiError('invalid_request', `rows sum to ${totalMinor}, which is not a safe integer`);
  }
  return {
    id: deriveId(businessId, `statement/${provider}/${hashStatementRows(rows)}`),
    provider,
    fileName,
    firstDate,
    lastDate,
    rowCount,
    totalMinor,
    uploadedAt,
  };
}

/** The id derives from the provider and the rows, so a repeated upload returns the stored statement. */
export function saveStatement(
  {store, clock, storageLimits}: ServerContext,
  businessId: string,
  upload: StatementUpload,
): Promise<StatementSummary> {
  return runWithBusinessLock(store, businessId, async transaction => {
    const leadingRows = await consumeStatementParts(transaction, upload.partHashes ?? []);
    const rows = [...leadingRows, ...upload.rows];
    const summary = summarizeUpload(businessId, {...upload, rows}, getTimestamp(clock));
    const storedSummary = await transaction.getRow('statements', summary.id);
    if (storedSummary) {
      return storedSummary;
    }
    const summaries = [...(await transaction.listRows('statements')), summary];
    const totalRowCount = sumBy(summaries, ({rowCount}) => rowCount);
    enforceStorageLimit(storageLimits, 'statementCount', summaries.length);
    enforceStorageLimit(storageLimits, 'statementRowCount', totalRowCount);
    await transaction.insertRows('statements', [summary]);
    await transaction.insertRows('statementContents', [{id: summary.id, rows}]);
    return summary;
  });
}
