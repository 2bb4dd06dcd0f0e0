import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createStaticNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLayout } from '@/hooks/useLayout';
import { useSettings } from '@/hooks/useSettings';
import { OnboardingScreen } from '@/screens/Onboarding/OnboardingScreen';
import { createNavigationTheme } from '@/theme/libraryThemes';
import { useColorScheme } from '@/theme/theme';

import { RouteBoundary } from './RouteBoundary';
import { SCREENS, SHEETS, TABS } from './routes';
import { TabBar } from './TabBar';

function useIsOnboarded(): boolean {
  return useSettings((settings) => settings.isOnboarded);
}

function useNeedsOnboarding(): boolean {
  return !useIsOnboarded();
}

const Tabs = createBottomTabNavigator({
  tabBar: (props) => <TabBar {...props} />,
  screenLayout: ({ children }) => <RouteBoundary>{children}</RouteBoundary>,
  backBehavior: 'history',
  screens: TABS,
}).with(function ResponsiveTabs({ Navigator }) {
  const { hasRail } = useLayout();
  return (
    <Navigator
      screenOptions={{ headerShown: false, tabBarPosition: hasRail ? 'left' : 'bottom' }}
    />
  );
});

// The "contained" presentations keep iOS modals beneath dialogs, which render at the app's root.
const RootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  screenLayout: ({ children, route }) => (
    <RouteBoundary closesOnEscape={route.name !== 'Tabs'}>{children}</RouteBoundary>
  ),
  screens: {
    Tabs: { screen: Tabs, if: useIsOnboarded },
    Onboarding: { screen: OnboardingScreen, if: useNeedsOnboarding, linking: 'welcome' },
  },
  groups: {
    Screens: {
      if: useIsOnboarded,
      screens: SCREENS,
      screenOptions: ({ navigation, route }) => {
        const { routes } = navigation.getState();
        const routesBelow = routes.slice(
          0,
          routes.findIndex(({ key }) => key === route.key),
        );
        const isAboveSheet = routesBelow.some(({ name }) => name in SHEETS);
        return { presentation: isAboveSheet ? 'containedModal' : 'card' };
      },
    },
    Sheets: {
      if: useIsOnboarded,
      screens: SHEETS,
      screenOptions: {
        presentation: 'containedTransparentModal',
        animation: 'fade',
        contentStyle: { backgroundColor: 'transparent' },
      },
    },
  },
});

type RootStackType = typeof RootStack;

declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
  interface RootNavigator extends RootStackType {}
}

const Navigation = createStaticNavigation(RootStack);

const LINKING = { prefixes: ['lipidary://'], config: { initialRouteName: 'Tabs' } };

export function RootNavigator(): ReactNode {
  const { t } = useTranslation();
  const scheme = useColorScheme();
  const theme = useMemo(() => createNavigationTheme(scheme), [scheme]);
  return (
    <Navigation
      theme={theme}
      linking={LINKING}
      documentTitle={{
        formatter: (options) => [options?.title, t('common.appName')].filter(Boolean).join(' · '),
      }}
    />
  );
}
