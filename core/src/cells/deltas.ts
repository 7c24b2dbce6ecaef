/** Each value less the one before it. Neighbours are alike, so the differences are short and compress well. */
export const toDeltas = (values: readonly number[]): number[] =>
  values.map((value, index) => value - (index ? values[index - 1] : 0));

export function fromDeltas(deltas: readonly number[]): number[] {
  let value = 0;
  return deltas.map((delta) => (value += delta));
}
