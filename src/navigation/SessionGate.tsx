import {useEffect, useSyncExternalStore, type ReactNode} from 'react';
import {Provider} from 'react-redux';
import {SessionContext, useSessionController} from '../context/SessionContext';
import {LaunchScreen} from '../screens/startup/LaunchScreen';
import {StorageFailureScreen} from '../screens/startup/FailureScreens';
import {AuthStack} from './AuthStack';
import {ShopNavigation} from './ShopNavigation';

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
