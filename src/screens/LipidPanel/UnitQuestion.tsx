import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import type { PressHandler } from '@/components/Touchable';
import { getOtherLipidUnit } from '@/domain/health/lipidInput';
import type { LipidKey, LipidUnit } from '@/domain/health/lipidResult';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import { getHealthUnitName } from '@/locales/formatHealth';
import { getLipidName } from '@/locales/formatLipid';

interface UnitQuestionProps {
  lipidKey: LipidKey;
  text: string;
  unit: LipidUnit;
  onChangeUnit(unit: LipidUnit): void;
  onSave: PressHandler;
}

/** Shown above the Save button when a submitted value looks like the other unit. */
export function UnitQuestion({
  lipidKey,
  text,
  unit,
  onChangeUnit,
  onSave,
}: UnitQuestionProps): ReactNode {
  const { t } = useTranslation();
  const otherUnit = getOtherLipidUnit(unit);
  const message = t('health.panel.unitQuestion', {
    lipid: getLipidName(lipidKey),
    value: text,
    otherUnit: getHealthUnitName(otherUnit),
  });
  useAnnouncement(message);

  return (
    <View role="alert">
      <Notice icon="help-circle-outline" message={message}>
        <Button
          variant="text"
          label={t('health.panel.saveAs', { unit: getHealthUnitName(unit) })}
          onPress={onSave}
        />
        <Button
          variant="secondary"
          label={t('health.panel.useUnit', { unit: getHealthUnitName(otherUnit) })}
          onPress={() => onChangeUnit(otherUnit)}
        />
      </Notice>
    </View>
  );
}
