/** The least round number that holds `peak` and whose half is whole. */
export function axisTop(peak: number): number {
  if (peak <= 10) return Math.max(2, 2 * Math.ceil(peak / 2));
  const unit = 10 ** (String(peak).length - 2);
  return unit * ([12, 16, 20, 30, 40, 50, 60, 80].find((step) => step * unit >= peak) ?? 100);
}
