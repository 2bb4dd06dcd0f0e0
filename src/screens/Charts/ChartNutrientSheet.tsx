import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '@/components/fields/ChipGroup';
import { FieldFrame } from '@/components/fields/FieldFrame';
import { Sheet } from '@/components/layout/Sheet';
import { listNutrientKeys, NUTRIENT_GROUPS, type NutrientKey } from '@/domain/nutrients';
import { selectChartNutrient, useChartNutrient } from '@/hooks/health/useCharts';
import { useCloseScreen } from '@/hooks/ui/useCloseScreen';
import { getNutrientName } from '@/locales/formatNutrient';

export function ChartNutrientSheet(): ReactNode {
  const { t } = useTranslation();
  const selectedKey = useChartNutrient();
  const closeScreen = useCloseScreen();

  function selectAndClose(key: NutrientKey): void {
    selectChartNutrient(key);
    closeScreen();
  }

  return (
    <Sheet isTall title={t('trends.pickerTitle')}>
      {NUTRIENT_GROUPS.map((group) => (
        <FieldFrame key={group} label={t(`nutrients.groups.${group}`)}>
          <ChipGroup
            label={t(`nutrients.groups.${group}`)}
            choices={listNutrientKeys(group).map((key) => ({
              value: key,
              label: getNutrientName(key),
            }))}
            value={selectedKey}
            onChange={selectAndClose}
          />
        </FieldFrame>
      ))}
    </Sheet>
  );
}
