import type { Size } from './camera/viewport';

/**
 * Calls back now and at each change, but never with the empty size of a hidden tab. A frame can start with no size, and
 * browsers raise no `resize` event when its first one comes.
 */
export function watchSize(onSize: (size: Size) => void): void {
  const check = (): void => {
    if (innerWidth > 0 && innerHeight > 0) onSize({ width: innerWidth, height: innerHeight });
  };
  new ResizeObserver(check).observe(document.body);
  check();
}
