import {useEffect, type ReactNode} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {StatusBar} from 'react-native';
import {initialWindowMetrics, SafeAreaProvider, type Metrics} from 'react-native-safe-area-context';
import {ToastProvider} from './components/ToastProvider';
import {PlatformContext} from './context/PlatformContext';
import {PreferencesProvider} from './context/PreferencesContext';
import {SessionControllerContext} from './context/SessionContext';
import type {SessionController} from './features/sessionController';
import {SessionGate} from './navigation/SessionGate';
import type {Platform} from './platform';
import {startTemporaryFileCleanup} from './printing/fileSharing';
import {CrashScreen} from './screens/startup/FailureScreens';
import {useTheme} from './theme';

interface AppProps {
  platform: Platform;
  sessionController: SessionController;
  /** The safe area before the first layout. */
  initialMetrics?: Metrics | null;
}

function ThemedStatusBar(): ReactNode {
  return <StatusBar barStyle={useTheme().isDark ? 'light-content' : 'dark-content'} />;
}

export function App({
  platform,
  sessionController,
  initialMetrics = initialWindowMetrics,
}: AppProps): ReactNode {
  useEffect(() => startTemporaryFileCleanup(platform), [platform]);

  return (
    <PlatformContext value={platform}>
      <SessionControllerContext value={sessionController}>
        <SafeAreaProvider initialMetrics={initialMetrics}>
          <PreferencesProvider>
            <ThemedStatusBar />
            <ErrorBoundary FallbackComponent={CrashScreen}>
              <ToastProvider>
                <SessionGate />
              </ToastProvider>
            </ErrorBoundary>
          </PreferencesProvider>
        </SafeAreaProvider>
      </SessionControllerContext>
    </PlatformContext>
  );
}
