import type {SkTypeface} from '@shopify/react-native-skia';

const NON_ASCII_PATTERN = /[^\n -~]/gu;
const WHITESPACE_PATTERN = /\s/;
/** Control and format characters, combining marks, and pictographs such as emoji and flags. */
const OMISSIBLE_PATTERN = /[\p{Cc}\p{Cf}\p{M}\p{Sk}\p{So}]/u;
/** A base character with its combining marks and joiners. */
const CLUSTER_PATTERN = /.[\p{M}\p{Cf}]+/gu;

/**
 * Returns a function that replaces each character that no typeface has, which would print as a box:
 * by its compatibility form ("㎜" by "mm") if there is one, by nothing if it is a pictograph or
 * invisible, and otherwise by a question mark.
 */
export function createGlyphFallback(typefaces: SkTypeface[]): (text: string) => string {
  const isDrawableByCluster = new Map<string, boolean>();

  /** Skia draws a whole cluster from one typeface. */
  function isDrawable(cluster: string): boolean {
    const hasGlyphs = (typeface: SkTypeface): boolean =>
      !typeface.getGlyphIDs(cluster, [...cluster].length).includes(0);
    const result = isDrawableByCluster.get(cluster) ?? typefaces.some(hasGlyphs);
    isDrawableByCluster.set(cluster, result);
    return result;
  }

  function replaceCharacter(character: string): string {
    if (isDrawable(character)) {
      return character;
    }
    const compatibilityForm = character.normalize('NFKC');
    if ([...compatibilityForm].every(isDrawable)) {
      return compatibilityForm;
    }
    if (WHITESPACE_PATTERN.test(character)) {
      return ' ';
    }
    return OMISSIBLE_PATTERN.test(character) ? '' : '?';
  }

  return text =>
    text
      .replace(NON_ASCII_PATTERN, replaceCharacter)
      .replace(CLUSTER_PATTERN, cluster => (isDrawable(cluster) ? cluster : cluster[0]));
}
