import { hash } from 'node:crypto';
import { uniformFloat32 } from 'pure-rand/distribution/uniformFloat32';
import { xoroshiro128plusFromState } from 'pure-rand/generator/xoroshiro128plus';

/** Gives numbers from 0 up to 1. */
export type Random = () => number;

/** The same keys always give the same numbers, and keys that differ a little give unrelated ones. */
export function seededRandom(...keys: (string | number)[]): Random {
  const digest = hash('sha1', keys.join(), 'buffer');
  const generator = xoroshiro128plusFromState([0, 4, 8, 12].map((offset) => digest.readInt32LE(offset)));
  return () => uniformFloat32(generator);
}

/** Bell-shaped, with a mean of 0, a deviation of 1 and nothing beyond 3. */
export const bell = (random: Random): number => 2 * (random() + random() + random()) - 3;
