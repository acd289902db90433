import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { QueryProvider } from '@/components/app/QueryProvider';
import { ImageAccessProvider } from '@/components/ui';
import { LocationProvider } from '@/hooks/useLocation';
import { AppNavigation } from '@/navigation/AppNavigation';
import { RecoveryScreen } from '@/screens/RecoveryScreen';
import type { Services } from '@/services/services';
import { ServicesProvider } from '@/services/ServicesProvider';
import { StoreProvider, useApiUrl, usePreference, useSession } from '@/store';
import { ThemeProvider, useAppFonts } from '@/theme';

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactElement {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesProvider value={services}>
            <StoreProvider services={services}>
              <LocationProvider>
                <AppContent />
              </LocationProvider>
            </StoreProvider>
          </ServicesProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** Keeps the splash screen up until the fonts and the stored session have loaded. */
function AppContent(): ReactElement | null {
  const session = useSession();
  const apiUrl = useApiUrl();
  const [themePreference] = usePreference('theme');
  const isReady = useAppFonts() && session.status !== 'restoring';
  const token = session.status === 'signedIn' ? session.token : null;

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <ThemeProvider preference={themePreference}>
      <ErrorBoundary FallbackComponent={RecoveryScreen}>
        <ImageAccessProvider baseUrl={apiUrl} token={token}>
          <QueryProvider token={token}>
            <AppNavigation />
          </QueryProvider>
        </ImageAccessProvider>
      </ErrorBoundary>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
