import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './components/app/ErrorBoundary';
import { DialogProvider, ThemeProvider } from './design';
import { RootNavigator } from './navigation/RootNavigator';
import { LaunchScreen } from './screens/LaunchScreen';
import type { Services } from './services';
import { RuntimeProvider, useOpenedRuntime } from './state';

export function App({ services }: { services: Services }): ReactElement {
  const [state, reopenRuntime] = useOpenedRuntime(services);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ThemeProvider>
            {state.status === 'ready' ? (
              <ErrorBoundary>
                <RuntimeProvider runtime={state.runtime}>
                  <DialogProvider>
                    <RootNavigator />
                  </DialogProvider>
                </RuntimeProvider>
              </ErrorBoundary>
            ) : (
              <LaunchScreen state={state} onRetry={reopenRuntime} />
            )}
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
