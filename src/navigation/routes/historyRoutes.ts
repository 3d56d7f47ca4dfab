import type {ScreenDefinitions} from '../screenDefinitions';

export type HistoryParamList = {
  History: undefined;
  SaleDetail: {saleId: string};
  SyncStatus: undefined;
  SyncIssues: undefined;
};

export const HISTORY_SCREENS: Partial<ScreenDefinitions<HistoryParamList>> = {};
