import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { UNIT_SYSTEMS } from '@/domain/units';
import { updateSettings, useUnitSystem } from '@/hooks/app/useSettings';

import { FieldFrame } from './FieldFrame';
import { SegmentedControl } from './SegmentedControl';

/** Sets this device's unit system as soon as a choice is tapped. */
export function UnitSystemField(): ReactNode {
  const { t } = useTranslation();
  const label = t('common.unitSystem.label');
  return (
    <FieldFrame label={label}>
      <SegmentedControl
        label={label}
        choices={UNIT_SYSTEMS.map((value) => ({ value, label: t(`common.unitSystem.${value}`) }))}
        value={useUnitSystem()}
        onChange={(unitSystem) => updateSettings({ unitSystem })}
      />
    </FieldFrame>
  );
}
