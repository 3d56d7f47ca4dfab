import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {CatalogItem, MatchGroup, Membership, SignInResult} from '@torit/domain';
import type {ReconciliationScope} from '../services/reconciliation.service';
import type {FirstCopy} from '../printing/firstCopy';
import type {SlipType} from '../services/slips/registry';

export type AuthStackParamList = {
  SignIn: undefined;
  /** `isNewShop` leads to `CreateBusiness` even if the email belongs to a shop. */
  VerifyCode: {email: string; isNewShop: boolean};
  ChooseShop: SignInResult;
  CreateBusiness: {token: string};
  ChooseBranch: {token: string; membership: Membership};
};

export type TabParamList = {
  Home: undefined;
  Sell: undefined;
  Inventory: undefined;
  Service: {section: 'warranty' | 'tradeIn'} | undefined;
};

export type CheckoutParamList = {
  Cart: undefined;
  Checkout: undefined;
};

export type EmiParamList = {
  EmiPlans: undefined;
  EmiPlanDetail: {emiPlanId: string};
  CustomerDetail: {customerId: string};
};

export type HistoryParamList = {
  /** Opens on one date. A null `branchId` lists every branch. */
  History: {date: string; branchId: string | null} | undefined;
  SaleDetail: {saleId: string};
  SaleReturn: {saleId: string};
  SyncStatus: undefined;
  SyncIssues: undefined;
  ResolveConflict: {saleId: string};
};

export type InventoryParamList = {
  ProductDetail: {productId: string};
  /** Edits `productId`, or adds a product. */
  ProductForm: {productId?: string; initialName?: string; initialBarcode?: string} | undefined;
  ReceiveStock: {productId: string} | undefined;
  ProductImport: undefined;
  UnitDetail: {stockUnitId: string};
  UnitForm: {stockUnitId: string};
  StockTransfers: undefined;
  TransferStock: undefined;
  Catalog: undefined;
  CatalogAdopt: {item: CatalogItem};
};

export type ReceiptParamList = {
  Receipt: {
    saleId: string;
    /** Set when Checkout opens the screen; absent for a reprint. */
    newSale?: {firstCopy: FirstCopy; changeMinor: number};
  };
  CreditNote: {creditNoteId: string};
  Slip: {documentType: SlipType; documentId: string};
  PrinterSettings: undefined;
  ReceiptSettings: undefined;
};

export type ReconciliationParamList = {
  /** `month` is the `yyyy-MM` month that is selected at first. */
  Reconciliation: {month: string};
  MatchGroup: {scope: ReconciliationScope; group: MatchGroup};
};

export type ReportParamList = {
  Reports: undefined;
  /** `month` is the `yyyy-MM` month that is selected at first. */
  NbrExport: {month: string};
  /** A null `branchId` selects all branches. */
  DayCloses: {month: string; branchId: string | null};
  CashDrawer: undefined;
  CloseDay: undefined;
};

export type ServiceParamList = {
  /** Starts with a unit's `serial`, or with the line `saleLineId` of `saleId`. */
  ClaimIntake: {serial?: string; saleId?: string; saleLineId?: string} | undefined;
  ClaimDetail: {claimId: string};
  TradeInIntake: undefined;
  TradeInDetail: {tradeInId: string};
};

export type SettingsParamList = {
  Settings: undefined;
  ShopIdentity: undefined;
  BranchList: undefined;
  /** Edits `branchId`, or adds a branch. */
  BranchForm: {branchId: string} | undefined;
  StaffList: undefined;
  /** Edits `staffId`, or adds a staff member. */
  StaffForm: {staffId: string} | undefined;
  DeviceList: undefined;
  EmiTenures: undefined;
  GatewayCredentials: undefined;
  DataExport: undefined;
  DeleteAccount: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & CheckoutParamList &
  EmiParamList &
  HistoryParamList &
  InventoryParamList &
  ReceiptParamList &
  ReconciliationParamList &
  ReportParamList &
  ServiceParamList &
  SettingsParamList;

export type AuthScreenProps<Name extends keyof AuthStackParamList> = NativeStackScreenProps<
  AuthStackParamList,
  Name
>;

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;
