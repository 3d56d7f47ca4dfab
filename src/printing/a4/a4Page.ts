import type {TextAlignment} from '../slip/slip';

export const A4_LINE_HEIGHT = 1.45;
export const A4_CELL_PADDING_POINTS = 2;
export const A4_SECTION_GAP_POINTS = 8;

export interface A4Cell {
  /** May contain line feeds. */
  text: string;
  /** The cells of a row total 100. */
  widthPct: number;
  alignment: TextAlignment;
  fontSizePoints: number;
  isBold: boolean;
  hasBorder: boolean;
}

export type A4Row = A4Cell[];

/** A section with `headerRows` is a table, which repeats them on each page. */
export interface A4Section {
  headerRows?: A4Row[];
  rows: A4Row[];
  /** Keeps the section from beginning a page, by moving the content before it along. */
  isKeptWithPrevious?: boolean;
}

/** The first line of every printed page. */
export interface A4PageHeader {
  /** The page number and the page count follow it. */
  text: string;
  /** The digits 0 to 9 of the document's language. */
  digits: string;
}

/** The one description of a page, which both the PDF's HTML and the preview render. */
export type A4Page = A4Section[];

export function createCell(text: string, overrides: Partial<A4Cell> = {}): A4Cell {
  return {
    text,
    widthPct: 100,
    alignment: 'left',
    fontSizePoints: 9,
    isBold: false,
    hasBorder: false,
    ...overrides,
  };
}
