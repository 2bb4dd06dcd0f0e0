import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDocumentTitle } from '@/hooks/ui/useDocumentTitle';
import { CONTENT_WIDTHS } from '@/theme/tokens';

import { IconButton } from '../IconButton';
import { KeyboardAvoider } from './KeyboardAvoider';
import { ScrollFade } from './ScrollFade';
import { SlidingPanel } from './SlidingPanel';
import { TitleBar, type FrameProps } from './TitleBar';
import { ToastView } from './ToastView';
import { UnsavedChangesPrompt } from './UnsavedChangesPrompt';

const TOP_MARGIN = 12;

interface SheetProps extends FrameProps {
  /** Fills the window's height instead of fitting the content. */
  isTall?: boolean;
}

/**
 * The frame of a route listed under `SHEETS`. The keyboard shrinks the sheet's container, so
 * ordinary text inputs and lists work inside it, and the footer stays visible.
 */
export function Sheet({
  actions,
  footer,
  isTall,
  isScrollable = true,
  hasUnsavedChanges,
  children,
  ...titleBar
}: SheetProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const marginTop = insets.top + TOP_MARGIN;
  const [maxHeight, setMaxHeight] = useState(useWindowDimensions().height - marginTop);
  useDocumentTitle(titleBar.title);

  function closeSheet(): void {
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <KeyboardAvoider className="flex-1 bg-scrim">
      <Pressable aria-hidden tabIndex={-1} className="absolute inset-0" onPress={closeSheet} />
      <View
        pointerEvents="box-none"
        className="w-full flex-1 justify-end self-center"
        style={{ marginTop, maxWidth: CONTENT_WIDTHS.sheet }}
        onLayout={(event) => setMaxHeight(event.nativeEvent.layout.height || maxHeight)}
      >
        <SlidingPanel
          maxHeight={maxHeight}
          isTall={isTall}
          canDragToClose={!hasUnsavedChanges}
          onClose={closeSheet}
        >
          <View
            role="dialog"
            aria-modal
            aria-label={titleBar.title}
            onAccessibilityEscape={closeSheet}
            className="shrink grow bg-card"
            style={{ paddingBottom: insets.bottom }}
          >
            <View className="-mt-2 pl-5 pr-2">
              <TitleBar
                {...titleBar}
                variant="figure"
                actions={
                  <>
                    {actions}
                    <IconButton icon="close" label={t('common.close')} onPress={closeSheet} />
                  </>
                }
              />
            </View>
            {isScrollable ? (
              <ScrollView
                tabIndex={0}
                className="web:-outline-offset-2"
                keyboardShouldPersistTaps="handled"
                contentContainerClassName="gap-4 px-5 pb-4 pt-1"
              >
                {children}
              </ScrollView>
            ) : (
              <View className="flex-1">{children}</View>
            )}
            <ScrollFade color="card" />
            {isTall && <ToastView className="px-2" />}
            {footer ? <View className="gap-2 px-5 pb-4 pt-2">{footer}</View> : null}
          </View>
        </SlidingPanel>
        {!isTall && <ToastView className="absolute inset-x-2 top-0" />}
      </View>
      {hasUnsavedChanges && <UnsavedChangesPrompt />}
    </KeyboardAvoider>
  );
}
