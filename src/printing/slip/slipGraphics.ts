import type {
  SkPaint,
  SkParagraph,
  SkParagraphBuilder,
  SkTypeface,
  SkTypefaceFontProvider,
} from '@shopify/react-native-skia';
import type {Platform, SkiaApi} from '../../platform';
import {FONT_FAMILIES} from '../../assets/fontFamilies';
import {createGlyphFallback} from './glyphFallback';
import {SLIP_LINE_HEIGHT, SLIP_TEXT_STYLES, type SlipTextStyle, type TextAlignment} from './slip';

export type GraphicsPlatform = Pick<Platform, 'loadSkia' | 'readFontBase64'>;

// Values of Skia's enums. Importing the enums would load the native module.
const TEXT_ALIGN_VALUES: Record<TextAlignment, number> = {left: 0, right: 1, center: 2};
const PAINT_STYLE_STROKE = 1;

export const STROKE_WIDTH_DOTS = 2;
const DASH_PATTERN_DOTS = [6, 4];

/** Skia objects that last for the life of the process. */
export interface SlipGraphics {
  skia: SkiaApi;
  framePaint: SkPaint;
  dividerPaint: SkPaint;
  /** Returns `text` as `createParagraph` draws it. */
  replaceMissingGlyphs(text: string): string;
  /** The caller lays the paragraph out and disposes of it. */
  createParagraph(text: string, style: SlipTextStyle, alignment: TextAlignment): SkParagraph;
}

interface Fonts {
  fontProvider: SkTypefaceFontProvider;
  typefaces: SkTypeface[];
}

/** Each weight is a family of its own, so that no platform has to match or synthesize a weight. */
async function loadFonts(skia: SkiaApi, platform: GraphicsPlatform): Promise<Fonts> {
  const fontProvider = skia.TypefaceFontProvider.Make();
  const typefaces: SkTypeface[] = [];
  for (const fontName of ['regular', 'bold', 'fallback'] as const) {
    const fontData = skia.Data.fromBase64(await platform.readFontBase64(fontName));
    const typeface = skia.Typeface.MakeFreeTypeFaceFromData(fontData);
    if (!typeface) {
      throw new Error(`Skia cannot decode the font of fontName ${fontName}`);
    }
    fontProvider.registerFont(typeface, FONT_FAMILIES[fontName]);
    typefaces.push(typeface);
  }
  return {fontProvider, typefaces};
}

function createStrokePaint(skia: SkiaApi): SkPaint {
  const paint = skia.Paint();
  paint.setStyle(PAINT_STYLE_STROKE);
  paint.setStrokeWidth(STROKE_WIDTH_DOTS);
  return paint;
}

function createSlipGraphics(skia: SkiaApi, {fontProvider, typefaces}: Fonts): SlipGraphics {
  const replaceMissingGlyphs = createGlyphFallback(typefaces);
  const dividerPaint = createStrokePaint(skia);
  dividerPaint.setPathEffect(skia.PathEffect.MakeDash(DASH_PATTERN_DOTS, 0));
  // Builders are reused, because the native ParagraphBuilder has no dispose method.
  const builders: Record<string, SkParagraphBuilder> = {};

  function createBuilder(style: SlipTextStyle, alignment: TextAlignment): SkParagraphBuilder {
    const {fontSizeDots, fontWeight} = SLIP_TEXT_STYLES[style];
    const textStyle = {
      // The native default is white.
      color: skia.Color('black'),
      fontFamilies: [FONT_FAMILIES[fontWeight], FONT_FAMILIES.fallback],
      fontSize: fontSizeDots,
      heightMultiplier: SLIP_LINE_HEIGHT,
    };
    return skia.ParagraphBuilder.Make(
      {textAlign: TEXT_ALIGN_VALUES[alignment], textStyle},
      fontProvider,
    );
  }

  return {
    skia,
    framePaint: createStrokePaint(skia),
    dividerPaint,
    replaceMissingGlyphs,
    createParagraph(text, style, alignment) {
      const builder = (builders[`${style} ${alignment}`] ??= createBuilder(style, alignment));
      builder.reset();
      return builder.addText(replaceMissingGlyphs(text)).build();
    },
  };
}

let cachedGraphics: SlipGraphics | undefined;

export async function loadSlipGraphics(platform: GraphicsPlatform): Promise<SlipGraphics> {
  const skia = await platform.loadSkia();
  cachedGraphics ??= createSlipGraphics(skia, await loadFonts(skia, platform));
  return cachedGraphics;
}
