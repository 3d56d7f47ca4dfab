import {useEffect, useRef, type PropsWithChildren, type ReactNode} from 'react';
import {Keyboard, ScrollView, StyleSheet} from 'react-native';
import {SPACING} from '../../../theme';
import {useIsCompactLayout} from '../useIsCompactLayout';

export function CheckoutScrollView({
  isDisabled,
  children,
}: PropsWithChildren<{isDisabled: boolean}>): ReactNode {
  const isCompact = useIsCompactLayout();
  const scrollView = useRef<ScrollView>(null);

  // The only text field, the transaction ID or card reference, is the last child.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollView.current?.scrollToEnd(),
    );
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollView}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        isCompact && styles.compact,
        isDisabled && styles.disabled,
      ]}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md},
  compact: {gap: SPACING.sm, paddingBottom: SPACING.xs},
  disabled: {pointerEvents: 'none'},
});
