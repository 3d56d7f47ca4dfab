import type {ReactNode} from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {useDoubleTapGuard, type DoubleTapOptions} from '../hooks/useDoubleTapGuard';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPressIn'>, DoubleTapOptions {
  style?: StyleProp<ViewStyle>;
}

/**
 * The base of every pressable control. It dims while pressed, has the button role by default, and
 * ignores the second tap of a double tap that began on another control.
 */
export function Touchable({
  role = 'button',
  style,
  actionKey,
  tapGroup,
  onPress,
  ...pressableProps
}: TouchableProps): ReactNode {
  const {recordTouchDown, acceptPress} = useDoubleTapGuard({actionKey, tapGroup});
  return (
    <Pressable
      {...pressableProps}
      role={role}
      onPressIn={recordTouchDown}
      onPress={event => {
        if (acceptPress()) {
          onPress?.(event);
        }
      }}
      style={({pressed}) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: {opacity: 0.65},
});
