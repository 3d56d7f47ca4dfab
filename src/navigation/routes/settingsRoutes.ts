import {DataExportScreen} from '../../screens/account/DataExportScreen';
import {DeleteAccountScreen} from '../../screens/account/DeleteAccountScreen';
import {BranchFormScreen} from '../../screens/settings/BranchFormScreen';
import {BranchListScreen} from '../../screens/settings/BranchListScreen';
import {EmiTenuresScreen} from '../../screens/settings/EmiTenuresScreen';
import {GatewayCredentialsScreen} from '../../screens/settings/GatewayCredentialsScreen';
import {SettingsScreen} from '../../screens/settings/SettingsScreen';
import {ShopIdentityScreen} from '../../screens/settings/ShopIdentityScreen';
import {StaffFormScreen} from '../../screens/settings/StaffFormScreen';
import {StaffListScreen} from '../../screens/settings/StaffListScreen';
import type {ScreenDefinitions} from '../screenDefinitions';

export type SettingsParamList = {
  Settings: undefined;
  ShopIdentity: undefined;
  BranchList: undefined;
  /** Edits `branchId`, or adds a branch. */
  BranchForm: {branchId: string} | undefined;
  StaffList: undefined;
  /** Edits `staffId`, or adds a staff member. */
  StaffForm: {staffId: string} | undefined;
  EmiTenures: undefined;
  GatewayCredentials: undefined;
  DataExport: undefined;
  DeleteAccount: undefined;
};

export const SETTINGS_SCREENS: ScreenDefinitions<SettingsParamList> = {
  Settings: {component: SettingsScreen},
  ShopIdentity: {component: ShopIdentityScreen, allowedRoles: ['owner']},
  BranchList: {component: BranchListScreen, allowedRoles: ['owner']},
  BranchForm: {component: BranchFormScreen, allowedRoles: ['owner']},
  StaffList: {component: StaffListScreen, allowedRoles: ['owner']},
  StaffForm: {component: StaffFormScreen, allowedRoles: ['owner']},
  EmiTenures: {component: EmiTenuresScreen, allowedRoles: ['owner']},
  GatewayCredentials: {component: GatewayCredentialsScreen, allowedRoles: ['owner']},
  DataExport: {component: DataExportScreen, allowedRoles: ['owner']},
  DeleteAccount: {component: DeleteAccountScreen, allowedRoles: ['owner']},
};
