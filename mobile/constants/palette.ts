// The colours that carry meaning on the map. The map page bundles this file too, so it imports nothing.

/** `fill` is the dot or square; `onFill` is text on it, at 4.5:1 or more. The fills differ in lightness as well as hue. */
export const CONFIDENCE_COLORS = {
  low: { fill: '#FFD84D', onFill: '#11181C' },
  nominal: { fill: '#FC8A1E', onFill: '#11181C' },
  high: { fill: '#E00B0B', onFill: '#FFFFFF' },
} as const;

/** A cluster takes the last step whose `from` its count reaches. */
export const CLUSTER_COLORS = [
  { from: 0, fill: '#FDBA5C', onFill: '#11181C' },
  { from: 100, fill: '#FC9E23', onFill: '#11181C' },
  { from: 1000, fill: '#F9772B', onFill: '#11181C' },
] as const;

/** Purple, which neither detections nor danger use. A burn takes the first step whose `withinDays` its age fits. */
export const BURNED_COLORS = [
  { withinDays: 7, light: '#6B1D7A', dark: '#E7A6F5' },
  { withinDays: 30, light: '#8E5A9E', dark: '#B583C9' },
  { withinDays: Infinity, light: '#857A8C', dark: '#94899C' },
] as const;

/** The ring round the selected item, and the outline of its incident. */
export const SELECTION_COLORS = { light: '#0A7EA4', dark: '#FFFFFF' } as const;
