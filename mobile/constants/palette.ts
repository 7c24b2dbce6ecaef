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

/** Purple, which neither detections nor danger use, by age step from the newest. White reads on each `light`. */
export const BURNED_COLORS = [
  { light: '#6A1282', dark: '#EBA8FA' },
  { light: '#8B45AB', dark: '#C08AE6' },
  { light: '#7C66B4', dark: '#9C8AD6' },
] as const;

export const LAND_COVER_COLORS = {
  broadleaf: '#58A946',
  conifer: '#1F7A5A',
  mixedForest: '#3FB8A5',
  scrub: '#A6A335',
  transitional: '#B5D96B',
  otherNatural: '#B9824F',
  farmland: '#EBC34F',
  builtUp: '#C4587A',
  other: '#8C939A',
} as const;

/** The ring round the selected item, and the outline of its incident. */
export const SELECTION_COLORS = { light: '#0A7EA4', dark: '#FFFFFF' } as const;
