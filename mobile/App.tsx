import { StatusBar } from 'expo-status-bar';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { TapGuardProvider } from '@/components/taps/useTap';
import { Column } from '@/components/ui/Column';
import { ScreenReaderProvider } from '@/context/ScreenReaderContext';
import { ServicesContext } from '@/context/ServicesContext';
import { ThemeProvider } from '@/context/ThemeContext';
import { Shell } from '@/navigation/Shell';
import { ErrorBoundary } from '@/screens/trouble/ErrorBoundary';
import type { Services } from '@/services/createServices';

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
