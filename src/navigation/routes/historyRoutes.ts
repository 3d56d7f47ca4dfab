import {HistoryScreen} from '../../screens/history/HistoryScreen';
import {SaleDetailScreen} from '../../screens/history/SaleDetailScreen';
import {SaleReturnScreen} from '../../screens/history/SaleReturnScreen';
import {ResolveConflictScreen} from '../../screens/sync/ResolveConflictScreen';
import {SyncIssuesScreen} from '../../screens/sync/SyncIssuesScreen';
import {SyncStatusScreen} from '../../screens/sync/SyncStatusScreen';
import type {ScreenDefinitions} from '../screenDefinitions';
import type {HistoryParamList} from '../types';

export const HISTORY_SCREENS: ScreenDefinitions<HistoryParamList> = {
  History: {component: HistoryScreen, allowedRoles: ['cashier']},
  SaleDetail: {component: SaleDetailScreen, allowedRoles: ['cashier']},
  SaleReturn: {component: SaleReturnScreen, allowedRoles: ['cashier']},
  SyncStatus: {component: SyncStatusScreen},
  SyncIssues: {component: SyncIssuesScreen, allowedRoles: ['owner']},
  ResolveConflict: {component: ResolveConflictScreen, allowedRoles: ['owner']},
};
