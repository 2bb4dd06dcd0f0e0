import { useNavigation } from '@react-navigation/native';
import { memo, useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { Day } from '@/domain/days';
import type { LogEntry } from '@/domain/diary/logEntry';
import type { Meal } from '@/domain/diary/meals';
import { isFoodLogged, listUsualFoods } from '@/domain/diary/usualFoods';
import type { FoodAmount } from '@/domain/food/amounts';
import { useAddLogEntries } from '@/hooks/diary/useLogEntries';
import { useFoodHistory } from '@/hooks/foods/useFoodHistory';
import { useLayout } from '@/hooks/ui/useLayout';
import { moveToastToTop } from '@/hooks/ui/useToast';
import { formatAmount } from '@/locales/formatAmount';

/** The height at the bottom of the window that the tab bar and a toast can cover. */
const TOAST_ZONE_HEIGHT = 220;

interface UsualFoodChipProps {
  item: FoodAmount;
  isLogged: boolean;
  onLog(item: FoodAmount): Promise<void>;
}

const UsualFoodChip = memo(function UsualFoodChip({
  item,
  isLogged,
  onLog,
}: UsualFoodChipProps): ReactNode {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  const amount = formatAmount(item.amount);
  return (
    <View className={`p-1 ${isCompact ? 'w-full' : 'w-1/2'}`}>
      <Touchable
        aria-label={t('diary.usualFoods.log', { name: item.food.name, amount })}
        onPress={() => onLog(item)}
        className="min-h-12 flex-row items-center gap-1.5 rounded-full border border-outline py-1 pl-2.5 pr-3"
      >
        <Icon name={isLogged ? 'check' : 'plus'} size={18} />
        <View className="flex-1">
          <Text variant="strong" numberOfLines={1}>
            {item.food.name}
          </Text>
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {amount}
          </Text>
        </View>
      </Touchable>
    </View>
  );
});

interface UsualFoodsProps {
  day: Day;
  meal: Meal;
  entries: readonly LogEntry[];
}

/** Logs one of the meal's usual foods, in its last portion, with one tap. */
export function UsualFoods({ day, meal, entries }: UsualFoodsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const windowHeight = useWindowDimensions().height;
  const groupRef = useRef<View>(null);
  const addLogEntries = useAddLogEntries();
  const { data: history = [] } = useFoodHistory();
  // The first tap freezes the list until Day Log loses focus, so no chip moves between taps.
  const [frozenItems, setFrozenItems] = useState<FoodAmount[] | null>(null);
  useEffect(() => navigation.addListener('blur', () => setFrozenItems(null)), [navigation]);
  const items = frozenItems ?? listUsualFoods(history, meal, entries);

  const logFood = useLatestCallback(async ({ food, amount }: FoodAmount) => {
    setFrozenItems(items);
    await addLogEntries([{ kind: 'food', date: day, meal, food, amount }]);
    groupRef.current?.measureInWindow((_x, y, _width, height) => {
      if (y + height > windowHeight - TOAST_ZONE_HEIGHT) moveToastToTop();
    });
  });

  if (items.length === 0) return null;
  return (
    <View
      ref={groupRef}
      role="group"
      aria-label={t('diary.usualFoods.title')}
      className="flex-row flex-wrap px-2 pb-2"
    >
      {items.map((item) => (
        <UsualFoodChip
          key={item.food.id}
          item={item}
          isLogged={isFoodLogged(entries, item.food.id)}
          onLog={logFood}
        />
      ))}
    </View>
  );
}
