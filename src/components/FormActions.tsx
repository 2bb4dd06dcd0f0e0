import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from './Button';
import type { PressHandler } from './Touchable';

interface FormActionsProps {
  saveLabel?: string;
  onSave: PressHandler;
  /** null for a record that is not yet stored. */
  onDelete: PressHandler | null;
}

/** The footer of a form that edits one record. */
export function FormActions({ saveLabel, onSave, onDelete }: FormActionsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap gap-2">
      {onDelete && (
        <Button
          variant="secondary"
          className="grow"
          label={t('common.delete')}
          onPress={onDelete}
        />
      )}
      <Button className="grow-[3]" label={saveLabel ?? t('common.save')} onPress={onSave} />
    </View>
  );
}
