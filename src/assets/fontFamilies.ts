/** The names of the files in `fonts/`, which are also their PostScript names. */
export const FONT_FAMILIES = {
  regular: 'NotoSansBengali-Regular',
  bold: 'NotoSansBengali-Bold',
  /** Symbols, Greek and Arabic for printed documents. `fonts/ToritFallback.txt` describes it. */
  fallback: 'ToritFallback',
} as const;

export type FontName = keyof typeof FONT_FAMILIES;
