import './src/theme/global.css';

import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { memo, useDeferredValue, useEffect, type ComponentType, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Dimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
  type Metrics,
} from 'react-native-safe-area-context';

import { AfterFirstPaint } from '@/components/AfterFirstPaint';
import { ThemeProvider } from '@/components/layout/ThemeProvider';
import { startApp, type Startup } from '@/hooks/app/startApp';
import { useObservable } from '@/hooks/app/useObservable';
import { ServicesContext } from '@/hooks/app/useServices';
import { i18n } from '@/locales/i18n';
import { BackgroundTasks } from '@/navigation/BackgroundTasks';
import { RootNavigator } from '@/navigation/RootNavigator';
import { StartupProblemScreen } from '@/screens/Startup/StartupProblemScreen';
import type { Services } from '@/services/services';

void SplashScreen.preventAutoHideAsync();

/** A browser has no `initialWindowMetrics`, and without metrics the app would wait for a layout. */
function getInitialMetrics(): Metrics {
  const { width, height } = Dimensions.get('window');
  const insets = { top: 0, right: 0, bottom: 0, left: 0 };
  return initialWindowMetrics ?? { frame: { x: 0, y: 0, width, height }, insets };
}

interface AppProps {
  startup: Startup;
  Footer?: ComponentType;
}

function AppContent({ startup, Footer }: AppProps): ReactNode {
  const { status, services } = useObservable(startup.state);
  const isStarting = status === 'loadingSettings' || status === 'opening';

  useEffect(() => {
    if (!isStarting) SplashScreen.hide();
  }, [isStarting]);

  if (!isStarting && status !== 'ready') {
    return <StartupProblemScreen problem={status} onRetry={startup.retry} />;
  }
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={startup.queryClient}>
        <RootNavigator />
        {services && Footer && <Footer />}
        {services && (
          <AfterFirstPaint>
            <BackgroundTasks />
          </AfterFirstPaint>
        )}
      </QueryClientProvider>
    </ServicesContext>
  );
}

const App = memo(function App(props: AppProps): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={getInitialMetrics()}>
        <I18nextProvider i18n={i18n}>
          <ThemeProvider>
            <AppContent {...props} />
          </ThemeProvider>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
});

/**
 * Returns the root component. The database starts opening at once, before React first renders.
 * `Footer` renders beneath the app once it is open, with access to the same hooks.
 */
export function createApp(services: Services, Footer?: ComponentType): ComponentType {
  const startup = startApp(services);
  return function Root(): ReactNode {
    // A deferred render yields to the event loop, which lets the database open meanwhile.
    const hasSettings = useDeferredValue(useObservable(startup.state).status !== 'loadingSettings');
    return hasSettings && <App startup={startup} Footer={Footer} />;
  };
}
