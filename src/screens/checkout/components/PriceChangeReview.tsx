import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {calculateCartTotals, type Cart} from '../../../cart/cart';
import {hasPriceChange, resolvePriceChange, type PriceChoice} from '../../../cart/lineRefresh';
import {
  AppText,
  Button,
  Card,
  ListRow,
  Notice,
  Screen,
  type ButtonAction,
} from '../../../components';
import {resolvePriceChanges} from '../../../features/cartSlice';
import {useAppDispatch} from '../../../hooks/useAppStore';
import {useFormatters} from '../../../hooks/useFormatters';

/** Replaces Checkout until the cashier has seen the prices that changed while `cart` was stored. */
export function PriceChangeReview({cart}: {cart: Cart}): ReactNode {
  const {t} = useTranslation();
  const {formatModelName, formatPrice} = useFormatters();
  const dispatch = useAppDispatch();

  function createAction(choice: PriceChoice): ButtonAction {
    const lines = cart.lines.map(line => resolvePriceChange(line, choice));
    const total = formatPrice(calculateCartTotals({...cart, lines}).totalMinor);
    return {
      label: t(`checkout.priceChanges.choices.${choice}`, {total}),
      onPress: () => dispatch(resolvePriceChanges(choice)),
    };
  }

  return (
    <Screen
      title={t('checkout.title')}
      footer={
        <>
          <Button {...createAction('current')} />
          <Button variant="secondary" {...createAction('previous')} />
        </>
      }>
      <Notice tone="warning" message={t('checkout.priceChanges.message')} />
      <Card isList>
        {cart.lines.filter(hasPriceChange).map(line => (
          <ListRow
            key={line.id}
            title={formatModelName(line)}
            subtitle={t('cart.line.priceChanged', {price: formatPrice(line.previousPriceMinor)})}
            trailing={<AppText isBold>{formatPrice(line.unitPriceMinor)}</AppText>}
          />
        ))}
      </Card>
    </Screen>
  );
}
