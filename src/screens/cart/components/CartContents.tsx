import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import {hasCartContent} from '../../../cart/cart';
import {Divider, EmptyState} from '../../../components';
import {selectCart} from '../../../features/cartSlice';
import {useAppSelector} from '../../../hooks/useAppStore';
import {createStylesHook, RADII, SPACING} from '../../../theme';
import {useCartStock} from '../useCartStock';
import {CartLineRow} from './CartLineRow';
import {CartOptions} from './CartOptions';

/** The scrolling part of the cart: its lines, drawn as one card, then its customer and discount. */
export function CartContents(): ReactNode {
  const {t} = useTranslation();
  const styles = useStyles();
  const cart = useAppSelector(selectCart);
  const {stock, shortages} = useCartStock(cart.lines);
  const lastIndex = cart.lines.length - 1;
  return (
    <FlatList
      data={cart.lines}
      keyExtractor={line => line.id}
      renderItem={({item: line, index}) => (
        <View
          style={[
            styles.line,
            index === 0 && styles.firstLine,
            index === lastIndex && styles.lastLine,
          ]}>
          {index > 0 && <Divider />}
          <CartLineRow line={line} stock={stock} availableQty={shortages.get(line.id)} />
        </View>
      )}
      ListEmptyComponent={
        <EmptyState icon="cart-outline" title={t('cart.empty')} message={t('cart.emptyMessage')} />
      }
      ListFooterComponent={hasCartContent(cart) ? <CartOptions /> : null}
      ListFooterComponentStyle={styles.options}
      // Android would detach a row under the keyboard, which closes the sheet rendered in it.
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = createStylesHook(colors => ({
  content: {flexGrow: 1, padding: SPACING.lg, paddingTop: SPACING.xs},
  line: {
    paddingHorizontal: SPACING.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  firstLine: {borderTopWidth: 1, borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card},
  lastLine: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
  options: {marginTop: SPACING.md},
}));
