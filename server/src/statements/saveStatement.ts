import {createHash} from 'node:crypto';
import {
  ApiError,
  deriveId,
  summarizeStatementRows,
  type StatementSummary,
  type StatementUpload,
} from '@torit/domain';
import {getTimestamp, type ServerContext} from '../serverContext';
import {runWithBusinessLock} from '../shop/businessLock';

function summarizeUpload(
  businessId: string,
  {provider, fileName, rows}: StatementUpload,
  uploadedAt: string,
): StatementSummary {
  const contentHash = createHash('sha256').update(JSON.stringify(rows)).digest('hex');
  const {firstDate, lastDate, rowCount, totalMinor} = summarizeStatementRows(rows);
  if (!Number.isSafeInteger(totalMinor)) {
    throw new ApiError('invalid_request', `rows sum to ${totalMinor}, which is not a safe integer`);
  }
  return {
    id: deriveId(businessId, `statement/${provider}/${contentHash}`),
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
  {store, clock}: ServerContext,
  businessId: string,
  upload: StatementUpload,
): Promise<StatementSummary> {
  const summary = summarizeUpload(businessId, upload, getTimestamp(clock));
  return runWithBusinessLock(store, businessId, async transaction => {
    const storedSummary = await transaction.getRow('statements', summary.id);
    if (storedSummary) {
      return storedSummary;
    }
    await transaction.insertRows('statements', [summary]);
    await transaction.insertRows('statementContents', [{id: summary.id, rows: upload.rows}]);
    return summary;
  });
}
