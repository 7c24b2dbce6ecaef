import { useEffect, useRef, type RefObject } from 'react';
import { AccessibilityInfo, type View } from 'react-native';
import { MOTION_MS } from '@/constants/theme';

/** Moves the screen reader to the view once it has slid in. */
export function useFocusOnOpen(): RefObject<View | null> {
  const ref = useRef<View>(null);
  useEffect(() => {
    const timer = setTimeout(
      () => ref.current && AccessibilityInfo.sendAccessibilityEvent(ref.current, 'focus'),
      MOTION_MS,
    );
    return () => clearTimeout(timer);
  }, []);
  return ref;
}
