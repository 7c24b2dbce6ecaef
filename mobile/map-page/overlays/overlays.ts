import type { Overlay } from './Overlay';

/** From the lowest to the highest. */
export const OVERLAYS: Overlay[] = [];
