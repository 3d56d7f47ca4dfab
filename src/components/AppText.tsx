import type {ReactNode} from 'react';
import {Text, type TextProps, type TextStyle} from 'react-native';
import {
  createStylesHook,
  createStyleVariants,
  FONT_FAMILIES,
  TEXT_SIZES,
  type ColorName,
  type TextSize,
} from '../theme';

interface AppTextProps extends TextProps {
  size?: TextSize;
  isBold?: boolean;
  color?: ColorName;
  align?: TextStyle['textAlign'];
  'aria-live'?: 'polite';
}

export function AppText({
  size = 'body',
  isBold = false,
  color = 'textPrimary',
  align,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const colorStyles = useColorStyles();
  return (
    <Text
      {...textProps}
      // Unlike View, Text does not pass `aria-live` to the system.
      accessibilityLiveRegion={textProps['aria-live']}
      style={[
        TEXT_SIZES[size],
        isBold ? fontStyles.bold : fontStyles.regular,
        colorStyles[color],
        align && {textAlign: align},
        style,
      ]}
    />
  );
}

const fontStyles = createStyleVariants(FONT_FAMILIES, fontFamily => ({fontFamily}));
const useColorStyles = createStylesHook(colors => createStyleVariants(colors, color => ({color})));
