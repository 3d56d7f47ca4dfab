import {NbrExportScreen} from '../../screens/reports/NbrExportScreen';
import {ReportsScreen} from '../../screens/reports/ReportsScreen';
import type {ScreenDefinitions} from '../screenDefinitions';

export type ReportParamList = {
  Reports: undefined;
  /** `month` is the `yyyy-MM` month that is selected at first. */
  NbrExport: {month: string};
};

export const REPORT_SCREENS: ScreenDefinitions<ReportParamList> = {
  Reports: {component: ReportsScreen, allowedRoles: ['owner']},
  NbrExport: {component: NbrExportScreen, allowedRoles: ['owner']},
};
