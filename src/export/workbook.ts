import escapeHtml from 'escape-html';
import {strToU8, zipSync} from 'fflate';

const CONTENT_TYPE_PREFIX = 'application/vnd.openxmlformats-officedocument.spreadsheetml';
export const XLSX_MIME_TYPE = `${CONTENT_TYPE_PREFIX}.sheet`;

const PACKAGE_NAMESPACE = 'http://schemas.openxmlformats.org/package/2006';
const SPREADSHEET_NAMESPACE = 'http://schemas.openxmlformats.org/spreadsheetml/2006/main';
const RELATIONSHIP_NAMESPACE =
  'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const DAY_MS = 24 * 60 * 60_000;
const SPREADSHEET_EPOCH_MS = Date.parse('1899-12-30');

/** Style 1 has the built-in format for a date with its time, and style 2 the one for text. */
const STYLES_XML = `<styleSheet xmlns="${SPREADSHEET_NAMESPACE}">
  <fonts count="1"><font><sz val="11"/><name val="Calibri"/></font></fonts>
  <fills count="1"><fill><patternFill patternType="none"/></fill></fills>
  <borders count="1"><border/></borders>
  <cellStyleXfs count="1"><xf numFmtId="0"/></cellStyleXfs>
  <cellXfs count="3">
    <xf numFmtId="0"/>
    <xf numFmtId="22" applyNumberFormat="1"/>
    <xf numFmtId="49" applyNumberFormat="1"/>
  </cellXfs>
  <cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>
</styleSheet>`;

/** The UTC time of a `Date` is the time that its cell shows. */
type WorkbookCell = string | number | Date | null;

interface WorkbookPart {
  /** Relative to the directory `xl`. */
  path: string;
  partType: string;
  xml: string;
}

function formatColumnLetters(columnIndex: number): string {
  const prefix = columnIndex < 26 ? '' : formatColumnLetters(Math.floor(columnIndex / 26) - 1);
  return prefix + String.fromCharCode('A'.charCodeAt(0) + (columnIndex % 26));
}

function buildCellXml(cell: WorkbookCell, address: string): string {
  if (cell instanceof Date) {
    return `<c r="${address}" s="1"><v>${(cell.getTime() - SPREADSHEET_EPOCH_MS) / DAY_MS}</v></c>`;
  }
  if (typeof cell === 'string') {
    return `<c r="${address}" t="inlineStr"><is><t>${escapeHtml(cell)}</t></is></c>`;
  }
  return cell === null ? `<c r="${address}"/>` : `<c r="${address}"><v>${cell}</v></c>`;
}

function buildSheetXml(rows: WorkbookCell[][]): string {
  const rowElements = rows.map((cells, rowIndex) => {
    const cellElements = cells.map((cell, columnIndex) =>
      buildCellXml(cell, `${formatColumnLetters(columnIndex)}${rowIndex + 1}`),
    );
    return `<row r="${rowIndex + 1}">${cellElements.join('')}</row>`;
  });
  // Every column has the text format, so that digits typed into it stay as they are.
  return `<worksheet xmlns="${SPREADSHEET_NAMESPACE}">
    <cols><col min="1" max="26" width="20" customWidth="1" style="2"/></cols>
    <sheetData>${rowElements.join('')}</sheetData>
  </worksheet>`;
}

function buildWorkbookXml(sheetNames: string[]): string {
  const sheetElements = sheetNames.map(
    (name, index) =>
      `<sheet name="${escapeHtml(name)}" sheetId="${index + 1}" r:id="rId${index + 1}"/>`,
  );
  return `<workbook xmlns="${SPREADSHEET_NAMESPACE}" xmlns:r="${RELATIONSHIP_NAMESPACE}">
    <sheets>${sheetElements.join('')}</sheets>
  </workbook>`;
}

function buildRelationshipsXml(targets: Omit<WorkbookPart, 'xml'>[]): string {
  const elements = targets.map(
    ({path, partType}, index) =>
      `<Relationship Id="rId${index + 1}" Type="${RELATIONSHIP_NAMESPACE}/${partType}" Target="${path}"/>`,
  );
  return `<Relationships xmlns="${PACKAGE_NAMESPACE}/relationships">${elements.join('')}</Relationships>`;
}

function buildContentTypesXml(parts: WorkbookPart[]): string {
  const elements = parts.map(
    ({path, partType}) =>
      `<Override PartName="/xl/${path}" ContentType="${CONTENT_TYPE_PREFIX}.${partType}+xml"/>`,
  );
  return `<Types xmlns="${PACKAGE_NAMESPACE}/content-types">
    <Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
    <Default Extension="xml" ContentType="application/xml"/>
    ${elements.join('')}
  </Types>`;
}

/** Returns an .xlsx file. Rows and cells can be sparse arrays. */
export function buildWorkbook(
  rowsBySheetName: Record<string, WorkbookCell[][]>,
): Uint8Array<ArrayBuffer> {
  const childParts: WorkbookPart[] = [
    ...Object.values(rowsBySheetName).map((rows, index) => ({
      path: `worksheets/sheet${index + 1}.xml`,
      partType: 'worksheet',
      xml: buildSheetXml(rows),
    })),
    {path: 'styles.xml', partType: 'styles', xml: STYLES_XML},
  ];
  const workbookXml = buildWorkbookXml(Object.keys(rowsBySheetName));
  const parts = [{path: 'workbook.xml', partType: 'sheet.main', xml: workbookXml}, ...childParts];
  const entries = [
    ['[Content_Types].xml', buildContentTypesXml(parts)],
    ['_rels/.rels', buildRelationshipsXml([{path: 'xl/workbook.xml', partType: 'officeDocument'}])],
    ['xl/_rels/workbook.xml.rels', buildRelationshipsXml(childParts)],
    ...parts.map(({path, xml}) => [`xl/${path}`, xml]),
  ];
  return new Uint8Array(
    zipSync(Object.fromEntries(entries.map(([path, xml]) => [path, strToU8(xml)]))),
  );
}
