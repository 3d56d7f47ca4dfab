import {TradeInDetailScreen} from '../../screens/tradeIn/TradeInDetailScreen';
import {TradeInIntakeScreen} from '../../screens/tradeIn/TradeInIntakeScreen';
import {ClaimDetailScreen} from '../../screens/warranty/ClaimDetailScreen';
import {ClaimIntakeScreen} from '../../screens/warranty/ClaimIntakeScreen';
import type {ScreenDefinitions} from '../screenDefinitions';
import type {ServiceParamList} from '../types';

export const SERVICE_SCREENS: ScreenDefinitions<ServiceParamList> = {
  ClaimIntake: {component: ClaimIntakeScreen, allowedRoles: ['service_desk']},
  ClaimDetail: {component: ClaimDetailScreen, allowedRoles: ['service_desk']},
  TradeInIntake: {component: TradeInIntakeScreen, allowedRoles: ['buyer']},
  TradeInDetail: {component: TradeInDetailScreen, allowedRoles: ['buyer']},
};
