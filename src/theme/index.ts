export * from '../assets/fontFamilies';
export * from './colors';
export * from './metrics';
export * from './styleVariants';
export * from './typography';
export * from './useTheme';
