/*
 * boundaries.json cuts the world into square regions, so that a lookup decodes only its own. It maps a region's index
 * (row by row from the south-west corner) to its rings, separated by spaces. A ring is its country's two letters, then
 * the x and y steps from the region's corner to each point in turn. Open sea has no entry.
 */

/** A unit is about 220 m. */
export const UNITS_PER_DEGREE = 500;
export const REGION_UNITS = 4 * UNITS_PER_DEGREE;
export const REGION_COLUMNS = (360 * UNITS_PER_DEGREE) / REGION_UNITS;

export const toUnits = (lat: number, lon: number): [x: number, y: number] => [
  (lon + 180) * UNITS_PER_DEGREE,
  (lat + 90) * UNITS_PER_DEGREE,
];

// A step is zigzagged, then written five bits a character, lowest first. The last character comes from its own range.
// Neither range holds a character that JSON escapes.
const LAST_DIGIT = 40;
const OTHER_DIGIT = 93;

export function encodeRing(points: readonly (readonly number[])[]): string {
  let text = '';
  points.forEach((point, index) => {
    for (const axis of [0, 1]) {
      const step = point[axis] - (index ? points[index - 1][axis] : 0);
      let rest = (step << 1) ^ (step >> 31);
      for (; rest >= 32; rest >>= 5) text += String.fromCharCode(OTHER_DIGIT + (rest & 31));
      text += String.fromCharCode(LAST_DIGIT + rest);
    }
  });
  return text;
}

/** Gives x, y, x, y and so on. */
export function decodeRing(text: string): number[] {
  const values: number[] = [];
  for (let index = 0, bits = 0, shift = 0; index < text.length; index++) {
    const character = text.charCodeAt(index);
    if (character >= OTHER_DIGIT) {
      bits |= (character - OTHER_DIGIT) << shift;
      shift += 5;
      continue;
    }
    bits |= (character - LAST_DIGIT) << shift;
    values.push((values.length < 2 ? 0 : values[values.length - 2]) + ((bits >> 1) ^ -(bits & 1)));
    bits = shift = 0;
  }
  return values;
}
