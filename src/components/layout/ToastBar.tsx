import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { useLayout } from '@/hooks/ui/useLayout';
import { dismissToast, type Toast } from '@/hooks/ui/useToast';
import { CONTENT_WIDTHS, RADII } from '@/theme/tokens';

import { Button } from '../Button';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';

const WRAPPER_STYLE = {
  position: 'relative',
  alignSelf: 'center',
  maxWidth: CONTENT_WIDTHS.sheet,
  paddingBottom: 0,
} as const;

export const ToastBar = memo(function ToastBar({ toast }: { toast: Toast }): ReactNode {
  const { t } = useTranslation();
  const { isCompact } = useLayout();

  async function handleUndo(): Promise<void> {
    dismissToast();
    await toast.onUndo?.();
  }

  // With large text, Undo would leave the message only a few letters per line.
  const isStacked = isCompact && toast.onUndo !== undefined;
  const maxLineCount = isStacked ? 2 : 3;

  return (
    <Snackbar
      visible
      duration={Infinity}
      onDismiss={dismissToast}
      wrapperStyle={WRAPPER_STYLE}
      style={{ borderRadius: RADII.row }}
    >
      <View
        role={toast.isError ? 'alert' : 'status'}
        className={`-my-2 -mr-3 ${isStacked ? '' : 'flex-row items-center'}`}
      >
        <View className={`flex-row items-center ${isStacked ? '' : 'flex-1'}`}>
          <Icon
            name={toast.isError ? 'alert-circle-outline' : 'check'}
            color={toast.isError ? 'error' : 'text'}
            size={20}
          />
          <Text
            className="mx-3 min-w-0 flex-1"
            numberOfLines={toast.isError ? undefined : maxLineCount}
          >
            {toast.message}
          </Text>
        </View>
        <View className="flex-row items-center justify-end">
          {toast.onUndo && <Button variant="text" label={t('common.undo')} onPress={handleUndo} />}
          <IconButton icon="close" label={t('common.dismiss')} onPress={dismissToast} />
        </View>
      </View>
    </Snackbar>
  );
});
