import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { createContext, useContext, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { MOTION_DURATION_MS } from '@/theme/tokens';

const HANDLE_HEIGHT = 28;
const ANIMATION = { duration: MOTION_DURATION_MS };
const SNAP_POINTS = ['100%'];

interface SlidingPanelProps {
  /** Includes the handle. */
  maxHeight: number;
  /** Takes `maxHeight` instead of the height of `children`. */
  isTall?: boolean;
  canDragToClose: boolean;
  onClose(): void;
  children: ReactNode;
}

function DragHandle(): ReactNode {
  return (
    <View
      className="items-center justify-center rounded-t-sheet bg-card"
      style={{ height: HANDLE_HEIGHT }}
    >
      <View className="h-1 w-8 rounded-full bg-outline" />
    </View>
  );
}

/** Carries the content past `BottomSheet`, whose many hooks would rerun whenever its children change. */
const ContentContext = createContext<ReactNode>(null);

function PanelContent(): ReactNode {
  return useContext(ContentContext);
}

const SHEET_CHILDREN = (
  <BottomSheetView>
    <PanelContent />
  </BottomSheetView>
);

/**
 * Slides `children` in from the bottom. `BottomSheet` fills a container that is sized here, because
 * its dynamic sizing stops at a stale position when the container and the content resize together,
 * as they do for the keyboard.
 */
export function SlidingPanel({
  maxHeight,
  isTall,
  canDragToClose,
  onClose,
  children,
}: SlidingPanelProps): ReactNode {
  const maxContentHeight = maxHeight - HANDLE_HEIGHT;
  const [measuredHeight, setMeasuredHeight] = useState(maxContentHeight);
  const contentHeight = isTall ? maxContentHeight : measuredHeight;
  const handleClose = useLatestCallback(onClose);

  const content = (
    // Its own layer, so that a browser does not repaint it on every frame of the slide.
    <View className="bg-card web:will-change-transform" style={{ height: contentHeight }}>
      {/* Anchored at the bottom, so that the footer stays still while the height changes. */}
      <View
        className="absolute inset-x-0 bottom-0"
        style={isTall ? { height: maxContentHeight } : { maxHeight: maxContentHeight }}
        onLayout={(event) => setMeasuredHeight(event.nativeEvent.layout.height || measuredHeight)}
      >
        {children}
      </View>
    </View>
  );

  return (
    <View
      // Without `clip`, a browser scrolls the container to a field focused during the animation.
      className="max-h-full overflow-hidden web:!overflow-clip"
      style={{ height: isTall ? '100%' : contentHeight + HANDLE_HEIGHT }}
    >
      <ContentContext value={content}>
        <BottomSheet
          // A detached sheet does not clip content that has just grown.
          detached
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          animationConfigs={ANIMATION}
          backgroundComponent={null}
          handleComponent={DragHandle}
          snapPoints={SNAP_POINTS}
          enableDynamicSizing={false}
          enableContentPanningGesture={false}
          enableOverDrag={false}
          enablePanDownToClose={canDragToClose}
          onClose={handleClose}
        >
          {SHEET_CHILDREN}
        </BottomSheet>
      </ContentContext>
    </View>
  );
}
