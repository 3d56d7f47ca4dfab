import type {ReactNode} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {createStyleVariants, SPACING} from '../theme';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof SPACING;
  /** Takes the remaining space of the parent. */
  isFlexible?: boolean;
}

export function Column({gap, isFlexible, style, ...viewProps}: LayoutProps): ReactNode {
  return (
    <View {...viewProps} style={[gap && gapStyles[gap], isFlexible && styles.flexible, style]} />
  );
}

/** Lays children out horizontally and centres them vertically. */
export function Row({
  gap,
  isFlexible,
  isWrapping,
  style,
  ...viewProps
}: LayoutProps & {isWrapping?: boolean}): ReactNode {
  return (
    <View
      {...viewProps}
      style={[
        styles.row,
        gap && gapStyles[gap],
        isFlexible && styles.flexible,
        isWrapping && styles.wrapping,
        style,
      ]}
    />
  );
}

const gapStyles = createStyleVariants(SPACING, gap => ({gap}));

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  wrapping: {flexWrap: 'wrap'},
  flexible: {flex: 1},
});
