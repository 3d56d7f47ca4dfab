import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {Membership, SignInResult} from '@torit/domain';
import type {CheckoutParamList} from './routes/checkoutRoutes';
import type {EmiParamList} from './routes/emiRoutes';
import type {HistoryParamList} from './routes/historyRoutes';
import type {InventoryParamList} from './routes/inventoryRoutes';
import type {ReceiptParamList} from './routes/receiptRoutes';
import type {ReconciliationParamList} from './routes/reconciliationRoutes';
import type {ReportParamList} from './routes/reportRoutes';
import type {ServiceParamList} from './routes/serviceRoutes';
import type {SettingsParamList} from './routes/settingsRoutes';

export type AuthStackParamList = {
  SignIn: undefined;
  VerifyCode: {email: string};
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
