import type {ScreenDefinitions} from '../screenDefinitions';

export type SettingsParamList = {
  Settings: undefined;
  /** Edits `branchId`, or adds a branch. */
  BranchForm: {branchId: string} | undefined;
  EmiTenures: undefined;
  GatewayCredentials: undefined;
};

export const SETTINGS_SCREENS: Partial<ScreenDefinitions<SettingsParamList>> = {};
