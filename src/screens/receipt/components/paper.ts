/** A preview has the colours of paper in both themes. */
export const PAPER_COLOR = '#FFFFFF';
export const INK_COLOR = '#000000';
export const PAPER_EDGE_COLOR = '#CBD5E1';
