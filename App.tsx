import type { ComponentType, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './src/components/ErrorBoundary';
import { StartupGate } from './src/components/StartupGate';
import { ThemeProvider } from './src/components/ThemeProvider';
import { ToastHost } from './src/components/ToastHost';
import { WebViewContext, type WebViewProps } from './src/components/WebView';
import type { Services } from './src/createServices';
import { RootNavigator } from './src/navigation/RootNavigator';
import { QueryProvider } from './src/queries/QueryProvider';
import { ServicesContext } from './src/queries/servicesContext';

interface AppProps {
  services: Services;
  webView: ComponentType<WebViewProps>;
}

export function App({ services, webView }: AppProps): ReactNode {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <QueryProvider>
            <ThemeProvider>
              <ErrorBoundary>
                <StartupGate>
                  <WebViewContext value={webView}>
                    <RootNavigator />
                  </WebViewContext>
                </StartupGate>
              </ErrorBoundary>
              <ToastHost />
            </ThemeProvider>
          </QueryProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
