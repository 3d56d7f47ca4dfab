import {CartScreen} from '../../screens/cart/CartScreen';
import {CheckoutScreen} from '../../screens/checkout/CheckoutScreen';
import type {ScreenDefinitions} from '../screenDefinitions';
import type {CheckoutParamList} from '../types';

export const CHECKOUT_SCREENS: ScreenDefinitions<CheckoutParamList> = {
  Cart: {component: CartScreen, allowedRoles: ['cashier']},
  Checkout: {component: CheckoutScreen, allowedRoles: ['cashier']},
};
