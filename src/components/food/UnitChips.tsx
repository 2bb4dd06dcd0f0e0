import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isMeasureUnit, isSameUnit, listAmountUnits, type AmountUnit } from '@/domain/food/amounts';
import type { Food } from '@/domain/food/food';
import { getUnitName } from '@/locales/formatAmount';

import { Button } from '../Button';
import { ChipGroup } from '../fields/ChipGroup';

/** Some foods have a dozen portions, which would push the quantity out of view. */
const COLLAPSED_PORTION_COUNT = 2;

interface UnitChipsProps {
  food: Food;
  value: AmountUnit;
  onChange(unit: AmountUnit): void;
}

export function UnitChips({ food, value, onChange }: UnitChipsProps): ReactNode {
  const { t } = useTranslation();
  const [initialUnit] = useState(value);
  const [isExpanded, setIsExpanded] = useState(false);

  const units = listAmountUnits(food);
  const collapsedUnits = units.filter(
    (unit, index) =>
      index < COLLAPSED_PORTION_COUNT || isMeasureUnit(unit) || isSameUnit(unit, initialUnit),
  );
  const hiddenCount = units.length - collapsedUnits.length;
  const isCollapsed = !isExpanded && hiddenCount > 1;

  return (
    <ChipGroup
      label={t('food.amount.unit')}
      choices={(isCollapsed ? collapsedUnits : units).map((unit) => ({
        value: unit,
        label: getUnitName(unit),
      }))}
      value={units.find((unit) => isSameUnit(unit, value)) ?? value}
      onChange={onChange}
      trailing={
        isCollapsed && (
          <Button
            variant="text"
            label={t('food.amount.otherUnits', { count: hiddenCount })}
            accessibilityLabel={t('food.amount.otherUnitsLabel', { count: hiddenCount })}
            onPress={() => setIsExpanded(true)}
          />
        )
      }
    />
  );
}
