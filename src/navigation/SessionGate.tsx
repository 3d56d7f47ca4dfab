import {useEffect, useSyncExternalStore, type ReactNode} from 'react';
import {Provider} from 'react-redux';
import {SessionContext, useSessionController} from '../context/SessionContext';
import {ShopProfileContext} from '../context/ShopProfileContext';
import {useGetShopProfileQuery} from '../features/shopApi';
import {ClockPrompt} from '../screens/clock/ClockPrompt';
import {LaunchScreen} from '../screens/startup/LaunchScreen';
import {StorageFailureScreen} from '../screens/startup/FailureScreens';
import {AuthStack} from './AuthStack';
import {ThemedNavigationContainer} from './components/ThemedNavigationContainer';
import {RootStack} from './RootStack';

function ShopNavigation(): ReactNode {
  const {data: shopProfile, error, refetch} = useGetShopProfileQuery();
  if (!shopProfile) {
    return error ? <StorageFailureScreen onRetry={refetch} /> : <LaunchScreen />;
  }
  return (
    <ShopProfileContext value={shopProfile}>
      <ThemedNavigationContainer>
        <RootStack />
      </ThemedNavigationContainer>
      <ClockPrompt />
    </ShopProfileContext>
  );
}

/** Restores the stored session, and renders sign-in or the shop accordingly. */
export function SessionGate(): ReactNode {
  const controller = useSessionController();
  const state = useSyncExternalStore(controller.subscribeToState, controller.getState);

  useEffect(() => {
    void controller.restoreSession();
    return () => {
      void controller.releaseResources();
    };
  }, [controller]);

  switch (state.status) {
    case 'loading':
      return <LaunchScreen />;
    case 'failed':
      return <StorageFailureScreen onRetry={() => controller.restoreSession()} />;
    case 'signedOut':
      return <AuthStack signOutReason={state.reason} />;
    case 'signedIn':
      return (
        <SessionContext value={state.session}>
          <Provider store={state.store}>
            <ShopNavigation />
          </Provider>
        </SessionContext>
      );
  }
}
