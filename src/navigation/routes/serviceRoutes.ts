import type {ScreenDefinitions} from '../screenDefinitions';

export type ServiceParamList = {
  ClaimIntake: {stockUnitId: string} | undefined;
  ClaimDetail: {claimId: string};
  TradeInIntake: undefined;
  TradeInDetail: {tradeInId: string};
};

export const SERVICE_SCREENS: Partial<ScreenDefinitions<ServiceParamList>> = {};
