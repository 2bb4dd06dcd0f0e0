import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/Icon';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { calculateLipidFigures } from '@/domain/health/lipidFigures';
import { getLipidUnit, LIPID_KEYS, type LipidResult } from '@/domain/health/lipidResult';
import type { UnitSystem } from '@/domain/units';
import { useUnitSystem } from '@/hooks/app/useSettings';
import { getHealthUnitName } from '@/locales/formatHealth';
import { formatLipidValue, getLipidName } from '@/locales/formatLipid';
import { formatPanelCaption } from '@/locales/formatPanel';

const COLLAPSED_ROW_COUNT = 3;

function summarizePanel(panel: LipidResult, unitSystem: UnitSystem): string {
  const figures = calculateLipidFigures(panel);
  const values = LIPID_KEYS.filter((key) => figures[key] !== null).map(
    (key) =>
      `${getLipidName(key, figures.isLdlCalculated)}\u00a0${formatLipidValue(key, figures[key], unitSystem)}`,
  );
  return `${values.join('\u00a0· ')}\u00a0${getHealthUnitName(getLipidUnit(unitSystem))}`;
}

export function EarlierPanels({ panels }: { panels: readonly LipidResult[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unitSystem = useUnitSystem();
  const [isExpanded, setIsExpanded] = useState(false);
  if (panels.length === 0) return null;

  const visiblePanels = isExpanded ? panels : panels.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <ListGroup title={t('health.panel.earlier')}>
      {visiblePanels.map((panel) => (
        <ListRow
          key={panel.id}
          title={formatPanelCaption(panel)}
          subtitle={summarizePanel(panel, unitSystem)}
          onPress={() => navigation.navigate('LipidPanel', { id: panel.id })}
        />
      ))}
      {visiblePanels.length < panels.length && (
        <ListRow
          title={t('health.showAll', { count: panels.length })}
          trailing={<Icon name="chevron-down" color="textMuted" size={20} />}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </ListGroup>
  );
}
