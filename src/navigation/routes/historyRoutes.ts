import {HistoryScreen} from '../../screens/history/HistoryScreen';
import {SaleDetailScreen} from '../../screens/history/SaleDetailScreen';
import {SyncStatusScreen} from '../../screens/sync/SyncStatusScreen';
import type {ScreenDefinitions} from '../screenDefinitions';

export type HistoryParamList = {
  History: undefined;
  SaleDetail: {saleId: string};
  SyncStatus: undefined;
  SyncIssues: undefined;
};

export const HISTORY_SCREENS: Partial<ScreenDefinitions<HistoryParamList>> = {
  History: {component: HistoryScreen, allowedRoles: ['cashier']},
  SaleDetail: {component: SaleDetailScreen, allowedRoles: ['cashier']},
  SyncStatus: {component: SyncStatusScreen},
};
