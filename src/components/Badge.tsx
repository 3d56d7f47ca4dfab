import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {RADII, SPACING, TONE_COLOR_NAMES, useTheme, type Tone} from '../theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Row} from './Layout';

interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function Badge({label, tone, icon}: BadgeProps): ReactNode {
  const {colors} = useTheme();
  const {text, tint} = TONE_COLOR_NAMES[tone];
  // The outer row keeps the badge as narrow as its label in a column.
  return (
    <Row>
      <Row gap="xs" style={[styles.badge, {backgroundColor: colors[tint]}]}>
        {icon && <Icon name={icon} size={15} color={text} />}
        <AppText size="caption" isBold color={text} style={styles.label}>
          {label}
        </AppText>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADII.badge,
  },
  label: {flexShrink: 1},
});
