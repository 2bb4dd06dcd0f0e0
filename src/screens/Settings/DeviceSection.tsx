import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FieldFrame } from '@/components/fields/FieldFrame';
import { SegmentedControl } from '@/components/fields/SegmentedControl';
import { UnitSystemField } from '@/components/fields/UnitSystemField';
import { ListGroup } from '@/components/ListGroup';
import { APPEARANCES, updateSettings, useSettings } from '@/hooks/app/useSettings';

export function DeviceSection(): ReactNode {
  const { t } = useTranslation();
  const appearance = useSettings((settings) => settings.appearance);
  return (
    <ListGroup title={t('settings.deviceSection')}>
      <View className="gap-4 p-4">
        <UnitSystemField />
        <FieldFrame label={t('settings.appearance.label')}>
          <SegmentedControl
            label={t('settings.appearance.label')}
            choices={APPEARANCES.map((value) => ({
              value,
              label: t(`settings.appearance.${value}`),
            }))}
            value={appearance}
            onChange={(value) => updateSettings({ appearance: value })}
          />
        </FieldFrame>
      </View>
    </ListGroup>
  );
}
