import type {ParamListBase} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {hasRole} from '@torit/domain';
import type {ComponentType, ReactNode} from 'react';
import {useShopProfile} from '../context/ShopProfileContext';
import {renderDownloadLayout} from './downloadLayout';
import {MainTabs} from './MainTabs';
import {CHECKOUT_SCREENS} from './routes/checkoutRoutes';
import {EMI_SCREENS} from './routes/emiRoutes';
import {HISTORY_SCREENS} from './routes/historyRoutes';
import {INVENTORY_SCREENS} from './routes/inventoryRoutes';
import {RECEIPT_SCREENS} from './routes/receiptRoutes';
import {RECONCILIATION_SCREENS} from './routes/reconciliationRoutes';
import {REPORT_SCREENS} from './routes/reportRoutes';
import {SERVICE_SCREENS} from './routes/serviceRoutes';
import {SETTINGS_SCREENS} from './routes/settingsRoutes';

// ScreenDefinitions has already checked each component against its own route's params.
const Stack = createNativeStackNavigator<ParamListBase>();

const SCREENS = {
  ...CHECKOUT_SCREENS,
  ...EMI_SCREENS,
  ...HISTORY_SCREENS,
  ...INVENTORY_SCREENS,
  ...RECEIPT_SCREENS,
  ...RECONCILIATION_SCREENS,
  ...REPORT_SCREENS,
  ...SERVICE_SCREENS,
  ...SETTINGS_SCREENS,
};

export function RootStack(): ReactNode {
  const {staff} = useShopProfile();
  const allowedScreens = Object.entries(SCREENS).filter(
    ([, {allowedRoles}]) => allowedRoles?.some(role => hasRole(staff.roles, role)) ?? true,
  );
  return (
    <Stack.Navigator screenLayout={renderDownloadLayout} screenOptions={{headerShown: false}}>
      <Stack.Screen name="Tabs" component={MainTabs} />
      {allowedScreens.map(([name, {component}]) => (
        <Stack.Screen key={name} name={name} component={component as ComponentType} />
      ))}
    </Stack.Navigator>
  );
}
