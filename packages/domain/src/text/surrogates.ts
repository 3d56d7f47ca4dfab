// Not `\p{Cs}`: Babel compiles that to a pattern that also consumes the preceding character.
const SURROGATE_PATTERN = /([\uD800-\uDBFF][\uDC00-\uDFFF])|[\uD800-\uDFFF]/g;

export function removeUnpairedSurrogates(text: string): string {
  return text.replace(SURROGATE_PATTERN, '$1');
}
