import type {ReactElement} from 'react';
import {ScreenDownloadGate} from '../components/download/DownloadGate';
import type {RequiredData} from '../sync/downloadState';
import type {RootStackParamList, TabParamList} from './types';

type RouteName = keyof RootStackParamList | keyof TabParamList;

/** Any other route waits for `all`, so that a new screen cannot show a figure from partial data. */
const REQUIRED_DATA_BY_ROUTE: Partial<Record<RouteName, RequiredData | 'none'>> = {
  Tabs: 'none',
  Home: 'none',
  Settings: 'none',
  PrinterSettings: 'none',
  SyncStatus: 'none',
  DeviceList: 'none',
  GatewayCredentials: 'none',
  DeleteAccount: 'none',

  Sell: 'selling',
  Cart: 'selling',
  Checkout: 'selling',
  Receipt: 'selling',
  Slip: 'selling',
  EmiPlans: 'selling',
  EmiPlanDetail: 'selling',
  Inventory: 'selling',
  ShopIdentity: 'selling',
  ReceiptSettings: 'selling',
  EmiTenures: 'selling',
  StaffList: 'selling',
  StaffForm: 'selling',

  History: 'history',
  SaleDetail: 'history',
  SaleReturn: 'history',
  CreditNote: 'history',
  CustomerDetail: 'history',
  CashDrawer: 'history',
  CloseDay: 'history',
  SyncIssues: 'history',
  ResolveConflict: 'history',
};

/** The `screenLayout` of a navigator. It mounts each screen only once its data has been downloaded. */
export function renderDownloadLayout(props: {
  route: {name: string};
  children: ReactElement;
}): ReactElement {
  const requiredData = REQUIRED_DATA_BY_ROUTE[props.route.name as RouteName] ?? 'all';
  return requiredData === 'none' ? (
    props.children
  ) : (
    <ScreenDownloadGate requiredData={requiredData}>{props.children}</ScreenDownloadGate>
  );
}
