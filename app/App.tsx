import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { OverlayHost } from './components/ui/OverlayHost';
import { QueryProvider } from './context/QueryProvider';
import { RuntimeContext } from './context/RuntimeContext';
import { SheetProvider } from './context/SheetContext';
import { ThemeProvider } from './context/ThemeProvider';
import { ToastProvider } from './context/ToastContext';
import { useAppState } from './hooks/useAppState';
import { RootNavigator } from './navigation/RootNavigator';
import type { Runtime } from './runtime/startRuntime';
import { ErrorBoundary } from './screens/launch/ErrorBoundary';
import { StorageErrorScreen } from './screens/launch/StorageErrorScreen';
import { FONT_FILES } from './theme/fonts';

/** Keeps the splash screen up until the fonts and the recent records have loaded. */
function LoadedApp(): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const isLoading = useAppState((state) => state.loadStatus === 'loading');
  const hasLoadFailed = useAppState((state) => state.loadStatus === 'failed');
  const isReady = !isLoading && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <ThemeProvider>
      <ErrorBoundary>
        {hasLoadFailed ? <StorageErrorScreen /> : <RootNavigator />}
        <OverlayHost />
      </ErrorBoundary>
    </ThemeProvider>
  );
}

export function App({ runtime }: { runtime: Runtime }): ReactElement {
  return (
    <RuntimeContext value={runtime}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <QueryProvider>
            <ToastProvider>
              <SheetProvider>
                <LoadedApp />
              </SheetProvider>
            </ToastProvider>
          </QueryProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </RuntimeContext>
  );
}
