import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AfterFirstPaint } from '@/components/AfterFirstPaint';
import { Columns } from '@/components/layout/Columns';
import { Screen } from '@/components/layout/Screen';
import { QueryView } from '@/components/QueryView';
import { useHealthLog } from '@/hooks/health/useHealthLog';

import { EarlierPanels } from './EarlierPanels';
import { LatestPanelCard } from './LatestPanelCard';
import { MedicinesCard } from './MedicinesCard';
import { VitalsSection } from './VitalsSection';
import { WeightCard } from './WeightCard';

export function HealthScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useHealthLog();
  return (
    <Screen isWide title={t('health.title')}>
      <QueryView query={query}>
        {(log) => (
          <Columns
            primary={
              <>
                <LatestPanelCard panels={log.panels} targets={log.targets} />
                <EarlierPanels panels={log.panels.slice(0, -1).reverse()} />
              </>
            }
            secondary={
              <>
                <WeightCard weighIns={log.latestWeighIns} targetKg={log.targets.weightKg} />
                <AfterFirstPaint>
                  <MedicinesCard medicines={log.medicines} />
                  <VitalsSection log={log} />
                </AfterFirstPaint>
              </>
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
