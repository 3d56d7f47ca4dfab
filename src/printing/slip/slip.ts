import type {PaperWidth} from '../printerSettings';

/** The printable width at 8 dots per millimetre (203 dpi). */
export const SLIP_WIDTH_DOTS: Record<PaperWidth, number> = {'58mm': 384, '80mm': 576};

/** A Bengali headline stroke or vowel sign extends slightly past the edge of its text. */
export const SIDE_MARGIN_DOTS = 2;

/** Below 22 dots, the strokes of Bengali conjuncts merge. */
export const SLIP_TEXT_STYLES = {
  body: {fontSizeDots: 22, fontWeight: 'regular'},
  strong: {fontSizeDots: 22, fontWeight: 'bold'},
  title: {fontSizeDots: 30, fontWeight: 'bold'},
} as const;

export const SLIP_LINE_HEIGHT = 1.4;

export type SlipTextStyle = keyof typeof SLIP_TEXT_STYLES;
export type TextAlignment = 'left' | 'center' | 'right';

/** Text in every block wraps and is never truncated. */
export type SlipBlock =
  | {type: 'text'; text: string; style: SlipTextStyle; alignment: TextAlignment}
  /** `label` at the left edge and `value` at the right edge, on the next line if both do not fit. */
  | {type: 'row'; label: string; value: string; style: SlipTextStyle}
  /** Centred text in a frame. */
  | {type: 'mark'; text: string}
  | {type: 'divider'};

export interface Slip {
  blocks: SlipBlock[];
  paperWidth: PaperWidth;
}

export const DIVIDER_BLOCK: SlipBlock = {type: 'divider'};

export function createTextBlock(text: string, style: SlipTextStyle = 'body'): SlipBlock {
  return {type: 'text', text, style, alignment: 'left'};
}

export function createCenteredBlock(text: string, style: SlipTextStyle = 'body'): SlipBlock {
  return {type: 'text', text, style, alignment: 'center'};
}

/** Returns the text of `blocks`, one line each. */
export function getSlipText(blocks: SlipBlock[]): string {
  return blocks
    .filter(block => block.type !== 'divider')
    .map(block => (block.type === 'row' ? `${block.label} ${block.value}` : block.text))
    .join('\n');
}
