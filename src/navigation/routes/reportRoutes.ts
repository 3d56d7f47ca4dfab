import {CashDrawerScreen} from '../../screens/drawer/CashDrawerScreen';
import {CloseDayScreen} from '../../screens/drawer/CloseDayScreen';
import {DayClosesScreen} from '../../screens/reports/DayClosesScreen';
import {NbrExportScreen} from '../../screens/reports/NbrExportScreen';
import {ReportsScreen} from '../../screens/reports/ReportsScreen';
import type {ScreenDefinitions} from '../screenDefinitions';
import type {ReportParamList} from '../types';

export const REPORT_SCREENS: ScreenDefinitions<ReportParamList> = {
  Reports: {component: ReportsScreen, allowedRoles: ['owner']},
  NbrExport: {component: NbrExportScreen, allowedRoles: ['owner']},
  DayCloses: {component: DayClosesScreen, allowedRoles: ['owner']},
  CashDrawer: {component: CashDrawerScreen, allowedRoles: ['cashier']},
  CloseDay: {component: CloseDayScreen, allowedRoles: ['cashier']},
};
