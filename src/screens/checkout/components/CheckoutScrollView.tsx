import {useEffect, useRef, type PropsWithChildren, type ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {useIsKeyboardVisible} from '../../../hooks/useIsKeyboardVisible';
import {SPACING} from '../../../theme';
import {useIsCompactLayout} from '../useIsCompactLayout';

export function CheckoutScrollView({
  isDisabled,
  children,
}: PropsWithChildren<{isDisabled: boolean}>): ReactNode {
  const isCompact = useIsCompactLayout();
  const isKeyboardVisible = useIsKeyboardVisible();
  const scrollView = useRef<ScrollView>(null);

  // The only text field, the transaction ID or card reference, is the last child.
  useEffect(() => {
    if (isKeyboardVisible) {
      scrollView.current?.scrollToEnd();
    }
  }, [isKeyboardVisible]);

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
