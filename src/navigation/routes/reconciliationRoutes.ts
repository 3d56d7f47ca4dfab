import type {ScreenDefinitions} from '../screenDefinitions';

export type ReconciliationParamList = {
  Reconciliation: undefined;
};

export const RECONCILIATION_SCREENS: Partial<ScreenDefinitions<ReconciliationParamList>> = {};
