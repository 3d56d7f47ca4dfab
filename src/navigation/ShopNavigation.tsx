import type {InitialState, NavigationState} from '@react-navigation/native';
import {useEffect, useRef, type ReactNode} from 'react';
import {useSession} from '../context/SessionContext';
import {ShopProfileContext} from '../context/ShopProfileContext';
import {invalidateAllTables} from '../features/api';
import {useGetShopProfileQuery} from '../features/shopApi';
import {useAccountsState} from '../hooks/useAccounts';
import {useAppDispatch} from '../hooks/useAppStore';
import {ClockPrompt} from '../screens/clock/ClockPrompt';
import {ApprovalSheet} from '../screens/pin/ApprovalSheet';
import {LockGate} from '../screens/pin/LockGate';
import {StorageFailureScreen} from '../screens/startup/FailureScreens';
import {LaunchScreen} from '../screens/startup/LaunchScreen';
import {ThemedNavigationContainer} from './components/ThemedNavigationContainer';
import {RootStack} from './RootStack';

/** Returns a state with only the selected tab of `state`. A role without that tab starts on Home. */
function extractTabState(state: NavigationState | undefined): InitialState | undefined {
  const tabs = state?.routes[0].state;
  return (
    tabs && {routes: [{name: 'Tabs', state: {routes: [{name: tabs.routes[tabs.index ?? 0].name}]}}]}
  );
}

/** The screens of the active staff member. A switch unmounts them all, and keeps only the tab. */
export function ShopNavigation(): ReactNode {
  const {accounts} = useSession();
  const dispatch = useAppDispatch();
  const {activeStaffId} = useAccountsState();
  const {data: shopProfile, error, refetch} = useGetShopProfileQuery();
  const tabStateRef = useRef<InitialState>(undefined);

  // A query's result can depend on the active staff member.
  useEffect(
    () => accounts.subscribeToState(() => dispatch(invalidateAllTables())),
    [accounts, dispatch],
  );

  if (shopProfile?.staff.id !== activeStaffId) {
    return error ? <StorageFailureScreen onRetry={refetch} /> : <LaunchScreen />;
  }
  return (
    <ShopProfileContext key={activeStaffId} value={shopProfile}>
      <LockGate>
        <ThemedNavigationContainer
          initialState={tabStateRef.current}
          onStateChange={state => {
            tabStateRef.current = extractTabState(state);
          }}>
          <RootStack />
        </ThemedNavigationContainer>
        <ClockPrompt />
        <ApprovalSheet />
      </LockGate>
    </ShopProfileContext>
  );
}
