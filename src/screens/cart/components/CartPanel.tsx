import type {ReactNode} from 'react';
import {View} from 'react-native';
import {hasCartContent} from '../../../cart/cart';
import {Column} from '../../../components';
import {selectCart} from '../../../features/cartSlice';
import {useAppSelector} from '../../../hooks/useAppStore';
import {createStylesHook, SPACING} from '../../../theme';
import {CartContents} from './CartContents';
import {CartSummary} from './CartSummary';

/** The whole cart in one column, for the space beside the tiles on a tablet. */
export function CartPanel(): ReactNode {
  const styles = useStyles();
  const hasContent = useAppSelector(state => hasCartContent(selectCart(state)));
  return (
    <Column isFlexible>
      <CartContents />
      {hasContent && (
        <View style={styles.footer}>
          <CartSummary />
        </View>
      )}
    </Column>
  );
}

const useStyles = createStylesHook(colors => ({
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
}));
