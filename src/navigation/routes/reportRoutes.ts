import type {ScreenDefinitions} from '../screenDefinitions';

export type ReportParamList = {
  Reports: undefined;
};

export const REPORT_SCREENS: Partial<ScreenDefinitions<ReportParamList>> = {};
