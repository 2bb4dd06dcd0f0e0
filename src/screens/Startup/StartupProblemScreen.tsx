import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import type { IconName } from '@/components/Icon';
import type { StartupProblem } from '@/hooks/app/startApp';

const ICONS: Record<StartupProblem, IconName> = {
  failed: 'database-alert-outline',
  newerDatabase: 'update',
  otherTab: 'tab',
};

interface StartupProblemScreenProps {
  problem: StartupProblem;
  onRetry(): Promise<void>;
}

export function StartupProblemScreen({ problem, onRetry }: StartupProblemScreenProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="main" className="flex-1 justify-center">
      <EmptyState
        icon={ICONS[problem]}
        title={t(`shell.startup.${problem}.title`)}
        message={t(`shell.startup.${problem}.message`)}
      >
        {problem === 'failed' && <Button label={t('common.retry')} onPress={onRetry} />}
      </EmptyState>
    </View>
  );
}
