import {
  createStatementError,
  LIMITS,
  type ColumnMapping,
  type PaymentProvider,
  type StatementError,
} from '@torit/domain';
import {getColumnMappingEntryName} from '../database/databaseFiles';
import type {PickedFile} from '../platform/files';
import type {ShopSession} from '../session/shopSession';

// The MIME type is no guide: Android reports many CSV files as `application/vnd.ms-excel`.
const NON_CSV_EXTENSION_PATTERN = /\.(xls[xmb]?|ods|numbers|pdf|docx?|zip|jpe?g|png|heic)$/i;

export interface StatementFile {
  fileName: string;
  csvText: string;
  /** The columns that the owner last chose for the provider. */
  savedMapping?: ColumnMapping;
}

export interface UnreadableFile {
  fileName: string;
  error: StatementError;
}

export function saveColumnMapping(
  session: ShopSession,
  provider: PaymentProvider,
  mapping: ColumnMapping,
): Promise<void> {
  return session.platform.preferences.setItem(
    getColumnMappingEntryName(session.businessId, provider),
    JSON.stringify(mapping),
  );
}

async function readCsvText(file: PickedFile): Promise<string | StatementError> {
  if (NON_CSV_EXTENSION_PATTERN.test(file.fileName)) {
    return createStatementError('not_csv');
  }
  if (file.sizeBytes !== null && file.sizeBytes > LIMITS.statementBytes) {
    return createStatementError('file_too_large');
  }
  return file.readText().catch(() => createStatementError('not_utf8'));
}

/** Opens the file picker. Returns null if the user dismisses it. */
export async function pickStatementFile(
  session: ShopSession,
  provider: PaymentProvider,
): Promise<StatementFile | UnreadableFile | null> {
  const file = await session.platform.pickFile();
  if (!file) {
    return null;
  }
  const {fileName} = file;
  const content = await readCsvText(file);
  if (typeof content !== 'string') {
    return {fileName, error: content};
  }
  const mappingJson = await session.platform.preferences.getItem(
    getColumnMappingEntryName(session.businessId, provider),
  );
  return {
    fileName,
    csvText: content,
    savedMapping: mappingJson ? JSON.parse(mappingJson) : undefined,
  };
}
