import type {PropsWithChildren, ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {createStylesHook, MIN_TOUCH_SIZE, RADII, SPACING} from '../theme';
import {AppText} from './AppText';
import type {ChoiceProps} from './choice';
import {Touchable} from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
}

export function Chip({label, onPress, role, isSelected}: ChipProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.touchTarget}>
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        <AppText
          size="small"
          isBold={isSelected}
          color={isSelected ? 'textOnFill' : 'textPrimary'}
          align="center">
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

/** `children` are further chips after the options. */
interface ChipGroupProps<Value> extends ChoiceProps<Value>, PropsWithChildren {
  /** Scrolls in one line up to the screen's edges, instead of wrapping. */
  isScrollable?: boolean;
}

export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
  isScrollable = false,
  children,
}: ChipGroupProps<Value>): ReactNode {
  const styles = useStyles();
  const chips = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, isScrollable ? styles.scrollContent : styles.wrapping]}>
      {options.map(option => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
      {children}
    </View>
  );
  if (!isScrollable) {
    return chips;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}>
      {chips}
    </ScrollView>
  );
}

const useStyles = createStylesHook(colors => ({
  touchTarget: {minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center'},
  chip: {
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADII.sheet,
    backgroundColor: colors.surfaceVariant,
  },
  selectedChip: {borderColor: colors.accentFill, backgroundColor: colors.accentFill},
  group: {flexDirection: 'row', columnGap: SPACING.sm},
  wrapping: {flexWrap: 'wrap'},
  scrollView: {flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg},
  scrollContent: {paddingHorizontal: SPACING.lg},
}));
