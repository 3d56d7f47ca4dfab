import {
  listFilledCells,
  STATEMENT_LAYOUT,
  type ColumnMapping,
  type MappedTable,
  type PaymentProvider,
  type StatementField,
  type TableRow,
} from '@torit/domain';
import {getColumnMappingEntryName} from '../database/databaseFiles';
import {readTableFile, type TableFile, type UnreadableFile} from '../import/readTableFile';
import type {ShopSession} from '../session/shopSession';

interface SavedMapping {
  headerKey: string;
  mapping: ColumnMapping<StatementField>;
}

function getHeaderKey(header: TableRow): string {
  return JSON.stringify(listFilledCells(header).sort());
}

/** Saves the owner's choice of columns for the provider's later files with the same headings. */
export function saveColumnMapping(
  session: ShopSession,
  provider: PaymentProvider,
  {header, mapping}: MappedTable<StatementField>,
): Promise<void> {
  const savedMapping: SavedMapping = {headerKey: getHeaderKey(header), mapping};
  return session.platform.preferences.setItem(
    getColumnMappingEntryName(session.businessId, provider),
    JSON.stringify(savedMapping),
  );
}

/** Opens the file picker. Returns null if the user dismisses it. */
export async function pickStatementFile(
  {platform, businessId}: ShopSession,
  provider: PaymentProvider,
): Promise<TableFile<StatementField> | UnreadableFile | null> {
  const pickedFile = await platform.pickFile();
  const file = pickedFile && (await readTableFile(pickedFile, STATEMENT_LAYOUT));
  const savedJson = await platform.preferences.getItem(
    getColumnMappingEntryName(businessId, provider),
  );
  if (!file || 'error' in file || !savedJson) {
    return file;
  }
  const {headerKey, mapping}: SavedMapping = JSON.parse(savedJson);
  return {
    ...file,
    sheets: file.sheets.map(sheet =>
      getHeaderKey(sheet.header) === headerKey ? {...sheet, mapping} : sheet,
    ),
  };
}
