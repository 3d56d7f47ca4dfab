import {memo, type PropsWithChildren, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

interface RetainedViewProps extends PropsWithChildren {
  isVisible: boolean;
}

const LastVisibleChildren = memo(
  ({isVisible, children}: RetainedViewProps): ReactNode => isVisible && children,
  (_previousProps, nextProps) => !nextProps.isVisible,
);

/**
 * Fills its parent. While it is hidden, its last visible `children` stay mounted, so that showing it
 * again updates their views instead of creating them.
 */
export function RetainedView({isVisible, children}: RetainedViewProps): ReactNode {
  return (
    <View
      // Otherwise React Native would flatten the view while it is visible, and move its children.
      collapsable={false}
      aria-hidden={!isVisible}
      style={[StyleSheet.absoluteFill, !isVisible && styles.hidden]}>
      <LastVisibleChildren isVisible={isVisible}>{children}</LastVisibleChildren>
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: {opacity: 0, pointerEvents: 'none', zIndex: -1},
});
