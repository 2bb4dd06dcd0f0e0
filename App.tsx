import './src/theme/global.css';

import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ThemeProvider } from '@/components/layout/ThemeProvider';
import { ServicesContext, type OpenServices } from '@/hooks/app/useServices';
import { useStartup } from '@/hooks/app/useStartup';
import { createQueryClient } from '@/hooks/database/queryClient';
import { i18n } from '@/locales/i18n';
import { BackgroundTasks } from '@/navigation/BackgroundTasks';
import { RootNavigator } from '@/navigation/RootNavigator';
import { StartupProblemScreen } from '@/screens/Startup/StartupProblemScreen';
import type { Services } from '@/services/services';

void SplashScreen.preventAutoHideAsync();

interface AppProps<AppServices> {
  services: AppServices;
  /** Rendered beneath the app once its database is open, with access to the same hooks. */
  children?: ReactNode;
}

function OpenApp({ services, children }: AppProps<OpenServices>): ReactNode {
  const [queryClient] = useState(() => createQueryClient(services.database));
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        {children}
        <BackgroundTasks />
      </QueryClientProvider>
    </ServicesContext>
  );
}

export function App({ services, children }: AppProps<Services>): ReactNode {
  const [startup, retryStartup] = useStartup(services);
  const { status } = startup;
  const isStarting = status === 'loadingSettings' || status === 'opening';

  useEffect(() => {
    if (!isStarting) SplashScreen.hide();
  }, [isStarting]);

  if (status === 'loadingSettings') return null;

  // Creating the element loads the navigator's modules while the database is still opening.
  const navigator = <RootNavigator />;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <I18nextProvider i18n={i18n}>
          <ThemeProvider>
            {startup.status === 'ready' && (
              <OpenApp services={startup.services}>
                {navigator}
                {children}
              </OpenApp>
            )}
            {!isStarting && status !== 'ready' && (
              <StartupProblemScreen problem={status} onRetry={retryStartup} />
            )}
          </ThemeProvider>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
