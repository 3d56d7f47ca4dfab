import type {BuiltInCategory} from '@torit/domain';

const DARK_SLATE = '#1E293B';
const SLATE = '#475569';
const LIGHT_SLATE = '#CBD5E1';
const WHITE = '#FFFFFF';
const AMBER = '#FBBF24';

/** Four shades of one hue, from lightest to darkest. */
interface Palette {
  background: string;
  light: string;
  medium: string;
  dark: string;
}

const PALETTES: Record<BuiltInCategory, Palette> = {
  phone: {background: '#EEF2FF', light: '#C7D2FE', medium: '#818CF8', dark: '#4F46E5'},
  laptop: {background: '#F0F9FF', light: '#BAE6FD', medium: '#38BDF8', dark: '#0369A1'},
  tablet: {background: '#F0FDFA', light: '#99F6E4', medium: '#2DD4BF', dark: '#0F766E'},
  audio: {background: '#FFF1F2', light: '#FECDD3', medium: '#FB7185', dark: '#E11D48'},
  wearable: {background: '#F5F3FF', light: '#DDD6FE', medium: '#A78BFA', dark: '#7C3AED'},
  charger: {background: '#FFFBEB', light: '#FDE68A', medium: '#FBBF24', dark: '#D97706'},
  accessory: {background: '#ECFDF5', light: '#A7F3D0', medium: '#34D399', dark: '#047857'},
  other: {background: '#FFF7ED', light: '#FED7AA', medium: '#FB923C', dark: '#EA580C'},
};

function drawRectangle(
  x: number,
  y: number,
  width: number,
  height: number,
  radius: number,
  fill: string,
): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
}

function drawCircle(centerX: number, centerY: number, radius: number, fill: string): string {
  return `<circle cx="${centerX}" cy="${centerY}" r="${radius}" fill="${fill}"/>`;
}

function fillPath(pathData: string, fill: string): string {
  return `<path d="${pathData}" fill="${fill}"/>`;
}

function strokePath(pathData: string, width: number, stroke: string): string {
  return `<path d="${pathData}" fill="none" stroke="${stroke}" stroke-width="${width}" stroke-linecap="round"/>`;
}

/** Draws a display that shows a sun above waves. An illustration has at most one. */
function drawScreen(
  x: number,
  y: number,
  width: number,
  height: number,
  radius: number,
  palette: Palette,
): string {
  return `<clipPath id="screen">${drawRectangle(x, y, width, height, radius, WHITE)}</clipPath>
    <g clip-path="url(#screen)">
      ${drawRectangle(x, y, width, height, 0, palette.dark)}
      ${drawCircle(x + width * 0.66, y + height * 0.34, 12, AMBER)}
      <g transform="translate(${x} ${y}) scale(${width / 100} ${height / 100})">
        ${fillPath('M0 60Q25 42 52 58T100 54V100H0Z', palette.medium)}
        ${fillPath('M0 78Q28 92 56 77T100 76V100H0Z', palette.background)}
      </g>
    </g>`;
}

/** The shapes of each illustration, back to front, on a 240 × 240 canvas. */
const SHAPE_BUILDERS: Record<BuiltInCategory, (palette: Palette) => string[]> = {
  phone: palette => [
    drawRectangle(60, 42, 74, 146, 15, palette.medium),
    ...[60, 79, 98].flatMap(y => [
      drawCircle(77, y, 8, palette.background),
      drawCircle(77, y, 5.5, DARK_SLATE),
    ]),
    drawCircle(93, 60, 2.5, AMBER),
    drawRectangle(177, 90, 5, 22, 2, SLATE),
    drawRectangle(104, 52, 76, 148, 15, DARK_SLATE),
    drawScreen(108, 56, 68, 140, 11, palette),
    drawCircle(142, 64, 2.8, DARK_SLATE),
    drawRectangle(131, 189, 22, 2.5, 1.25, SLATE),
  ],
  laptop: palette => [
    drawRectangle(46, 64, 148, 104, 9, DARK_SLATE),
    drawScreen(52, 71, 136, 86, 3, palette),
    drawCircle(120, 67.6, 1.4, LIGHT_SLATE),
    fillPath('M28 163H212V166Q212 177 200 177H40Q28 177 28 166Z', SLATE),
    fillPath('M102 163H138Q138 169 132 169H108Q102 169 102 163Z', LIGHT_SLATE),
  ],
  tablet: palette => [
    drawRectangle(54, 46, 114, 150, 13, DARK_SLATE),
    drawScreen(61, 53, 100, 136, 7, palette),
    drawCircle(111, 49.6, 1.4, LIGHT_SLATE),
    fillPath('M177 74a5 5 0 0 1 10 0V168H177Z', SLATE),
    fillPath('M177 168H187L182 184Z', DARK_SLATE),
    drawRectangle(177, 82, 10, 4, 0, AMBER),
  ],
  audio: palette => [
    strokePath('M64 140V112a56 56 0 0 1 112 0V140', 8, SLATE),
    strokePath('M74 80a56 56 0 0 1 92 0', 16, DARK_SLATE),
    drawRectangle(48, 126, 36, 56, 17, palette.dark),
    drawRectangle(156, 126, 36, 56, 17, palette.dark),
    drawRectangle(70, 118, 25, 72, 12, DARK_SLATE),
    drawRectangle(145, 118, 25, 72, 12, DARK_SLATE),
    strokePath('M108 147V161M120 138V170M132 144V164', 6, palette.medium),
  ],
  wearable: palette => [
    drawRectangle(94, 32, 52, 176, 16, palette.dark),
    ...[182, 195].map(y => drawCircle(120, y, 3, palette.light)),
    drawRectangle(158, 98, 11, 20, 4, SLATE),
    drawRectangle(78, 70, 84, 100, 25, SLATE),
    drawRectangle(82, 74, 76, 92, 21, DARK_SLATE),
    strokePath('M120 93a27 27 0 1 1 -27 27', 6, palette.medium),
    strokePath('M120 120V105M120 120L131 127', 4.5, WHITE),
    drawCircle(120, 120, 4, AMBER),
  ],
  charger: palette => [
    ...[98, 132].map(x => drawRectangle(x, 42, 10, 42, 5, SLATE)),
    drawRectangle(76, 76, 88, 116, 20, DARK_SLATE),
    fillPath('M127 92L102 128H117L112 154L138 117H123Z', palette.medium),
    drawRectangle(105, 167, 30, 11, 5.5, LIGHT_SLATE),
    drawRectangle(111, 171, 18, 3, 1.5, palette.dark),
  ],
  accessory: palette => [
    strokePath(
      'M68 108V164a17.5 17.5 0 0 0 35 0V82a17 17 0 0 1 34 0V164a17.5 17.5 0 0 0 35 0V124',
      8,
      palette.dark,
    ),
    drawRectangle(57, 52, 22, 24, 2, SLATE),
    ...[61, 70].map(x => drawRectangle(x, 58, 5, 5, 1, WHITE)),
    drawRectangle(52, 72, 32, 42, 8, DARK_SLATE),
    drawRectangle(52, 80, 32, 4, 0, palette.medium),
    drawRectangle(164, 76, 16, 22, 5, SLATE),
    drawRectangle(159, 92, 26, 38, 8, DARK_SLATE),
    drawRectangle(159, 100, 26, 4, 0, palette.medium),
  ],
  other: palette => [
    fillPath('M120 50L184 83V158L120 192L56 158V83Z', palette.medium),
    fillPath('M120 50L184 83L120 116L56 83Z', AMBER),
    fillPath('M120 116L184 83V158L120 192Z', palette.dark),
    fillPath('M143 61.9L159 70.1L95 103.1V128L79 119.7V94.9Z', palette.background),
    strokePath('M150 154L172 142.5M150 163L164 155.7', 3.5, palette.background),
  ],
};

/** Returns a square SVG document that scales to its container. */
export function drawIllustration(category: BuiltInCategory): string {
  const palette = PALETTES[category];
  const shapes = [
    drawRectangle(0, 0, 240, 240, 0, palette.background),
    drawCircle(120, 120, 98, palette.light),
    ...SHAPE_BUILDERS[category](palette),
  ];
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 240 240">${shapes.join('')}</svg>`;
}
