import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDocumentTitle } from '@/hooks/ui/useDocumentTitle';
import { useLayout } from '@/hooks/ui/useLayout';
import { CONTENT_WIDTHS } from '@/theme/tokens';

import { IconButton } from '../IconButton';
import { KeyboardAvoider } from './KeyboardAvoider';
import { ScrollFade } from './ScrollFade';
import { TitleBar, type FrameProps } from './TitleBar';
import { ToastView } from './ToastView';
import { UnsavedChangesPrompt } from './UnsavedChangesPrompt';

interface ScreenProps extends FrameProps {
  /** Replaces the title bar. */
  header?: ReactNode;
  /** Uses the width of two columns instead of that of a form. */
  isWide?: boolean;
}

/** The frame of a full screen: title bar, scrolling content, toast and a fixed footer. */
export function Screen({
  header,
  footer,
  isWide,
  isScrollable = true,
  hasUnsavedChanges,
  children,
  ...titleBar
}: ScreenProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { hasRail } = useLayout();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const { key } = useRoute();
  const isFirstRoute = useNavigationState((state) => state.routes[0]?.key === key);
  useDocumentTitle(titleBar.title);

  const column = {
    width: '100%',
    maxWidth: isWide ? CONTENT_WIDTHS.wide : CONTENT_WIDTHS.form,
    alignSelf: 'center',
    paddingHorizontal: hasRail ? 24 : 16,
  } as const;
  const safeArea = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingLeft: isTab && hasRail ? 0 : insets.left,
    paddingBottom: isTab && !hasRail ? 0 : insets.bottom,
  };
  const backButton = !isTab && !isFirstRoute && (
    <IconButton icon="arrow-left" label={t('common.back')} onPress={navigation.goBack} />
  );

  return (
    <KeyboardAvoider className="flex-1 bg-page">
      <View role="main" className="flex-1" style={safeArea}>
        <View style={column}>{header ?? <TitleBar leading={backButton} {...titleBar} />}</View>
        <View className="flex-1">
          {isScrollable ? (
            <ScrollView
              tabIndex={0}
              className="web:-outline-offset-2"
              keyboardShouldPersistTaps="handled"
            >
              <View className="gap-4 pb-20" style={column}>
                {children}
              </View>
            </ScrollView>
          ) : (
            <View className="flex-1 gap-4" style={column}>
              {children}
            </View>
          )}
          {footer ? <ScrollFade color="page" /> : null}
          <ToastView
            className="absolute inset-x-2 bottom-1"
            topClassName="absolute inset-x-2 top-0"
          />
        </View>
        {footer ? (
          <View className="gap-2 py-3" style={column}>
            {footer}
          </View>
        ) : null}
      </View>
      {hasUnsavedChanges && <UnsavedChangesPrompt />}
    </KeyboardAvoider>
  );
}
