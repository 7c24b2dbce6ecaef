// How the marks look. The app's legend draws from this file too, so it uses nothing of the page or the DOM.
import type { ConfidenceLevel } from '@wildfire-map/core/confidence';
import { toMinute } from '@wildfire-map/core/time';
import { CLUSTER_COLORS, CONFIDENCE_COLORS, SELECTION_COLORS } from '../../constants/palette';
import type { DetectionScene, Look } from '../bridge/scene';

/** Every dot fits a square this wide, centred on 0,0. */
export const DOT_BOX_PX = 24;

/** Round every mark. It stands out on dark ground and imagery, as the dark stroke does on light ground. */
export const DOT_RIM = { colour: '#FFFFFF', width: 1 } as const;

export interface DotLook {
  /** An SVG path. */
  path: string;
  fill: string;
  stroke: string;
  strokeWidth: number;
}

const circle = (r: number): string => `M${-r} 0A${r} ${r} 0 1 0 ${r} 0A${r} ${r} 0 1 0 ${-r} 0Z`;

/** A small circle, a circle and a diamond, so that confidence reads without colour. */
export const DOT_LOOKS: Record<ConfidenceLevel, DotLook> = {
  low: { path: circle(3.8), fill: CONFIDENCE_COLORS.low.fill, stroke: '#7A5C00', strokeWidth: 1 },
  nominal: { path: circle(5.8), fill: CONFIDENCE_COLORS.nominal.fill, stroke: '#8F4300', strokeWidth: 1 },
  high: { path: 'M0 -8.6L8.6 0L0 8.6L-8.6 0Z', fill: CONFIDENCE_COLORS.high.fill, stroke: '#7D0000', strokeWidth: 1 },
};

/** The oldest dots stay plain to see: fading never hides a fire. */
export const OLDEST_OPACITY = 0.4;

/** Detections take about 3 h to arrive, so the latest pass is seldom much younger than this. */
const FRESH_HOURS = 6;

/** Falls fastest at first, so that the last day's front stands out even in a week of detections. */
export function opacityAt(minute: number, { now, windowHours }: Pick<DetectionScene, 'now' | 'windowHours'>): number {
  const hours = Math.min(windowHours, Math.max(FRESH_HOURS, (toMinute(now) - minute) / 60));
  return 1 - ((1 - OLDEST_OPACITY) * Math.log(hours / FRESH_HOURS)) / Math.log(windowHours / FRESH_HOURS);
}

export interface BadgeLook {
  /** Its width too, unless the digits need more. */
  height: number;
  fontSize: number;
  fill: string;
  text: string;
}

export function badgeLook(count: number): BadgeLook {
  const { fill, onFill } = CLUSTER_COLORS.filter(({ from }) => count >= from).pop() ?? CLUSTER_COLORS[0];
  const height = Math.round(Math.min(50, 24 + 5.5 * Math.log10(Math.max(1, count))));
  return { height, fontSize: count < 10_000 ? 13 : 12, fill, text: onFill };
}

/** Colours that depend on what they lie over. Imagery counts as dark. */
export function groundLook({ style, theme }: Pick<Look, 'style' | 'theme'>): {
  ink: string;
  casing: string;
  user: string;
} {
  return style === 'standard' && theme === 'light'
    ? { ink: SELECTION_COLORS.light, casing: '#FFFFFF', user: '#1A6FE8' }
    : { ink: SELECTION_COLORS.dark, casing: '#11181C', user: '#3D8BFF' };
}
