import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { DeferredWriteToast } from './components/app/DeferredWriteToast';
import { ErrorBoundary } from './components/app/ErrorBoundary';
import { DialogProvider, ThemeProvider } from './design';
import { RootNavigator } from './navigation/RootNavigator';
import { LaunchScreen } from './screens/LaunchScreen';
import type { Services } from './services';
import { ClearAllDataContext, RuntimeProvider, useOpenedRuntime, useSettings } from './state';

export function App({ services }: { services: Services }): ReactElement {
  const { state, retryOpening, clearAllData } = useOpenedRuntime(services);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          {state.status === 'ready' ? (
            <RuntimeProvider runtime={state.runtime}>
              <ClearAllDataContext value={clearAllData}>
                <RunningApp />
              </ClearAllDataContext>
            </RuntimeProvider>
          ) : (
            <ThemeProvider>
              <LaunchScreen state={state} onRetry={retryOpening} />
            </ThemeProvider>
          )}
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function RunningApp(): ReactElement {
  return (
    <ThemeProvider preference={useSettings().theme}>
      <ErrorBoundary>
        <DialogProvider>
          <RootNavigator />
          <DeferredWriteToast />
        </DialogProvider>
      </ErrorBoundary>
    </ThemeProvider>
  );
}
