import {DARK_COLORS, LIGHT_COLORS, TONE_COLOR_NAMES} from './colors';

/** WCAG 2 relative luminance of a `#RRGGBB` colour. */
function calculateLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5]
    .map(offset => parseInt(color.slice(offset, offset + 2), 16) / 255)
    .map(channel => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrastRatio(...colors: string[]) {
  const luminances = colors.map(color => calculateLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

const TEXT_AND_BACKGROUND_NAMES = [
  ...Object.values(TONE_COLOR_NAMES).flatMap(({text, tint}) =>
    [tint, 'surface', 'screenBackground'].map(background => [text, background]),
  ),
  ...['accentFill', 'confirmFill', 'dangerFill'].map(background => ['textOnFill', background]),
  ['textPrimary', 'surfaceVariant'],
  ['inverseText', 'inverseSurface'],
  ['inverseAccentText', 'inverseSurface'],
];

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('%s theme', (_themeName, colors) => {
  test.each(TEXT_AND_BACKGROUND_NAMES)(
    '%s on %s has a contrast of at least 4.5',
    (textName, backgroundName) => {
      expect(
        calculateContrastRatio(colors[textName], colors[backgroundName]),
      ).toBeGreaterThanOrEqual(4.5);
    },
  );
});
