import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createStaticNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo, useMemo, type ReactNode } from 'react';

import { useLayout } from '@/hooks/ui/useLayout';
import { OnboardingScreen } from '@/screens/Onboarding/OnboardingScreen';
import { OwnershipConflictScreen } from '@/screens/OwnershipConflict/OwnershipConflictScreen';
import { InitialSignInScreen } from '@/screens/SignIn/SignInScreen';
import { WebAccessRefusedScreen } from '@/screens/WebAccess/WebAccessRefusedScreen';
import { createNavigationTheme } from '@/theme/libraryThemes';
import { useColorScheme } from '@/theme/theme';

import { createStageCondition } from './appStage';
import { DoubleTapGuard } from './DoubleTapGuard';
import { SelectedTabContext, StackBoundary, TabBoundary } from './RouteBoundary';
import { SCREENS, SHEETS, TABS } from './routes';
import { TabBar } from './TabBar';

const useIsDiaryOpen = createStageCondition('diary');

const Tabs = createBottomTabNavigator({
  tabBar: (props) => <TabBar {...props} />,
  layout: ({ children, state }) => (
    <SelectedTabContext value={state.routes[state.index]?.key}>{children}</SelectedTabContext>
  ),
  screenLayout: ({ children }) => <TabBoundary>{children}</TabBoundary>,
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
  // Opens the link that the app was launched with once sign-in or onboarding is complete.
  UNSTABLE_routeNamesChangeBehavior: 'lastUnhandled',
  layout: ({ children, state }) => (
    <>
      {children}
      <DoubleTapGuard routeKey={state.routes[state.index]?.key} />
    </>
  ),
  screenLayout: ({ children }) => <StackBoundary>{children}</StackBoundary>,
  screens: {
    Tabs: { screen: Tabs, if: useIsDiaryOpen },
    Onboarding: {
      screen: OnboardingScreen,
      if: createStageCondition('onboarding'),
      linking: 'welcome',
    },
    OnboardingSignIn: {
      screen: InitialSignInScreen,
      if: createStageCondition('onboarding'),
      linking: 'welcome/sign-in',
    },
    WebSignIn: {
      screen: InitialSignInScreen,
      if: createStageCondition('webSignIn'),
      linking: 'web/sign-in',
    },
    WebAccessRefused: {
      screen: WebAccessRefusedScreen,
      if: createStageCondition('webAccessRefused'),
      linking: 'web/premium',
    },
    OwnershipConflict: {
      screen: OwnershipConflictScreen,
      if: createStageCondition('ownershipConflict'),
      linking: 'account/records',
    },
  },
  groups: {
    Screens: {
      if: useIsDiaryOpen,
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
      if: useIsDiaryOpen,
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

export const RootNavigator = memo(function RootNavigator(): ReactNode {
  const scheme = useColorScheme();
  const theme = useMemo(() => createNavigationTheme(scheme), [scheme]);
  return <Navigation theme={theme} linking={LINKING} documentTitle={{ enabled: false }} />;
});
