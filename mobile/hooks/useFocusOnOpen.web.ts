import { useEffect, useRef, type RefObject } from 'react';
import type { View } from 'react-native';

/** Moves the focus to the view, and gives it back when the view goes. */
export function useFocusOnOpen(): RefObject<View | null> {
  const ref = useRef<View>(null);
  useEffect(() => {
    const opener = document.activeElement;
    if (ref.current instanceof HTMLElement) ref.current.focus({ preventScroll: true });
    return () => {
      const lost = document.activeElement === document.body;
      if (lost && opener instanceof HTMLElement) opener.focus({ preventScroll: true });
    };
  }, []);
  return ref;
}
