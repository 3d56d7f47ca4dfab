import {
  createContext,
  useContext,
  useLayoutEffect,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {Keyboard, Modal, Platform, StyleSheet, View} from 'react-native';
import {FullWindowOverlay} from 'react-native-screens';

const IsInsideModalContext = createContext(false);

/** A modal is a window of its own, so hiding its parent view does not hide it. */
export const AreModalsHiddenContext = createContext(false);

interface AppModalProps extends PropsWithChildren {
  /** Called by Android's back button and VoiceOver's escape gesture. */
  onClose(): void;
}

/**
 * When two nested `Modal`s unmount together, iOS dismisses only the inner one, and the empty outer
 * one blocks every touch. An overlay has no view controller to dismiss.
 */
function NestedIosModal({children}: PropsWithChildren): ReactNode {
  // Unlike a `Modal`, an overlay leaves the field behind it focused.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{children}</FullWindowOverlay>
  );
}

/** Lets the modals among `children` open over any other modal without being rendered inside it. */
export function TopmostModalScope({children}: PropsWithChildren): ReactNode {
  return <IsInsideModalContext value>{children}</IsInsideModalContext>;
}

/**
 * Covers the window while it is mounted. A modal that opens over another must be rendered among
 * that one's `children`, because iOS presents only one modal per screen.
 */
export function AppModal({onClose, children}: AppModalProps): ReactNode {
  const isNested = useContext(IsInsideModalContext);
  if (useContext(AreModalsHiddenContext)) {
    return null;
  }
  // Touch and focus events would otherwise bubble to the components behind the modal.
  const content = (
    <View
      collapsable={false}
      onStartShouldSetResponder={() => true}
      onFocus={event => event.stopPropagation()}
      onAccessibilityEscape={onClose}
      style={styles.content}>
      {children}
    </View>
  );
  if (isNested && Platform.OS === 'ios') {
    return <NestedIosModal>{content}</NestedIosModal>;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}>
      <IsInsideModalContext value>{content}</IsInsideModalContext>
    </Modal>
  );
}

const styles = StyleSheet.create({
  content: {flex: 1},
});
