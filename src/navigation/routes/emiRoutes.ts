import {CustomerDetailScreen} from '../../screens/customers/CustomerDetailScreen';
import {EmiPlanDetailScreen} from '../../screens/emi/EmiPlanDetailScreen';
import {EmiPlansScreen} from '../../screens/emi/EmiPlansScreen';
import type {ScreenDefinitions} from '../screenDefinitions';
import type {EmiParamList} from '../types';

export const EMI_SCREENS: ScreenDefinitions<EmiParamList> = {
  EmiPlans: {component: EmiPlansScreen, allowedRoles: ['cashier']},
  EmiPlanDetail: {component: EmiPlanDetailScreen, allowedRoles: ['cashier']},
  CustomerDetail: {component: CustomerDetailScreen, allowedRoles: ['cashier']},
};
