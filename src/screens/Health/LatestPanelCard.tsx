import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { PanelFigures } from '@/components/health/PanelFigures';
import { IconButton } from '@/components/IconButton';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { calculateLipidFigures } from '@/domain/health/lipidFigures';
import type { LipidResult } from '@/domain/health/lipidResult';
import { useUnitSystem } from '@/hooks/app/useSettings';
import type { HealthLog } from '@/hooks/health/useHealthLog';
import { usePrefetchPanelContexts } from '@/hooks/health/usePanelContexts';
import { formatDay } from '@/locales/formatDay';
import { formatLipidChange, getLipidName } from '@/locales/formatLipid';
import { formatPanelCaption } from '@/locales/formatPanel';

interface ComparisonRowProps {
  previous: LipidResult;
  latest: LipidResult;
}

function ComparisonRow({ previous, latest }: ComparisonRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unitSystem = useUnitSystem();
  const prefetchContexts = usePrefetchPanelContexts(previous.date, latest.date);
  const before = calculateLipidFigures(previous);
  const after = calculateLipidFigures(latest);

  const subtitle =
    before.ldlMgDl === null || after.ldlMgDl === null
      ? t('health.comparison.summary')
      : t('health.panel.changeSince', {
          lipid: getLipidName('ldlMgDl', before.isLdlCalculated || after.isLdlCalculated),
          change: formatLipidChange('ldlMgDl', before.ldlMgDl, after.ldlMgDl, unitSystem),
          date: formatDay(previous.date),
        });
  return (
    <ListRow
      icon="compare-horizontal"
      title={t('health.comparison.title')}
      subtitle={subtitle}
      onPrefetch={prefetchContexts}
      onPress={() => navigation.navigate('PanelComparison')}
    />
  );
}

export function LatestPanelCard({
  panels,
  targets,
}: Pick<HealthLog, 'panels' | 'targets'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const latest = panels.at(-1);
  const previous = panels.at(-2);
  const addPanel = (): void => navigation.navigate('LipidPanelForm');

  if (!latest) {
    return (
      <Card>
        <EmptyState
          icon="water-outline"
          title={t('health.panel.emptyTitle')}
          message={t('health.panel.emptyMessage')}
        >
          <Button label={t('health.panel.add')} onPress={addPanel} />
        </EmptyState>
      </Card>
    );
  }

  return (
    <ListCard
      title={t('health.panel.latest')}
      subtitle={formatPanelCaption(latest)}
      action={
        <IconButton
          icon="pencil-outline"
          label={t('health.panel.edit')}
          onPress={() => navigation.navigate('LipidPanelForm', { id: latest.id })}
        />
      }
      addLabel={t('health.panel.add')}
      onAdd={addPanel}
    >
      <View className="px-5 pb-4">
        <PanelFigures panel={latest} targets={targets} />
      </View>
      {previous && <ComparisonRow previous={previous} latest={latest} />}
    </ListCard>
  );
}
