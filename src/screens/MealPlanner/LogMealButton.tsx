import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import type { MealPlan } from '@/domain/planning/dayPlan';
import { useLogPlannedMeal } from '@/hooks/planning/usePlan';
import { formatMealSlot } from '@/locales/formatPlan';

export function LoggedLabel({ className = '' }: { className?: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className={`flex-row items-center gap-1 ${className}`}>
      <Icon name="check-circle" color="action" size={16} />
      <Text variant="label">{t('planner.meal.logged')}</Text>
    </View>
  );
}

/** Logs the meal's unlogged items, or states that all of them are logged. */
export function LogMealButton({ mealPlan: { slot, status } }: { mealPlan: MealPlan }): ReactNode {
  const { t } = useTranslation();
  const logPlannedMeal = useLogPlannedMeal();
  if (status === 'empty') return null;
  if (status === 'logged') return <LoggedLabel className="px-3" />;
  return (
    <Button
      variant="text"
      icon="notebook-plus-outline"
      label={t('planner.meal.log')}
      accessibilityLabel={t('planner.meal.logLabel', { slot: formatMealSlot(slot) })}
      onPress={() => logPlannedMeal(slot)}
    />
  );
}
