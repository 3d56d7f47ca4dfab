import type {ReactNode} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {MIN_TOUCH_SIZE, RADII, SPACING, useTheme, type ColorName} from '../theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

export type ButtonVariant =
  'primary' | 'confirm' | 'danger' | 'secondary' | 'secondaryDanger' | 'text';

const VARIANT_APPEARANCES: Record<
  ButtonVariant,
  {fill?: ColorName; text: ColorName; isLarge: boolean}
> = {
  primary: {fill: 'accentFill', text: 'textOnFill', isLarge: true},
  confirm: {fill: 'confirmFill', text: 'textOnFill', isLarge: true},
  danger: {fill: 'dangerFill', text: 'textOnFill', isLarge: true},
  secondary: {fill: 'accentTint', text: 'accentText', isLarge: false},
  secondaryDanger: {fill: 'errorTint', text: 'errorText', isLarge: false},
  text: {text: 'accentText', isLarge: false},
};

/** A label with its handler, for components that render an optional button. */
export interface ButtonAction {
  label: string;
  onPress(): void;
}

export interface ButtonProps extends ButtonAction {
  variant?: ButtonVariant;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  /** Shares the free width of a `Row` with its siblings. */
  isFlexible?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  isFlexible = false,
}: ButtonProps): ReactNode {
  const {colors} = useTheme();
  const {fill, text, isLarge} = VARIANT_APPEARANCES[variant];
  const textColor = isDisabled ? 'textSecondary' : text;
  const backgroundColor = fill && colors[isDisabled ? 'disabledFill' : fill];
  return (
    <Touchable
      actionKey={label}
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        isLarge && styles.large,
        isFlexible && styles.flexible,
        isFlexible && label.includes(' ') && styles.wrapping,
        {backgroundColor},
      ]}>
      {isBusy && <ActivityIndicator color={colors[textColor]} />}
      {icon && !isBusy && <Icon name={icon} size={20} color={textColor} />}
      <AppText
        size={isLarge ? 'heading' : 'body'}
        isBold
        color={textColor}
        align="center"
        style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.button,
  },
  large: {minHeight: 56, paddingHorizontal: SPACING.lg},
  flexible: {flexGrow: 1},
  // A label of one word does not shrink, because it would break inside the word.
  wrapping: {flexShrink: 1},
  label: {flexShrink: 1},
});
