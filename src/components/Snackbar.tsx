import type {PropsWithChildren, ReactNode} from 'react';
import {View} from 'react-native';
import {createStylesHook, MIN_TOUCH_SIZE, RADII, SPACING} from '../theme';
import {AppText} from './AppText';
import type {ButtonAction} from './Button';
import {Row} from './Layout';
import {Touchable} from './Touchable';

/** Reports a change in the text of `children`, with `actions` such as Undo. */
export function Snackbar({
  actions,
  children,
}: PropsWithChildren<{actions: ButtonAction[]}>): ReactNode {
  const styles = useStyles();
  return (
    <Row style={styles.bar}>
      <View style={styles.background} />
      <AppText
        aria-live="polite"
        size="caption"
        color="inverseText"
        numberOfLines={2}
        style={styles.message}>
        {children}
      </AppText>
      {actions.map(({label, onPress}) => (
        <Touchable key={label} onPress={() => onPress()} style={styles.button}>
          <AppText size="label" isBold color="inverseAccentText">
            {label}
          </AppText>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createStylesHook(colors => ({
  bar: {paddingLeft: SPACING.md, paddingRight: SPACING.xs},
  // As tall as a chip, inside the full touch height.
  background: {
    position: 'absolute',
    top: SPACING.xs,
    bottom: SPACING.xs,
    left: 0,
    right: 0,
    borderRadius: RADII.button,
    backgroundColor: colors.inverseSurface,
  },
  message: {flex: 1, marginVertical: SPACING.xs},
  button: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
  },
}));
