import {
  LIMITS,
  type PaymentProvider,
  type Statement,
  type StatementSummary,
  type StatementUpload,
} from '@torit/domain';
import type {ShopSession} from '../session/shopSession';
import {BASE_TIMEOUT_MS} from '../sync/apiClient';

const STATEMENTS_PATH = '/reconciliation/statements';
const DEFAULT_FILE_NAME = 'statement.csv';
/** About 65 bytes of JSON at 100 kbit/s. */
const DOWNLOAD_MS_PER_ROW = 5;

export function uploadStatement(
  {apiClient}: ShopSession,
  upload: StatementUpload,
): Promise<StatementSummary> {
  const fileName = upload.fileName.trim().slice(0, LIMITS.nameLength) || DEFAULT_FILE_NAME;
  return apiClient.sendRequest('POST', STATEMENTS_PATH, {...upload, fileName});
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
