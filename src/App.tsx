import { useFonts } from 'expo-font';
import { NavigationBar } from 'expo-navigation-bar';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from '@/components/layout/ErrorBoundary';
import { ErrorScreen } from '@/components/layout/ErrorScreen';
import { UpdateRequiredScreen } from '@/components/layout/UpdateRequiredScreen';
import { Toast } from '@/components/overlay/Toast';
import { useAppStartup } from '@/hooks/useAppStartup';
import { useSelectedTheme } from '@/hooks/useSelectedTheme';
import { ServicesContext } from '@/hooks/useServices';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { DeviceServices } from '@/services/device/DeviceServices';
import { FONT_SOURCES, ThemeContext } from '@/theme';

void SplashScreen.preventAutoHideAsync();

interface AppProps {
  services: DeviceServices;
  /** Rendered inside the providers once startup is complete. */
  children?: ReactNode;
}

export const App = ({ services, children }: AppProps): ReactElement | null => {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const startup = useAppStartup(services);
  const theme = useSelectedTheme(services);
  const isLoading = startup.status === 'loading' || (!areFontsLoaded && fontError === null);

  useEffect(() => {
    if (!isLoading) SplashScreen.hide();
  }, [isLoading]);

  if (isLoading) return null;

  return (
    <ThemeContext value={theme}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style={theme.isDark ? 'light' : 'dark'} />
        <NavigationBar style={theme.isDark ? 'light' : 'dark'} />
        {startup.status === 'updateRequired' ? <UpdateRequiredScreen /> : null}
        {startup.status === 'failed' ? <ErrorScreen onRetry={startup.retry} /> : null}
        {startup.status === 'ready' ? (
          <ServicesContext value={startup.appServices}>
            <ErrorBoundary>
              <RootNavigator />
            </ErrorBoundary>
            <Toast />
            {children}
          </ServicesContext>
        ) : null}
      </SafeAreaProvider>
    </ThemeContext>
  );
};
