import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { isAfterSave } from '@/hooks/ui/useCloseScreen';

import { ConfirmDialog } from '../ConfirmDialog';

/** While mounted, asks for confirmation before the screen closes. */
export function UnsavedChangesPrompt(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);

  usePreventRemove(true, ({ data: { action } }) => {
    if (isAfterSave(action)) return navigation.dispatch(action);
    Keyboard.dismiss();
    setPendingAction(action);
  });

  if (!pendingAction) return null;
  return (
    <ConfirmDialog
      isDestructive
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      onConfirm={() => navigation.dispatch(pendingAction)}
      onCancel={() => setPendingAction(null)}
    />
  );
}
