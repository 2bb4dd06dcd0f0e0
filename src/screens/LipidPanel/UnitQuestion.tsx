import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import type { PressHandler } from '@/components/Touchable';
import { getOtherLipidUnit } from '@/domain/health/lipidInput';
import type { LipidKey, LipidUnit } from '@/domain/health/lipidResult';
import { getHealthUnitName, getLipidName } from '@/locales/formatHealth';

interface UnitQuestionProps {
  lipidKey: LipidKey;
  text: string;
  unit: LipidUnit;
  onChangeUnit(unit: LipidUnit): void;
  onSave: PressHandler;
}

/** Replaces the Save button while a typed value looks like the other unit. */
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
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);

  return (
    <View role="alert" className="gap-2">
      <Notice icon="help-circle-outline" message={message} />
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="secondary"
          className="grow"
          label={t('health.panel.saveAs', { unit: getHealthUnitName(unit) })}
          onPress={onSave}
        />
        <Button
          className="grow"
          label={t('health.panel.useUnit', { unit: getHealthUnitName(otherUnit) })}
          onPress={() => onChangeUnit(otherUnit)}
        />
      </View>
    </View>
  );
}
