import type {PropsWithChildren, ReactNode} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {createStylesHook, RADII, SPACING} from '../theme';
import {AppText} from './AppText';

interface CardProps extends PropsWithChildren {
  title?: string;
  /** Shown on a tinted strip along the bottom edge. */
  footer?: ReactNode;
  /** For `ListRow` children, which bring their own vertical padding. */
  isList?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({title, footer, isList = false, style, children}: CardProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]}>
      <View style={isList ? styles.listBody : styles.body}>
        {title !== undefined && (
          <AppText role="heading" isBold style={isList && styles.listTitle}>
            {title}
          </AppText>
        )}
        {children}
      </View>
      {footer && <View style={styles.footer}>{footer}</View>}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  body: {gap: SPACING.md, padding: SPACING.lg},
  listBody: {paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs},
  listTitle: {paddingTop: SPACING.md},
  footer: {paddingHorizontal: SPACING.lg, backgroundColor: colors.surfaceVariant},
}));
