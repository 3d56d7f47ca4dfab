import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Screen} from '../../components';
import {selectCart} from '../../features/cartSlice';
import {useAppSelector} from '../../hooks/useAppStore';
import type {RootScreenProps} from '../../navigation/types';
import {CartContents} from './components/CartContents';
import {CartSummary} from './components/CartSummary';
import {HoldCartButton} from './components/HoldCartButton';

export function CartScreen({navigation}: RootScreenProps<'Cart'>): ReactNode {
  const {t} = useTranslation();
  const hasLines = useAppSelector(state => selectCart(state).lines.length > 0);
  const returnToSell = (): void => navigation.popTo('Tabs', {screen: 'Sell'});
  return (
    <Screen
      title={t('cart.title')}
      isScrollable={false}
      headerActions={<HoldCartButton onHeld={returnToSell} />}
      footer={
        <>
          <CartSummary />
          {!hasLines && <Button label={t('cart.addProducts')} onPress={returnToSell} />}
        </>
      }>
      <CartContents />
    </Screen>
  );
}
