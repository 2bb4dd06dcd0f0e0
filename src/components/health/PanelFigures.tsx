import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { calculateLipidFigures, hasPartAboveTotal } from '@/domain/health/lipidFigures';
import { LIPID_FIGURE_KEYS, type LipidResult } from '@/domain/health/lipidResult';
import type { HealthTargets } from '@/domain/health/targets';
import { formatLipidRatio } from '@/locales/formatLipid';

import { Notice } from '../Notice';
import { Statistic, StatisticGrid } from '../Statistic';
import { Text } from '../Text';
import { LipidFigure } from './LipidFigure';

const SECONDARY_KEYS = LIPID_FIGURE_KEYS.filter((key) => key !== 'ldlMgDl');

interface PanelFiguresProps {
  panel: LipidResult;
  targets: HealthTargets;
}

/** Everything that a panel gives, LDL first, with the source of its bands. */
export function PanelFigures({ panel, targets }: PanelFiguresProps): ReactNode {
  const { t } = useTranslation();
  const figures = calculateLipidFigures(panel);
  return (
    <View className="gap-3">
      <StatisticGrid>
        <LipidFigure isHero lipidKey="ldlMgDl" figures={figures} targets={targets} />
        {SECONDARY_KEYS.map((key) => (
          <LipidFigure key={key} lipidKey={key} figures={figures} targets={targets} />
        ))}
        {figures.totalToHdlRatio !== null && (
          <Statistic
            label={t('measures.totalToHdlRatio')}
            value={formatLipidRatio(figures.totalToHdlRatio)}
          />
        )}
      </StatisticGrid>
      {hasPartAboveTotal(panel) && <Notice message={t('health.panel.partAboveTotal')} />}
      {panel.note ? <Notice icon="note-text-outline" message={panel.note} /> : null}
      <Text variant="caption" color="textMuted">
        {figures.isLdlCalculated && `${t('measures.calculatedLdlNote')} `}
        {t('measures.bandSource')}
      </Text>
    </View>
  );
}
