import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {FormScrollView} from '../../../components';
import {SPACING} from '../../../theme';
import {useIsCompactLayout} from '../../../hooks/useIsCompactLayout';

export function CheckoutScrollView({
  isDisabled,
  children,
}: PropsWithChildren<{isDisabled: boolean}>): ReactNode {
  const isCompact = useIsCompactLayout();
  return (
    <FormScrollView
      contentContainerStyle={[
        styles.content,
        isCompact && styles.compact,
        isDisabled && styles.disabled,
      ]}>
      {children}
    </FormScrollView>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md},
  compact: {gap: SPACING.sm, paddingBottom: SPACING.xs},
  disabled: {pointerEvents: 'none'},
});
