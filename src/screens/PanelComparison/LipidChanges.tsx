import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ListGroup';
import { calculateLipidFigures } from '@/domain/health/lipidFigures';
import {
  LIPID_FIGURE_KEYS,
  type LipidFigureKey,
  type LipidResult,
} from '@/domain/health/lipidResult';
import { useUnitSystem } from '@/hooks/app/useSettings';
import {
  formatLipid,
  formatLipidChange,
  formatLipidValue,
  getLipidName,
} from '@/locales/formatLipid';
import { LIPID_COLORS } from '@/theme/seriesColors';

import { ChangeRow } from './ChangeRow';

interface LipidChangesProps {
  earlier: LipidResult;
  later: LipidResult;
}

export function LipidChanges({ earlier, later }: LipidChangesProps): ReactNode {
  const { t } = useTranslation();
  const unitSystem = useUnitSystem();
  const earlierFigures = calculateLipidFigures(earlier);
  const laterFigures = calculateLipidFigures(later);
  const isLdlCalculated = earlierFigures.isLdlCalculated || laterFigures.isLdlCalculated;
  const isLdlMeasured = earlier.ldlMgDl !== null || later.ldlMgDl !== null;
  const fastingFlags = [earlier.isFasting, later.isFasting];

  function getNote(key: LipidFigureKey): string | null {
    if (key === 'ldlMgDl' && isLdlCalculated && isLdlMeasured) {
      return t('health.comparison.ldlMethodDiffers');
    }
    if (key === 'trigMgDl' && fastingFlags.includes(true) && fastingFlags.includes(false)) {
      return t('health.comparison.fastingDiffers');
    }
    return null;
  }

  function renderRow(key: LipidFigureKey): ReactNode {
    const before = earlierFigures[key];
    const after = laterFigures[key];
    if (before === null && after === null) return null;

    const hasBoth = before !== null && after !== null;
    return (
      <ChangeRow
        key={key}
        label={getLipidName(key, isLdlCalculated)}
        color={LIPID_COLORS[key]}
        before={
          hasBoth ? formatLipidValue(key, before, unitSystem) : formatLipid(key, before, unitSystem)
        }
        after={formatLipid(key, after, unitSystem)}
        change={hasBoth ? formatLipidChange(key, before, after, unitSystem) : null}
        note={getNote(key)}
      />
    );
  }

  return (
    <ListGroup title={t('health.comparison.lipids')}>{LIPID_FIGURE_KEYS.map(renderRow)}</ListGroup>
  );
}
