import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CATEGORY_ICONS } from '@/components/food/categoryIcons';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { Day } from '@/domain/days';
import { MEALS } from '@/domain/diary/meals';
import { NUTRIENTS } from '@/domain/nutrients';
import { findMainItem, type DayPlan, type MealPlan } from '@/domain/planning/dayPlan';
import { useToday } from '@/hooks/diary/useDays';
import { formatDay } from '@/locales/formatDay';
import { formatPlanItemCount } from '@/locales/formatPlan';
import type { ColorName } from '@/theme/tokens';

import { describeDayProgress, formatCellTotal, STATUS_STYLES } from '../Calendar/dayStatus';
import { WeekdayLabel } from '../Calendar/WeekdayLabel';

// The label column and the day columns share these classes, which keeps their rows aligned.
const COLUMN_CLASSES = 'justify-end gap-1 py-1.5';
const CELL_CLASSES = 'h-7 items-center justify-center';
const TOTAL_CLASSES = 'h-9 items-center';

/** Its growth with the user's text size is capped, because eight columns must fit in a row. */
function GridText({ color, children }: { color?: ColorName; children: string }): ReactNode {
  return (
    <Text
      variant="label"
      color={color}
      maxFontSizeMultiplier={1.2}
      className="text-center web:text-[length:min(0.75rem,14px)] web:leading-[18px]"
    >
      {children}
    </Text>
  );
}

function describeDayPlan(dayPlan: DayPlan): string {
  const { day, items } = dayPlan;
  const dayText = items.length === 0 ? formatDay(day, 'full') : describeDayProgress(dayPlan);
  return `${dayText}, ${formatPlanItemCount(items.length)}`;
}

function MealCell({ mealPlan: { items, status } }: { mealPlan: MealPlan }): ReactNode {
  const mainItem = findMainItem(items);
  if (!mainItem) return <View className={`${CELL_CLASSES} rounded-mark border border-hairline`} />;
  const icon = status === 'logged' ? 'check-circle' : CATEGORY_ICONS[mainItem.food.category];
  return (
    <View className={`${CELL_CLASSES} rounded-mark bg-raised`}>
      <Icon name={icon} color={status === 'logged' ? 'action' : 'textSecondary'} size={16} />
    </View>
  );
}

function DayTotal({ dayPlan: { total, status } }: { dayPlan: DayPlan }): ReactNode {
  const { color, icon } = STATUS_STYLES[status];
  return (
    <View className={TOTAL_CLASSES}>
      <GridText color={color}>{formatCellTotal(total)}</GridText>
      {icon && <Icon name={icon} color={color} size={12} />}
    </View>
  );
}

function RowLabels(): ReactNode {
  const { t } = useTranslation();
  return (
    <View aria-hidden className={`${COLUMN_CLASSES} pr-0.5`}>
      {MEALS.map((meal) => (
        <View key={meal} className={CELL_CLASSES}>
          <GridText color="textMuted">{t(`planner.mealInitials.${meal}`)}</GridText>
        </View>
      ))}
      <View className={TOTAL_CLASSES}>
        <GridText color="cholesterol">{NUTRIENTS.cholesterolMg.unit}</GridText>
      </View>
    </View>
  );
}

interface WeekOverviewProps {
  days: readonly DayPlan[];
  selectedIndex: number;
  onSelect(day: Day): void;
}

/** The week grid for narrow windows. Each column shows a day's meals and selects that day. */
export function WeekOverview({ days, selectedIndex, onSelect }: WeekOverviewProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <View role="group" aria-label={t('planner.week.label')} className="flex-row">
      <RowLabels />
      {days.map((dayPlan, index) => {
        const isSelected = index === selectedIndex;
        return (
          <Touchable
            key={index}
            aria-label={describeDayPlan(dayPlan)}
            aria-current={isSelected ? 'date' : undefined}
            accessibilityState={{ selected: isSelected }}
            onPress={() => onSelect(dayPlan.day)}
            className={`${COLUMN_CLASSES} flex-1 rounded-field border px-0.5 ${isSelected ? 'border-action bg-card' : 'border-page bg-page'}`}
          >
            <WeekdayLabel day={dayPlan.day} isEmphasized={dayPlan.day === today} />
            <GridText>{formatDay(dayPlan.day, 'dayOfMonth')}</GridText>
            {dayPlan.meals.map((mealPlan) => (
              <MealCell key={mealPlan.slot.meal} mealPlan={mealPlan} />
            ))}
            <DayTotal dayPlan={dayPlan} />
          </Touchable>
        );
      })}
    </View>
  );
}
