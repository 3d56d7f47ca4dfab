/**
 * Both decoders report UPC-A as EAN-13 with a leading zero. This returns the 12 digits that are
 * printed under such a code.
 */
export function normalizeEan13(digits: string): string {
  return digits.replace(/^0/, '');
}
