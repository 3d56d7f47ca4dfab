import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStylesHook, RADII, SPACING} from '../theme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Row} from './Layout';

/** Appears at the top, clear of the keyboard and the main action, and lets touches through. */
export function Toast({message}: {message: string}): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.overlay, {top: insets.top + SPACING.sm}]}>
      <Row gap="sm" style={styles.toast}>
        <Icon name="checkmark-circle" size={20} color="inverseSuccessText" />
        <AppText color="inverseText" style={styles.message}>
          {message}
        </AppText>
      </Row>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  overlay: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    width: '100%',
    maxWidth: 480,
    minHeight: 56,
    padding: SPACING.md,
    borderRadius: RADII.button,
    backgroundColor: colors.inverseSurface,
  },
  message: {flex: 1},
}));
