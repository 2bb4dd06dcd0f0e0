import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { WeighInRow } from '@/components/health/WeighInRow';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import type { WeightEntry } from '@/domain/health/weightEntry';
import { useUnitSystem } from '@/hooks/app/useSettings';
import { formatWeight, formatWeightChange } from '@/locales/formatHealth';

const ROW_COUNT = 2;

interface WeightCardProps {
  /** Newest first. */
  weighIns: readonly WeightEntry[];
  targetKg: number | undefined;
}

export function WeightCard({ weighIns, targetKg }: WeightCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unitSystem = useUnitSystem();

  function getSubtitle(): string | null {
    const [latest] = weighIns;
    if (!latest) return t('health.weighIn.empty');
    if (targetKg === undefined) return null;
    return t('health.weighIn.versusTarget', {
      change: formatWeightChange(targetKg, latest.kg, unitSystem),
      target: formatWeight(targetKg, unitSystem),
    });
  }

  return (
    <ListCard
      title={t('measures.weight')}
      subtitle={getSubtitle()}
      addLabel={t('health.weighIn.add')}
      onAdd={() => navigation.navigate('WeighIn')}
    >
      {weighIns.slice(0, ROW_COUNT).map((entry, index) => (
        <WeighInRow key={entry.id} entry={entry} previous={weighIns[index + 1]} />
      ))}
      {weighIns.length > ROW_COUNT && (
        <ListRow
          icon="history"
          title={t('health.weighIn.all')}
          onPress={() => navigation.navigate('WeighIns')}
        />
      )}
    </ListCard>
  );
}
