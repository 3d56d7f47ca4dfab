import type {PropsWithChildren, ReactNode} from 'react';
import {
  AppText,
  Column,
  Icon,
  Touchable,
  type ButtonAction,
  type IconName,
} from '../../../components';
import {createStylesHook, MIN_TOUCH_SIZE, RADII, SPACING} from '../../../theme';

/** `children` appear below the label. */
interface OptionButtonProps extends ButtonAction, PropsWithChildren {
  icon: IconName;
}

/** Shows the cart's customer or discount, and opens its sheet. */
export function OptionButton({icon, label, onPress, children}: OptionButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable onPress={() => onPress()} style={styles.button}>
      <Icon name={icon} size={20} color="accentText" />
      <Column isFlexible>
        <AppText size="label" isBold color="accentText" numberOfLines={2}>
          {label}
        </AppText>
        {children}
      </Column>
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
    paddingVertical: 2,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADII.field,
  },
}));
