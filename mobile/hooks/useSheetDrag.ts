import { useEffect, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MOTION_MS } from '@/constants/theme';

interface SheetDragOptions {
  peekHeight: number;
  fullHeight: number;
  /** As laid out, which is less than the stop when the content is short. */
  height: number;
  fitContent: boolean;
  enabled: boolean;
  onClose?: () => void;
}

const TIMING = { duration: MOTION_MS };
/** A release counts as if the finger had gone on for this many seconds. */
const FLING_SECONDS = 0.12;
/** Released below this share of its lowest stop, a sheet closes. */
const CLOSE_BELOW = 0.6;

/** Slides a sheet in, and moves it between its two heights. Between them it resizes, so that its end can always be scrolled to. */
export function useSheetDrag({ peekHeight, fullHeight, height, fitContent, enabled, onClose }: SheetDragOptions) {
  const [expanded, setExpanded] = useState(false);
  const limit = useSharedValue(peekHeight);
  const drop = useSharedValue(peekHeight);
  const startHeight = useSharedValue(0);

  useEffect(() => drop.set(withTiming(0, TIMING)), [drop]);
  useEffect(
    () => limit.set(withTiming(expanded ? fullHeight : peekHeight, TIMING)),
    [limit, expanded, fullHeight, peekHeight],
  );

  const gesture = Gesture.Pan()
    .withTestId('sheet-drag')
    .enabled(enabled && onClose !== undefined)
    .activeOffsetY([-6, 6])
    .onStart(() => startHeight.set(height))
    .onUpdate(({ translationY }) => {
      const wanted = startHeight.get() - translationY;
      limit.set(Math.min(fullHeight, Math.max(peekHeight, wanted)));
      drop.set(Math.max(0, Math.min(peekHeight, startHeight.get()) - wanted));
    })
    .onEnd(({ translationY, velocityY }) => {
      const aim = startHeight.get() - translationY - velocityY * FLING_SECONDS;
      if (onClose && aim < Math.min(peekHeight, startHeight.get()) * CLOSE_BELOW) {
        drop.set(withTiming(fullHeight, TIMING, () => scheduleOnRN(onClose)));
        return;
      }
      const toFull = aim > (peekHeight + fullHeight) / 2;
      drop.set(withTiming(0, TIMING));
      limit.set(withTiming(toFull ? fullHeight : peekHeight, TIMING));
      scheduleOnRN(setExpanded, toFull);
    });

  const style = useAnimatedStyle(() => ({
    [fitContent ? 'maxHeight' : 'height']: limit.get(),
    transform: [{ translateY: drop.get() }],
  }));

  return { gesture, style, expanded, setExpanded };
}
