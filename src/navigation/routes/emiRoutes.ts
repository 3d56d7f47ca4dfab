import type {ScreenDefinitions} from '../screenDefinitions';

export type EmiParamList = {
  EmiPlans: undefined;
  EmiPlanDetail: {emiPlanId: string};
};

export const EMI_SCREENS: Partial<ScreenDefinitions<EmiParamList>> = {};
