import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { Button } from './Button';
import { FocusScope } from './layout/FocusScope';
import { Heading, Text } from './Text';
import type { PressHandler } from './Touchable';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: PressHandler;
  onCancel(): void;
  children?: ReactNode;
}

const DIALOG_STYLE = {
  alignSelf: 'center',
  width: '88%',
  maxWidth: 420,
  maxHeight: '90%',
} as const;

/** Visible while mounted. Only for what cannot be undone; everything else gets an Undo toast. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Portal>
      <Dialog visible onDismiss={onCancel} style={DIALOG_STYLE}>
        <FocusScope isActive isModal onEscape={onCancel}>
          <ScrollView
            role="alertdialog"
            aria-label={title}
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="gap-3 p-6"
          >
            <Heading variant="figure">{title}</Heading>
            <Text color="textSecondary">{message}</Text>
            {children}
            <View className="mt-3 flex-row flex-wrap gap-2">
              <Button
                variant="secondary"
                className="grow"
                label={cancelLabel ?? t('common.cancel')}
                onPress={onCancel}
              />
              <Button
                variant={isDestructive ? 'danger' : 'primary'}
                className="grow"
                label={confirmLabel}
                onPress={onConfirm}
              />
            </View>
          </ScrollView>
        </FocusScope>
      </Dialog>
    </Portal>
  );
}
