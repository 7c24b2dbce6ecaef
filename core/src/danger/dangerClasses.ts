/** The scale from 0 to 5. `from` is the lowest Fire Weather Index of a class. */
export const DANGER_CLASSES = [
  // Opacity grows with danger, so that the worst areas stand out on dark ground too.
  { name: 'veryLow', from: 0, color: '#5FC08B', opacity: 0.36 },
  { name: 'low', from: 5.2, color: '#C4DE5A', opacity: 0.42 },
  { name: 'moderate', from: 11.2, color: '#FFD23F', opacity: 0.48 },
  { name: 'high', from: 21.3, color: '#F5862B', opacity: 0.52 },
  { name: 'veryHigh', from: 38, color: '#EB2F23', opacity: 0.56 },
  { name: 'extreme', from: 50, color: '#9C0020', opacity: 0.68 },
] as const;

export const NO_DATA = -1;

// The provider's values are 32-bit, in which 11.2 is a little under 11.2.
const BREAKS = Float32Array.from(DANGER_CLASSES, ({ from }) => from);

/** From 0 to 5, or NO_DATA for what cannot be an index. */
export function dangerClassOf(index: number): number {
  const value = Math.fround(index);
  let level = Number.isFinite(value) ? BREAKS.length - 1 : NO_DATA;
  while (level > NO_DATA && value < BREAKS[level]) level--;
  return level;
}
