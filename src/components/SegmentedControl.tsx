import type {ReactNode} from 'react';
import {View} from 'react-native';
import {createStylesHook, MIN_TOUCH_SIZE, RADII, SPACING} from '../theme';
import {AppText} from './AppText';
import type {ChoiceProps} from './choice';
import {Touchable} from './Touchable';

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.touchTarget}>
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <AppText
                size="small"
                isBold={isSelected}
                color={isSelected ? 'textOnFill' : 'textPrimary'}
                align="center">
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  track: {
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADII.button,
    backgroundColor: colors.surfaceVariant,
  },
  touchTarget: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    padding: 3,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.field,
  },
  selectedSegment: {backgroundColor: colors.accentFill},
}));
