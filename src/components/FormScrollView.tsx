import {createContext, useCallback, useRef, type ReactNode} from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type FocusEvent,
  type LayoutChangeEvent,
  type ScrollViewProps,
} from 'react-native';

/** The space below an input for its hint or error. */
const FIELD_MESSAGE_HEIGHT = 32;

type FormScrollViewProps = Pick<
  ScrollViewProps,
  'children' | 'contentContainerStyle' | 'refreshControl'
>;

export const ScrollToFocusedInputContext = createContext<(() => void) | null>(null);

/** Keeps the focused input in view when the keyboard shrinks the viewport, which iOS does not do. */
export function FormScrollView({
  contentContainerStyle,
  refreshControl,
  children,
}: FormScrollViewProps): ReactNode {
  const scrollView = useRef<ScrollView>(null);
  const contentView = useRef<View>(null);
  const focusedInput = useRef<FocusEvent['target']>(null);
  const viewport = useRef({offsetY: 0, height: 0});

  const scrollToFocusedInput = useCallback((): void => {
    if (!contentView.current) {
      return;
    }
    focusedInput.current?.measureLayout(contentView.current, (_left, top, _width, height) => {
      const bottomAlignedOffsetY = top + height + FIELD_MESSAGE_HEIGHT - viewport.current.height;
      const offsetY = Math.min(bottomAlignedOffsetY, top);
      if (offsetY > viewport.current.offsetY) {
        scrollView.current?.scrollTo({y: offsetY, animated: false});
      }
    });
  }, []);

  function handleLayout({nativeEvent: {layout}}: LayoutChangeEvent): void {
    const hasShrunk = layout.height < viewport.current.height;
    viewport.current.height = layout.height;
    if (hasShrunk) {
      scrollToFocusedInput();
    }
  }

  return (
    <ScrollView
      ref={scrollView}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      scrollEventThrottle={16}
      onScroll={event => (viewport.current.offsetY = event.nativeEvent.contentOffset.y)}
      onLayout={handleLayout}
      contentContainerStyle={styles.container}>
      <View
        ref={contentView}
        onFocus={event => (focusedInput.current = event.target)}
        onBlur={() => (focusedInput.current = null)}
        style={contentContainerStyle}>
        <ScrollToFocusedInputContext value={scrollToFocusedInput}>
          {children}
        </ScrollToFocusedInputContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: {flexGrow: 1},
});
