/** The names of the files in `fonts/`, which are also their PostScript names. */
export const FONT_FAMILIES = {
  regular: 'NotoSansBengali-Regular',
  bold: 'NotoSansBengali-Bold',
} as const;
