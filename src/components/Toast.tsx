import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useBottomInset} from '../hooks/useBottomInset';
import {useIsKeyboardVisible} from '../hooks/useIsKeyboardVisible';
import {createStylesHook, RADII, SPACING} from '../theme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Row} from './Layout';

const FOOTER_HEIGHT = 88;
const TAB_BAR_HEIGHT = 64;

/** Appears above the main action, far from the header and search field, and lets touches through. */
export function Toast({message}: {message: string}): ReactNode {
  const styles = useStyles();
  // The tab bar stays behind the keyboard.
  const tabBarHeight = useIsKeyboardVisible() ? 0 : TAB_BAR_HEIGHT;
  const bottom = useBottomInset() + tabBarHeight + FOOTER_HEIGHT;
  return (
    <View style={[styles.overlay, {bottom}]}>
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
    flexDirection: 'row',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  toast: {
    flexShrink: 1,
    maxWidth: 480,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.button,
    backgroundColor: colors.inverseSurface,
  },
  message: {flexShrink: 1},
}));
