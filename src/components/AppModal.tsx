import {
  createContext,
  useContext,
  useLayoutEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {Keyboard, Modal, Platform, StyleSheet, View} from 'react-native';
import {FullWindowOverlay} from 'react-native-screens';

type ModalStatus = 'presenting' | 'presented';

/** Null outside any modal. */
const ParentModalStatusContext = createContext<ModalStatus | null>(null);

/** A modal is a window of its own, so hiding its parent view does not hide it. */
export const AreModalsHiddenContext = createContext(false);

interface AppModalProps extends PropsWithChildren {
  /** Called by Android's back button and VoiceOver's escape gesture. */
  onClose(): void;
}

function NativeModal({onClose, children}: AppModalProps): ReactNode {
  // Only iOS needs the change of status, so Android is spared its render.
  const [status, setStatus] = useState<ModalStatus>(
    Platform.OS === 'ios' ? 'presenting' : 'presented',
  );
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onShow={() => setStatus('presented')}
      onRequestClose={onClose}>
      <ParentModalStatusContext value={status}>{children}</ParentModalStatusContext>
    </Modal>
  );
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
  return <ParentModalStatusContext value="presented">{children}</ParentModalStatusContext>;
}

/**
 * Covers the window while it is mounted. A modal that opens over another must be rendered among
 * that one's `children`, because iOS presents only one modal per screen.
 */
export function AppModal({onClose, children}: AppModalProps): ReactNode {
  const parentStatus = useContext(ParentModalStatusContext);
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
  if (parentStatus !== null && Platform.OS === 'ios') {
    // An overlay that mounts with its parent, as after an unlock, enters the window first and lies
    // behind it. The key mounts it again once the parent is presented.
    return <NestedIosModal key={parentStatus}>{content}</NestedIosModal>;
  }
  return <NativeModal onClose={onClose}>{content}</NativeModal>;
}

const styles = StyleSheet.create({
  content: {flex: 1},
});
