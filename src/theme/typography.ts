import {StyleSheet, type TextStyle} from 'react-native';

/**
 * Android, iOS and browsers all centre a font's ascent and descent in the line. Noto Sans Bengali's
 * are 0.917 and 0.408 em, so that centre is 0.25 em above the baseline. The centre of its letters is
 * at 0.31 em, and that of its Latin capitals and digits at 0.36 em.
 */
const GLYPH_OFFSET_EM = 0.08;

interface TextMetrics {
  fontSize: number;
  lineHeight: number;
}

/** Returns whole dp, because iOS blurs a view that lies between pixels. */
function calculateGlyphOffset(fontSize: number): number {
  return Math.round(fontSize * GLYPH_OFFSET_EM);
}

/** A translation changes no layout, clips no vowel sign and is ignored in nested text. */
function centerGlyphs(metrics: TextMetrics): TextMetrics & Pick<TextStyle, 'transform'> {
  return {...metrics, transform: [{translateY: calculateGlyphOffset(metrics.fontSize)}]};
}

// Bengali vowel signs are clipped below a line height of 1.4.
export const TEXT_SIZES = StyleSheet.create({
  caption: centerGlyphs({fontSize: 12, lineHeight: 18}),
  small: centerGlyphs({fontSize: 13, lineHeight: 20}),
  label: centerGlyphs({fontSize: 14, lineHeight: 20}),
  body: centerGlyphs({fontSize: 15, lineHeight: 22}),
  heading: centerGlyphs({fontSize: 17, lineHeight: 26}),
  title: centerGlyphs({fontSize: 20, lineHeight: 30}),
  display: centerGlyphs({fontSize: 32, lineHeight: 46}),
});

export type TextSize = keyof typeof TEXT_SIZES;

/** Omits `lineHeight`, which moves the text of a single-line field off centre on iOS. */
export function getInputTextStyle(size: TextSize): TextStyle {
  const {fontSize, transform} = TEXT_SIZES[size];
  // Android's font padding would add an offset of its own.
  return {fontSize, transform, includeFontPadding: false};
}

/** For text with a background of its own, which a translation would move with the glyphs. */
export function getFilledTextStyle(size: TextSize, paddingVertical: number): TextStyle {
  const offset = calculateGlyphOffset(TEXT_SIZES[size].fontSize);
  return {
    transform: [{translateY: 0}],
    paddingTop: paddingVertical + offset,
    paddingBottom: paddingVertical - offset,
  };
}
