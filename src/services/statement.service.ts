import {
  ApiError,
  LIMITS,
  STATEMENT_PART_LIMITS,
  type PaymentProvider,
  type Statement,
  type StatementPartResponse,
  type StatementRow,
  type StatementSummary,
  type StatementUpload,
} from '@torit/domain';
import {strToU8} from 'fflate';
import type {ShopSession} from '../session/shopSession';
import {BASE_TIMEOUT_MS} from '../sync/apiClient';

const STATEMENTS_PATH = '/reconciliation/statements';
const PARTS_PATH = '/reconciliation/statement-parts';
const DEFAULT_FILE_NAME = 'statement.csv';
/** About 65 bytes of JSON at 100 kbit/s. */
const DOWNLOAD_MS_PER_ROW = 5;

function splitRows(rows: StatementRow[]): {parts: StatementRow[][]; remainingRows: StatementRow[]} {
  const {byteCount: maxByteCount, rowCount: maxRowCount} = STATEMENT_PART_LIMITS;
  const parts: StatementRow[][] = [];
  let remainingRows: StatementRow[] = [];
  let byteCount = 0;
  for (const row of rows) {
    const rowByteCount = strToU8(`${JSON.stringify(row)},`).length;
    if (byteCount + rowByteCount > maxByteCount || remainingRows.length === maxRowCount) {
      parts.push(remainingRows);
      remainingRows = [];
      byteCount = 0;
    }
    remainingRows.push(row);
    byteCount += rowByteCount;
  }
  return {parts, remainingRows};
}

/** Sends a large statement in parts. The server stores the statement only with the last request. */
export async function uploadStatement(
  {apiClient}: ShopSession,
  upload: StatementUpload,
): Promise<StatementSummary> {
  const {parts, remainingRows} = splitRows(upload.rows);
  if (parts.length > STATEMENT_PART_LIMITS.partCount) {
    throw new ApiError(
      'payload_too_large',
      `part count ${parts.length} exceeds ${STATEMENT_PART_LIMITS.partCount}`,
    );
  }
  const partHashes: string[] = [];
  for (const [partIndex, rows] of parts.entries()) {
    const path = `${PARTS_PATH}/${partIndex}`;
    const {partHash} = await apiClient.sendRequest<StatementPartResponse>('PUT', path, {rows});
    partHashes.push(partHash);
  }
  const fileName = upload.fileName.trim().slice(0, LIMITS.nameLength) || DEFAULT_FILE_NAME;
  const body: StatementUpload = {...upload, fileName, partHashes, rows: remainingRows};
  return apiClient.sendRequest('POST', STATEMENTS_PATH, body);
}

/** Returns the statements of `provider`, newest first. */
export async function fetchStatementSummaries(
  {apiClient}: ShopSession,
  provider: PaymentProvider,
): Promise<StatementSummary[]> {
  const {statements} = await apiClient.sendRequest<{statements: StatementSummary[]}>(
    'GET',
    STATEMENTS_PATH,
  );
  return statements.filter(statement => statement.provider === provider);
}

export function fetchStatement(
  {apiClient}: ShopSession,
  {id, rowCount}: StatementSummary,
): Promise<Statement> {
  const timeoutMs = BASE_TIMEOUT_MS + rowCount * DOWNLOAD_MS_PER_ROW;
  return apiClient.sendRequest('GET', `${STATEMENTS_PATH}/${id}`, undefined, timeoutMs);
}

export function deleteStatement({apiClient}: ShopSession, statementId: string): Promise<void> {
  return apiClient.sendRequest('DELETE', `${STATEMENTS_PATH}/${statementId}`);
}
