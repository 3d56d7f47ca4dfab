import {createBottomTabNavigator, type BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {ReactNode} from 'react';
import {useHasRole} from '../context/ShopProfileContext';
import {HomeScreen} from '../screens/home/HomeScreen';
import {InventoryScreen} from '../screens/inventory/InventoryScreen';
import {SellScreen} from '../screens/sell/SellScreen';
import {ServiceScreen} from '../screens/service/ServiceScreen';
import {TabBar} from './components/TabBar';
import {renderDownloadLayout} from './downloadLayout';
import type {TabParamList} from './types';

const Tabs = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps): ReactNode {
  return <TabBar {...props} />;
}

export function MainTabs(): ReactNode {
  const canSell = useHasRole('cashier');
  const canManageStock = useHasRole('stock_clerk');
  const canOpenService = useHasRole('service_desk', 'buyer');
  return (
    <Tabs.Navigator
      screenLayout={renderDownloadLayout}
      tabBar={renderTabBar}
      screenOptions={{headerShown: false}}>
      <Tabs.Screen name="Home" component={HomeScreen} />
      {canSell && <Tabs.Screen name="Sell" component={SellScreen} />}
      {canManageStock && <Tabs.Screen name="Inventory" component={InventoryScreen} />}
      {canOpenService && <Tabs.Screen name="Service" component={ServiceScreen} />}
    </Tabs.Navigator>
  );
}
