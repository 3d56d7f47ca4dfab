export const SPACING = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24} as const;

export const RADII = {badge: 8, field: 12, button: 16, card: 20, sheet: 28} as const;

export const MIN_TOUCH_SIZE = 48;
export const MAX_CONTENT_WIDTH = 720;
export const TABLET_MIN_WIDTH = 768;
