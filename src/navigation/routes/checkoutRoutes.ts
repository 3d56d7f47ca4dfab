import type {ScreenDefinitions} from '../screenDefinitions';

export type CheckoutParamList = {
  Cart: undefined;
  Checkout: undefined;
};

export const CHECKOUT_SCREENS: Partial<ScreenDefinitions<CheckoutParamList>> = {};
