import { burnedOverlay } from './burnedOverlay';
import { footprintOverlay, selectedFootprintOverlay } from './footprintOverlay';
import { incidentOverlay } from './incidentOverlay';
import type { Overlay } from './Overlay';

/** From the lowest to the highest. */
export const OVERLAYS: Overlay[] = [burnedOverlay, incidentOverlay, footprintOverlay, selectedFootprintOverlay];
