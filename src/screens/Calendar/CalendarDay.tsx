import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { Day } from '@/domain/days';
import type { DayProgress } from '@/domain/diary/dayProgress';
import { formatDay } from '@/locales/formatDay';
import { getTint, usePalette } from '@/theme/theme';

import { describeDayProgress, STATUS_STYLES } from './dayStatus';

export interface DayButtonProps {
  progress: DayProgress;
  isSelected: boolean;
  isToday: boolean;
  isDisabled: boolean;
  onSelect(day: Day): void;
}

export const CalendarDay = memo(function CalendarDay({
  progress,
  isSelected,
  isToday,
  isDisabled,
  onSelect,
}: DayButtonProps): ReactNode {
  const palette = usePalette();
  const { color, icon } = STATUS_STYLES[progress.status];
  return (
    <Touchable
      aria-label={describeDayProgress(progress)}
      aria-current={isSelected ? 'date' : undefined}
      accessibilityState={{ selected: isSelected }}
      disabled={isDisabled}
      onPress={() => onSelect(progress.day)}
      className="w-[14.28%] p-0.5"
    >
      <View
        className={`min-h-12 grow items-center gap-0.5 rounded-field border-2 py-1 ${isSelected ? 'border-action' : 'border-transparent'}`}
        style={{ backgroundColor: icon ? getTint(palette[color]) : 'transparent' }}
      >
        <Text variant={isToday ? 'strong' : 'body'} className={isToday ? 'underline' : ''}>
          {formatDay(progress.day, 'dayOfMonth')}
        </Text>
        {icon && <Icon name={icon} color={color} size={12} />}
      </View>
    </Touchable>
  );
});
