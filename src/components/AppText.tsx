import type {ReactNode} from 'react';
import {Text, type TextProps, type TextStyle} from 'react-native';
import {FONT_FAMILIES, TEXT_SIZES, useTheme, type ColorName, type TextSize} from '../theme';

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
  const {colors} = useTheme();
  const fontFamily = isBold ? FONT_FAMILIES.bold : FONT_FAMILIES.regular;
  return (
    <Text
      {...textProps}
      // Unlike View, Text does not pass `aria-live` to the system.
      accessibilityLiveRegion={textProps['aria-live']}
      style={[TEXT_SIZES[size], {fontFamily, color: colors[color], textAlign: align}, style]}
    />
  );
}
