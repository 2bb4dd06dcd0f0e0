import { useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import { createContext, useContext, type ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { FocusScope } from '@/components/layout/FocusScope';
import { selectDay, useToday } from '@/hooks/diary/useDays';
import { useReturnToDayLog } from '@/hooks/ui/useCloseScreen';

import { StartupGate } from './StartupGate';

function RouteError({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const returnToDayLog = useReturnToDayLog();

  function returnToToday(): void {
    selectDay(today);
    returnToDayLog();
    resetErrorBoundary();
  }

  return (
    <View role="alert" className="flex-1 justify-center bg-page">
      <EmptyState
        icon="alert-circle-outline"
        title={t('shell.screenError.title')}
        message={t('shell.screenError.message')}
      >
        <Button label={t('shell.screenError.goHome')} onPress={returnToToday} />
        <Button variant="text" label={t('common.retry')} onPress={resetErrorBoundary} />
      </EmptyState>
    </View>
  );
}

interface RouteBoundaryProps {
  closesOnEscape?: boolean;
  isHidden?: boolean;
  children: ReactNode;
}

/** Wraps every route: contains its errors, and scopes keyboard focus to it. */
function RouteBoundary({ closesOnEscape, isHidden, children }: RouteBoundaryProps): ReactNode {
  const navigation = useNavigation();
  return (
    <FocusScope
      isActive={useIsFocused()}
      isHidden={isHidden}
      onEscape={closesOnEscape ? navigation.goBack : undefined}
    >
      <ErrorBoundary FallbackComponent={RouteError}>{children}</ErrorBoundary>
    </FocusScope>
  );
}

export function StackBoundary({ children }: { children: ReactNode }): ReactNode {
  if (useRoute().name === 'Tabs') return <RouteBoundary>{children}</RouteBoundary>;
  return (
    <RouteBoundary closesOnEscape>
      <StartupGate>{children}</StartupGate>
    </RouteBoundary>
  );
}

/**
 * The selected tab's route key. `useNavigationState` misses a change of tab that comes from a
 * `screen` parameter, because the navigator applies that parameter while rendering.
 */
export const SelectedTabContext = createContext<string | undefined>(undefined);

/** The selected tab stays visible while unfocused, because a sheet covers only part of it. */
export function TabBoundary({ children }: { children: ReactNode }): ReactNode {
  const isSelected = useContext(SelectedTabContext) === useRoute().key;
  return (
    <RouteBoundary isHidden={!isSelected}>
      <StartupGate>{children}</StartupGate>
    </RouteBoundary>
  );
}
