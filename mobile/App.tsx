import { StatusBar } from 'expo-status-bar';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { TapGuardProvider } from './src/components/taps/useTap';
import { Column } from './src/components/ui/Column';
import { ScreenReaderProvider } from './src/context/ScreenReaderContext';
import { ServicesContext } from './src/context/ServicesContext';
import { ThemeProvider } from './src/context/ThemeContext';
import { Shell } from './src/navigation/Shell';
import { ErrorBoundary } from './src/screens/trouble/ErrorBoundary';
import type { Services } from './src/services/createServices';

export function App({ services }: { services: Services }) {
  return (
    <ServicesContext value={services}>
      <ThemeProvider>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <StatusBar style="auto" />
          <ScreenReaderProvider>
            <TapGuardProvider>
              <Column>
                <ErrorBoundary>
                  <Shell />
                </ErrorBoundary>
              </Column>
            </TapGuardProvider>
          </ScreenReaderProvider>
        </SafeAreaProvider>
      </ThemeProvider>
    </ServicesContext>
  );
}
