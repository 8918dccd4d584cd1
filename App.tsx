import type { ComponentType, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './src/components/ErrorBoundary';
import { StartupGate } from './src/components/StartupGate';
import { ThemeProvider } from './src/components/ThemeProvider';
import { TimePickerRowContext, type TimePickerRowProps } from './src/components/TimePickerRow';
import { ToastHost } from './src/components/ToastHost';
import { WebViewContext, type WebViewProps } from './src/components/WebView';
import type { Services } from './src/createServices';
import { RootNavigator } from './src/navigation/RootNavigator';
import { QueryProvider } from './src/queries/QueryProvider';
import { ServicesContext } from './src/queries/servicesContext';

interface AppProps {
  services: Services;
  timePickerRow: ComponentType<TimePickerRowProps>;
  webView: ComponentType<WebViewProps>;
}

export function App({ services, timePickerRow, webView }: AppProps): ReactNode {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <QueryProvider>
            <ThemeProvider>
              <ErrorBoundary>
                <StartupGate>
                  <WebViewContext value={webView}>
                    <TimePickerRowContext value={timePickerRow}>
                      <RootNavigator />
                    </TimePickerRowContext>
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
