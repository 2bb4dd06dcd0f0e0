import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { CONTENT_WIDTHS, MOTION_DURATION_MS } from '@/theme/tokens';

import { Icon } from './Icon';
import { Text } from './Text';

const ACTIVATION_DISTANCE = 12;
const DELETE_DISTANCE = 96;
const ANIMATION = { duration: MOTION_DURATION_MS };

export interface SwipeableRowProps {
  /** A list may reuse the row for another record. A change of `recordId` resets the swipe. */
  recordId: string;
  /** Resolves to whether the row was deleted. If it was not, the row slides back. */
  onDelete(): Promise<boolean>;
  /** A mouse swipe ends in a click, which the row must ignore while `isSwiping`. */
  children(isSwiping: boolean): ReactNode;
}

/**
 * Mounts one gesture and one animated view, where `ReanimatedSwipeable` mounts two and six, because
 * a change of day mounts every row at once.
 */
export function SwipeableRow({ recordId, onDelete, children }: SwipeableRowProps): ReactNode {
  const [swipedId, setSwipedId] = useState<string | null>(null);
  const isSwiping = swipedId === recordId;
  if (swipedId !== null && !isSwiping) setSwipedId(null);

  const offset = useSharedValue(0);
  useEffect(() => offset.set(0), [offset, recordId]);
  const rowStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  function resetRow(): void {
    offset.set(
      withTiming(0, ANIMATION, (isFinished) => {
        if (isFinished) scheduleOnRN(setSwipedId, null);
      }),
    );
  }

  async function deleteRow(): Promise<void> {
    offset.set(withTiming(-CONTENT_WIDTHS.form, ANIMATION));
    if (!(await onDelete())) resetRow();
  }

  const pan = Gesture.Pan()
    .activeOffsetX(-ACTIVATION_DISTANCE)
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => scheduleOnRN(setSwipedId, recordId))
    .onUpdate(({ translationX }) => offset.set(Math.min(translationX, 0)))
    .onEnd(({ translationX }, isCompleted) => {
      scheduleOnRN(isCompleted && translationX <= -DELETE_DISTANCE ? deleteRow : resetRow);
    });

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View collapsable={false}>
        {isSwiping && <DeleteBackground />}
        <Animated.View style={rowStyle}>
          <View className="bg-card">{children(isSwiping)}</View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

function DeleteBackground(): ReactNode {
  const { t } = useTranslation();
  return (
    <View aria-hidden className="absolute inset-0 items-end justify-center bg-errorFill">
      <View className="items-center gap-0.5" style={{ minWidth: DELETE_DISTANCE }}>
        <Icon name="trash-can-outline" color="error" />
        <Text variant="label" color="error">
          {t('common.delete')}
        </Text>
      </View>
    </View>
  );
}
