import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconDisc } from '@/components/Icon';
import { Text } from '@/components/Text';

const FEATURES = [
  { key: 'recipes', icon: 'pot-steam-outline' },
  { key: 'planner', icon: 'calendar-week-outline' },
  { key: 'goals', icon: 'target' },
  { key: 'report', icon: 'file-document-outline' },
  { key: 'healthStore', icon: 'run' },
  { key: 'web', icon: 'monitor' },
] as const;

export function PremiumFeatures(): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="list" className="gap-2">
      {FEATURES.map(({ key, icon }) => (
        <View key={key} role="listitem" className="flex-row items-center gap-3">
          <IconDisc name={icon} />
          <Text variant="item" className="flex-1">
            {t(`premium.features.${key}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}
