import type {PropsWithChildren, ReactNode} from 'react';
import {createStylesHook, RADII, SPACING} from '../theme';
import {Icon} from './Icon';
import {Column} from './Layout';
import {Touchable} from './Touchable';

interface OptionCardProps extends PropsWithChildren {
  role: 'radio' | 'checkbox';
  /** Read by screen readers in place of `children`. */
  label: string;
  isSelected: boolean;
  onPress(): void;
}

/** A selectable item of a list, such as a serial or a printer. */
export function OptionCard({
  role,
  label,
  isSelected,
  onPress,
  children,
}: OptionCardProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.card, isSelected && styles.selectedCard]}>
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={isSelected ? 'accentText' : 'textSecondary'}
      />
      <Column isFlexible>{children}</Column>
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 56,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderWidth: 1.5,
    borderColor: colors.outline,
    borderRadius: RADII.button,
    backgroundColor: colors.surface,
  },
  selectedCard: {borderColor: colors.accentText},
}));
