import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastProvider } from './src/components/ui';
import { RuntimeProvider } from './src/hooks';
import { RootNavigator } from './src/navigation/RootNavigator';
import { CrashScreen } from './src/screens/startup/CrashScreen';
import type { AppRuntime } from './src/sync/appRuntime';

interface Props {
  runtime: AppRuntime;
}

export default function App({ runtime }: Props): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar barStyle="dark-content" />
        <ErrorBoundary FallbackComponent={CrashScreen}>
          <RuntimeProvider runtime={runtime}>
            <ToastProvider>
              <RootNavigator />
            </ToastProvider>
          </RuntimeProvider>
        </ErrorBoundary>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
