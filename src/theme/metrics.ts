export const SPACING = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24} as const;

export const RADII = {badge: 8, field: 12, button: 16, card: 20, sheet: 28} as const;

export const MIN_TOUCH_SIZE = 48;
export const MAX_CONTENT_WIDTH = 720;
export const TABLET_MIN_WIDTH = 768;

// Bengali vowel signs are clipped below a line height of 1.4.
export const TEXT_SIZES = {
  caption: {fontSize: 12, lineHeight: 18},
  small: {fontSize: 13, lineHeight: 20},
  label: {fontSize: 14, lineHeight: 20},
  body: {fontSize: 15, lineHeight: 22},
  heading: {fontSize: 17, lineHeight: 26},
  title: {fontSize: 20, lineHeight: 30},
  display: {fontSize: 32, lineHeight: 46},
} as const;

export type TextSize = keyof typeof TEXT_SIZES;
