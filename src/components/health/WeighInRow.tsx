import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';

import type { WeightEntry } from '@/domain/health/weightEntry';
import { useUnitSystem } from '@/hooks/app/useSettings';
import { useToday } from '@/hooks/diary/useDays';
import { formatRelativeDay } from '@/locales/formatDay';
import { formatWeight, formatWeightChange } from '@/locales/formatHealth';

import { ListRow } from '../ListRow';

interface WeighInRowProps {
  entry: WeightEntry;
  /** The weigh-in before `entry`, from which the change is shown. */
  previous: WeightEntry | undefined;
}

export const WeighInRow = memo(function WeighInRow({
  entry,
  previous,
}: WeighInRowProps): ReactNode {
  const navigation = useNavigation();
  const unitSystem = useUnitSystem();
  const day = formatRelativeDay(entry.date, useToday());
  return (
    <ListRow
      icon="scale-bathroom"
      title={formatWeight(entry.kg, unitSystem)}
      subtitle={
        previous ? `${day} · ${formatWeightChange(previous.kg, entry.kg, unitSystem)}` : day
      }
      onPress={() => navigation.navigate('WeighIn', { id: entry.id })}
    />
  );
});
