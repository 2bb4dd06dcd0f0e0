import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TargetStatus } from '@/domain/health/lipidRating';

import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';

const STATUS_ICONS: Record<TargetStatus, IconName> = {
  within: 'check',
  above: 'arrow-up',
  below: 'arrow-down',
};

export function TargetStatusLabel({ status }: { status: TargetStatus }): ReactNode {
  const { t } = useTranslation();
  const color = status === 'within' ? 'withinGoal' : 'overGoal';
  return (
    <View className="flex-row items-center gap-1">
      <Icon name={STATUS_ICONS[status]} color={color} size={16} />
      <Text variant="strong" color={color} className="shrink">
        {t(`measures.targetStatus.${status}`)}
      </Text>
    </View>
  );
}
