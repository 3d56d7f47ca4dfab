import type {ReactNode} from 'react';
import {createStylesHook, MIN_TOUCH_SIZE, RADII, type ColorName} from '../theme';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

type IconButtonVariant = 'plain' | 'tinted' | 'filled';

const ICON_COLORS: Record<IconButtonVariant, ColorName> = {
  plain: 'textPrimary',
  tinted: 'accentText',
  filled: 'textOnFill',
};

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress(): void;
  variant?: IconButtonVariant;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  isDisabled = false,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      actionKey={label}
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        variant !== 'plain' && styles[variant],
        isDisabled && styles.disabled,
      ]}>
      <Icon name={icon} size={24} color={ICON_COLORS[variant]} />
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.button,
  },
  tinted: {backgroundColor: colors.accentTint},
  filled: {backgroundColor: colors.accentFill},
  disabled: {opacity: 0.4},
}));
