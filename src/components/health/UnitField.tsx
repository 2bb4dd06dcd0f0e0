import type { ReactNode } from 'react';

import { getHealthUnitName, type HealthUnit } from '@/locales/formatHealth';

import type { ChoiceProps } from '../fields/choices';
import { FieldFrame } from '../fields/FieldFrame';
import { SegmentedControl } from '../fields/SegmentedControl';

interface UnitFieldProps<Unit> extends Omit<ChoiceProps<Unit>, 'choices'> {
  units: readonly Unit[];
  hint?: string;
}

export function UnitField<Unit extends HealthUnit>({
  units,
  hint,
  ...control
}: UnitFieldProps<Unit>): ReactNode {
  const choices = units.map((unit) => ({ value: unit, label: getHealthUnitName(unit) }));
  return (
    <FieldFrame label={control.label} hint={hint}>
      <SegmentedControl choices={choices} {...control} />
    </FieldFrame>
  );
}
