import type {ReactNode} from 'react';
import {View} from 'react-native';
import {createStylesHook, MIN_TOUCH_SIZE, RADII} from '../theme';
import {AppText} from './AppText';
import type {ChoiceProps} from './choice';
import {Touchable} from './Touchable';

/** More options than this fit a small phone only up to `LIMITED_FONT_SCALE`. */
const MAX_SCALING_OPTION_COUNT = 3;
const LIMITED_FONT_SCALE = 1.3;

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
            style={[styles.touchTarget, option.label.includes(' ') && styles.wrappingTarget]}>
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <AppText
                size="small"
                isBold={isSelected}
                color={isSelected ? 'textOnFill' : 'textPrimary'}
                align="center"
                maxFontSizeMultiplier={
                  options.length > MAX_SCALING_OPTION_COUNT ? LIMITED_FONT_SCALE : undefined
                }>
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
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    padding: 3,
  },
  // A label of one word does not shrink, because it would break inside the word.
  wrappingTarget: {flexShrink: 1},
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 1,
    borderRadius: RADII.field,
  },
  selectedSegment: {backgroundColor: colors.accentFill},
}));
