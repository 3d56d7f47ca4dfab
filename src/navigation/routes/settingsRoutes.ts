import {DataExportScreen} from '../../screens/account/DataExportScreen';
import {DeleteAccountScreen} from '../../screens/account/DeleteAccountScreen';
import {BranchFormScreen} from '../../screens/settings/BranchFormScreen';
import {BranchListScreen} from '../../screens/settings/BranchListScreen';
import {DeviceListScreen} from '../../screens/settings/DeviceListScreen';
import {EmiTenuresScreen} from '../../screens/settings/EmiTenuresScreen';
import {GatewayCredentialsScreen} from '../../screens/settings/GatewayCredentialsScreen';
import {SettingsScreen} from '../../screens/settings/SettingsScreen';
import {ShopIdentityScreen} from '../../screens/settings/ShopIdentityScreen';
import {StaffFormScreen} from '../../screens/settings/StaffFormScreen';
import {StaffListScreen} from '../../screens/settings/StaffListScreen';
import type {ScreenDefinitions} from '../screenDefinitions';
import type {SettingsParamList} from '../types';

export const SETTINGS_SCREENS: ScreenDefinitions<SettingsParamList> = {
  Settings: {component: SettingsScreen},
  ShopIdentity: {component: ShopIdentityScreen, allowedRoles: ['owner']},
  BranchList: {component: BranchListScreen, allowedRoles: ['owner']},
  BranchForm: {component: BranchFormScreen, allowedRoles: ['owner']},
  StaffList: {component: StaffListScreen, allowedRoles: ['owner']},
  StaffForm: {component: StaffFormScreen, allowedRoles: ['owner']},
  DeviceList: {component: DeviceListScreen, allowedRoles: ['owner']},
  EmiTenures: {component: EmiTenuresScreen, allowedRoles: ['owner']},
  GatewayCredentials: {component: GatewayCredentialsScreen, allowedRoles: ['owner']},
  DataExport: {component: DataExportScreen, allowedRoles: ['owner']},
  DeleteAccount: {component: DeleteAccountScreen, allowedRoles: ['owner']},
};
