import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import {hasCartContent, type CartLine} from '../../../cart/cart';
import {collectStockKeys, findStockShortages} from '../../../checkout/stockShortages';
import {Divider, EmptyState, Snackbar} from '../../../components';
import {useGetCartStockQuery} from '../../../features/cartApi';
import {replaceCart, selectCart} from '../../../features/cartSlice';
import {useAppDispatch, useAppSelector} from '../../../hooks/useAppStore';
import {useFormatters} from '../../../hooks/useFormatters';
import {SPACING} from '../../../theme';
import {EditLineSheet} from '../../sell/components/EditLineSheet';
import {useLineRemoval} from '../useLineRemoval';
import {CartLineRow} from './CartLineRow';
import {DiscardCartButton} from './DiscardCartButton';

/** The scrolling part of the cart. */
export function CartContents(): ReactNode {
  const {t} = useTranslation();
  const {formatProductName} = useFormatters();
  const dispatch = useAppDispatch();
  const cart = useAppSelector(selectCart);
  const {currentData: stock} = useGetCartStockQuery(collectStockKeys(cart.lines));
  const shortages = stock && findStockShortages(cart.lines, stock);
  const [editedLine, setEditedLine] = useState<CartLine | null>(null);
  const [removal, removeCartLine] = useLineRemoval();
  return (
    <>
      {cart.lines.length > 0 && <Divider />}
      <FlatList
        data={cart.lines}
        keyExtractor={line => line.id}
        renderItem={({item: line}) => (
          <CartLineRow
            line={line}
            stock={stock}
            availableQty={shortages?.get(line.id)}
            onEdit={() => setEditedLine(line)}
            onRemove={() => removeCartLine(line)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="cart-outline"
            title={t('cart.empty')}
            message={t('cart.emptyMessage')}
          />
        }
        ListFooterComponent={hasCartContent(cart) ? <DiscardCartButton cart={cart} /> : null}
        ListFooterComponentStyle={styles.listFooter}
        // Android would detach a row under the keyboard, and its quantity field would lose the focus.
        removeClippedSubviews={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {removal && (
        <View style={styles.snackbar}>
          <Snackbar
            actions={[
              {label: t('sell.undo'), onPress: () => dispatch(replaceCart(removal.previousCart))},
            ]}>
            {t('cart.line.removed', {name: formatProductName(removal.lines[0])})}
          </Snackbar>
        </View>
      )}
      {editedLine && (
        <EditLineSheet
          line={editedLine}
          onRemove={() => {
            setEditedLine(null);
            removeCartLine(editedLine);
          }}
          onClose={() => setEditedLine(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1},
  listFooter: {alignItems: 'center'},
  snackbar: {paddingHorizontal: SPACING.lg},
});
