import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { getLoggableRange, isInRange, type Day } from '@/domain/days';
import type { DayProgress } from '@/domain/diary/dayProgress';
import { selectDay, useToday } from '@/hooks/diary/useDays';
import { formatDay } from '@/locales/formatDay';
import { getTint, usePalette } from '@/theme/theme';

import { STATUS_STYLES } from '../Calendar/dayStatus';
import { SelectableDay, type DayProps } from '../Calendar/SelectableDay';
import { WeekdayLabel } from '../Calendar/WeekdayLabel';

const RING_SIZE = 36;
const RING_WIDTH = 3;
const CENTER = RING_SIZE / 2;
const RADIUS = (RING_SIZE - RING_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: RING_WIDTH, fill: 'none' };

function DayRing({ progress: { day, status, fill } }: { progress: DayProgress }): ReactNode {
  const { color, icon } = STATUS_STYLES[status];
  const stroke = usePalette()[color];
  return (
    <View className="items-center justify-center">
      <Svg width={RING_SIZE} height={RING_SIZE}>
        <Circle {...CIRCLE_PROPS} stroke={getTint(stroke)} />
        {(fill > 0 || status === 'under') && (
          <Circle
            {...CIRCLE_PROPS}
            stroke={stroke}
            strokeLinecap="round"
            strokeDasharray={[fill * CIRCUMFERENCE, CIRCUMFERENCE]}
            transform={`rotate(-90 ${CENTER} ${CENTER})`}
          />
        )}
      </Svg>
      <Text
        variant="strong"
        maxFontSizeMultiplier={1.3}
        className="absolute web:text-[length:min(0.875rem,18px)]"
      >
        {formatDay(day, 'dayOfMonth')}
      </Text>
      {icon && status !== 'under' && (
        <View className="absolute -bottom-0.5 -right-1 rounded-full bg-page p-[3px]">
          <Icon name={icon} color={color} size={10} />
        </View>
      )}
    </View>
  );
}

const WeekDay = memo(function WeekDay(props: DayProps): ReactNode {
  const { progress, isSelected, isToday } = props;
  return (
    <SelectableDay
      {...props}
      className={`max-w-16 flex-1 items-center gap-1 rounded-row py-1.5 ${isSelected ? 'bg-raised' : 'bg-page'}`}
    >
      <WeekdayLabel day={progress.day} isEmphasized={isToday} />
      <DayRing progress={progress} />
    </SelectableDay>
  );
});

export function WeekRings({
  days,
  selectedDay,
}: {
  days: readonly DayProgress[];
  selectedDay: Day;
}): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const loggableRange = getLoggableRange(today);
  return (
    <View role="group" aria-label={t('diary.week')} className="flex-row justify-between">
      {days.map((progress, index) => (
        <WeekDay
          key={index}
          progress={progress}
          isSelected={progress.day === selectedDay}
          isToday={progress.day === today}
          isDisabled={!isInRange(progress.day, loggableRange)}
          onSelect={selectDay}
        />
      ))}
    </View>
  );
}
