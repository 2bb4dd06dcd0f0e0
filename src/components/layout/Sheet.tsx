import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_WIDTHS, MOTION_DURATION_MS } from '@/theme/tokens';

import { IconButton } from '../IconButton';
import { DiscardGuard } from './DiscardGuard';
import { KeyboardAvoider } from './KeyboardAvoider';
import { ScrollFade } from './ScrollFade';
import { TitleBar, type FrameProps } from './TitleBar';
import { ToastView } from './ToastView';

const HANDLE_HEIGHT = 28;
/** Must exceed 0: `BottomSheet` does not move to position 0 when its container is resized. */
const MIN_POSITION = 12;
const ANIMATION = { duration: MOTION_DURATION_MS };

interface SheetProps extends FrameProps {
  /** Fills the window's height instead of fitting the content. */
  isTall?: boolean;
}

function SheetHandle(): ReactNode {
  return (
    <View
      className="items-center justify-center rounded-t-sheet bg-card"
      style={{ height: HANDLE_HEIGHT }}
    >
      <View className="h-1 w-8 rounded-full bg-outline" />
    </View>
  );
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
  const marginTop = insets.top;
  const [containerHeight, setContainerHeight] = useState(useWindowDimensions().height - marginTop);
  const maxHeight = containerHeight - MIN_POSITION - HANDLE_HEIGHT;

  function closeSheet(): void {
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <KeyboardAvoider className="flex-1 bg-scrim">
      <Pressable aria-hidden tabIndex={-1} className="absolute inset-0" onPress={closeSheet} />
      <View
        pointerEvents="box-none"
        // Without `clip`, a browser scrolls the container to a field focused during the animation.
        className="w-full flex-1 self-center web:[&>div]:!overflow-clip"
        style={{ marginTop, maxWidth: CONTENT_WIDTHS.sheet }}
        onLayout={(event) => setContainerHeight(event.nativeEvent.layout.height || containerHeight)}
      >
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          animationConfigs={ANIMATION}
          backgroundComponent={null}
          handleComponent={SheetHandle}
          enableContentPanningGesture={false}
          enableOverDrag={false}
          enablePanDownToClose={!hasUnsavedChanges}
          onClose={closeSheet}
        >
          <BottomSheetView>
            <View
              role="dialog"
              aria-modal
              aria-label={titleBar.title}
              onAccessibilityEscape={closeSheet}
              className="bg-card"
              style={{
                maxHeight,
                height: isTall ? maxHeight : undefined,
                paddingBottom: insets.bottom,
              }}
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
          </BottomSheetView>
        </BottomSheet>
        {!isTall && <ToastView className="absolute inset-x-2 top-0" />}
      </View>
      {hasUnsavedChanges && <DiscardGuard />}
    </KeyboardAvoider>
  );
}
