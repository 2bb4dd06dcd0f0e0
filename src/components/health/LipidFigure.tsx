import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { LipidFigures } from '@/domain/health/lipidFigures';
import { rateLipid } from '@/domain/health/lipidRating';
import { getLipidUnit, type LipidFigureKey } from '@/domain/health/lipidResult';
import type { HealthTargets } from '@/domain/health/targets';
import { useUnitSystem } from '@/hooks/app/useSettings';
import { useLayout } from '@/hooks/ui/useLayout';
import { getHealthUnitName } from '@/locales/formatHealth';
import {
  formatLipidRating,
  formatLipidTarget,
  formatLipidValue,
  getLipidName,
} from '@/locales/formatLipid';
import { LIPID_COLORS } from '@/theme/seriesColors';

import { Text } from '../Text';
import { TargetStatusLabel } from './TargetStatusLabel';

interface LipidFigureProps {
  lipidKey: LipidFigureKey;
  figures: LipidFigures;
  targets: HealthTargets;
  isHero?: boolean;
}

/** One lipid with its band or target, for use inside `StatisticGrid`. */
export function LipidFigure({ lipidKey, figures, targets, isHero }: LipidFigureProps): ReactNode {
  const { isCompact } = useLayout();
  const unitSystem = useUnitSystem();
  const unit = getLipidUnit(unitSystem);
  const mgDl = figures[lipidKey];
  if (mgDl === null) return null;

  const rating = rateLipid(lipidKey, mgDl, targets, unit);
  return (
    <View accessible className={`gap-0.5 pr-2 ${isCompact || isHero ? 'w-full' : 'w-1/2'}`}>
      <Text variant={isHero ? 'strong' : 'label'} color={LIPID_COLORS[lipidKey]}>
        {getLipidName(lipidKey, figures.isLdlCalculated)}
      </Text>
      <Text variant={isHero ? 'hero' : 'figure'}>
        {formatLipidValue(lipidKey, mgDl, unitSystem)}{' '}
        <Text variant={isHero ? 'title' : 'body'} color="textSecondary">
          {getHealthUnitName(unit)}
        </Text>
      </Text>
      {rating.kind === 'band' ? (
        <Text color="textSecondary">{formatLipidRating(rating)}</Text>
      ) : (
        <View className="flex-row flex-wrap gap-x-2">
          <TargetStatusLabel status={rating.status} />
          <Text color="textMuted">
            {formatLipidTarget(lipidKey, rating.targetMgDl, unitSystem)}
          </Text>
        </View>
      )}
    </View>
  );
}
