import type { ReactNode } from 'react';

import { Touchable } from '@/components/Touchable';
import type { Day } from '@/domain/days';
import type { DayProgress } from '@/domain/diary/dayProgress';
import { usePrefetchWeek } from '@/hooks/diary/useDiary';

import { describeDayProgress } from './dayStatus';

/** The props of a day in Calendar or in Day Log's week. */
export interface DayProps {
  progress: DayProgress;
  isSelected: boolean;
  isToday: boolean;
  isDisabled: boolean;
  onSelect(day: Day): void;
}

interface SelectableDayProps extends DayProps {
  className: string;
  children: ReactNode;
}

export function SelectableDay({
  progress,
  isSelected,
  isDisabled,
  onSelect,
  className,
  children,
}: SelectableDayProps): ReactNode {
  const prefetchWeek = usePrefetchWeek();
  return (
    <Touchable
      aria-label={describeDayProgress(progress)}
      aria-current={isSelected ? 'date' : undefined}
      accessibilityState={{ selected: isSelected }}
      disabled={isDisabled}
      onPressIn={() => prefetchWeek(progress.day)}
      onPress={() => onSelect(progress.day)}
      className={className}
    >
      {children}
    </Touchable>
  );
}
