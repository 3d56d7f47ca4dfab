import type {Language} from '@torit/domain';
import type {Platform} from '../../platform';
import type {SharedFile} from '../../platform/files';
import type {DocumentField} from '../../printing/documents/documentText';

/** `digits` is text that a Bengali PDF shows in Bengali digits, such as a BIN. */
type ColumnType = 'text' | 'digits' | 'date' | 'number' | 'amount';

/** `pdfWidth` is relative to the section's other columns. With 0, the column is in the CSV only. */
export const COLUMNS = {
  invoiceNo: {type: 'text', pdfWidth: 80},
  creditNoteNo: {type: 'text', pdfWidth: 92},
  date: {type: 'date', pdfWidth: 50},
  invoiceDate: {type: 'date', pdfWidth: 50},
  branch: {type: 'text', pdfWidth: 0},
  buyerName: {type: 'text', pdfWidth: 72},
  buyerBin: {type: 'digits', pdfWidth: 66},
  buyerPhone: {type: 'digits', pdfWidth: 60},
  buyerAddress: {type: 'text', pdfWidth: 140},
  description: {type: 'text', pdfWidth: 120},
  serial: {type: 'text', pdfWidth: 90},
  sellUnit: {type: 'text', pdfWidth: 27},
  qty: {type: 'number', pdfWidth: 31},
  discountMinor: {type: 'amount', pdfWidth: 0},
  taxableMinor: {type: 'amount', pdfWidth: 62},
  vatRatePct: {type: 'number', pdfWidth: 34},
  vatMinor: {type: 'amount', pdfWidth: 54},
  totalMinor: {type: 'amount', pdfWidth: 62},
  remarks: {type: 'text', pdfWidth: 50},
  reason: {type: 'text', pdfWidth: 70},
} satisfies Record<string, {type: ColumnType; pdfWidth: number}>;

export type ColumnName = keyof typeof COLUMNS;

const TAX_COLUMNS = ['taxableMinor', 'vatRatePct', 'vatMinor', 'totalMinor'] as const;

export const SECTION_NAMES = ['register', 'vatByRate', 'creditNotes', 'largeInvoices'] as const;
export type SectionName = (typeof SECTION_NAMES)[number];

export const SECTION_COLUMNS: Record<SectionName, ColumnName[]> = {
  register: [
    'invoiceNo',
    'date',
    'branch',
    'buyerName',
    'buyerBin',
    'description',
    'serial',
    'sellUnit',
    'qty',
    'discountMinor',
    ...TAX_COLUMNS,
    'remarks',
  ],
  vatByRate: ['description', 'vatRatePct', 'taxableMinor', 'vatMinor', 'totalMinor'],
  creditNotes: [
    'creditNoteNo',
    'date',
    'branch',
    'invoiceNo',
    'invoiceDate',
    'buyerName',
    'description',
    'qty',
    ...TAX_COLUMNS,
    'reason',
    'remarks',
  ],
  largeInvoices: [
    'invoiceNo',
    'date',
    'branch',
    'buyerName',
    'buyerAddress',
    'buyerBin',
    'buyerPhone',
    'taxableMinor',
    'vatMinor',
    'totalMinor',
  ],
};

type CellValue = string | number;

export type WorksheetRow = Partial<Record<ColumnName, CellValue | null>> & {isTotal?: boolean};

export type CellFormatters = Record<ColumnType, (value: CellValue) => string>;

export function formatCell(
  row: WorksheetRow,
  columnName: ColumnName,
  formatters: CellFormatters,
): string {
  const value = row[columnName] ?? null;
  return value === null ? '' : formatters[COLUMNS[columnName].type](value);
}

export interface WorksheetOptions {
  platform: Platform;
  language: Language;
  /** The output path without an extension. */
  basePath: string;
  /** Identify the business and the month, under the title. */
  headerFields: DocumentField[];
}

/** Writes one file format. Each call must finish before the next one starts. */
export interface WorksheetWriter {
  startSection(sectionName: SectionName): Promise<void>;
  appendRows(rows: WorksheetRow[]): Promise<void>;
  finishFiles(): Promise<SharedFile[]>;
}

/** Returns a writer that passes each call to all of `writers`. */
export function combineWriters(writers: WorksheetWriter[]): WorksheetWriter {
  return {
    async startSection(sectionName) {
      for (const writer of writers) {
        await writer.startSection(sectionName);
      }
    },
    async appendRows(rows) {
      for (const writer of writers) {
        await writer.appendRows(rows);
      }
    },
    finishFiles: async () =>
      (await Promise.all(writers.map(writer => writer.finishFiles()))).flat(),
  };
}
