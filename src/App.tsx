import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ClockProvider } from '@/context/ClockContext';
import { DialogProvider } from '@/context/DialogContext';
import { SessionProvider } from '@/context/SessionContext';
import { SnackbarProvider } from '@/context/SnackbarContext';
import { ThemeProvider } from '@/context/ThemeContext';
import { HandoverGuard } from '@/navigation/HandoverGuard';
import { RootNavigator } from '@/navigation/RootNavigator';
import { useConnectivityMonitor } from '@/services/api/connectivity';
import { queryClient } from '@/services/api/query-client';
import { KeyboardProvider } from '@/services/device/keyboard';
import { usePageEvents } from '@/services/device/page-events';
import { fontSources } from '@/theme/fonts';

// RootNavigator or HandoverGuard hides the splash screen once the first screen is ready.
void SplashScreen.preventAutoHideAsync();

export function App() {
  const [areFontsLoaded, fontError] = useFonts(fontSources);
  useConnectivityMonitor();
  usePageEvents();
  if (!areFontsLoaded && !fontError) return null;

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <ThemeProvider>
            <SnackbarProvider>
              <DialogProvider>
                <SessionProvider>
                  <ClockProvider>
                    <HandoverGuard>
                      <RootNavigator />
                    </HandoverGuard>
                  </ClockProvider>
                </SessionProvider>
              </DialogProvider>
            </SnackbarProvider>
          </ThemeProvider>
        </QueryClientProvider>
      </KeyboardProvider>
    </SafeAreaProvider>
  );
}
