import { dayOfDate } from '@wildfire-map/core/burned/recency';
import { insideTest } from '@wildfire-map/core/burned/rings';
import { polygonsOf, type Outline } from './outline';
import type { OutlineIndex } from './OutlineIndex';

/** A scar is mapped days after the heat is seen. */
const SLACK_DAYS = 7;

/** This much of the smaller outline must lie in the larger. */
const SHARED_GROUND = 0.3;

/** Hotspot outlines overstate small fires several times, but a patch this much smaller is another fire. */
const SMALLEST_MATCH = 1 / 20;

const SAMPLES_ACROSS = 12;

const tests = new WeakMap<Outline, ReturnType<typeof insideTest>>();

/** Built once for a large outline, which many small ones are held against. */
function containerOf(outline: Outline): ReturnType<typeof insideTest> {
  const test = tests.get(outline) ?? insideTest(polygonsOf(outline));
  if (outline.packed.length > 1000) tests.set(outline, test);
  return test;
}

function burnedTogether(a: Outline, b: Outline): boolean {
  const [first, second] = [a, b].map(({ area }) => ({
    start: dayOfDate(area.burnDate),
    end: Math.max(dayOfDate(area.burnDate), dayOfDate(area.updatedDate ?? area.burnDate)),
  }));
  return first.start <= second.end + SLACK_DAYS && second.start <= first.end + SLACK_DAYS;
}

/** Estimated on a grid of points, which unlike exact clipping is untroubled by rings that cross themselves. */
function shareGround(a: Outline, b: Outline): boolean {
  const [small, large] = a.groundHa <= b.groundHa ? [a, b] : [b, a];
  const [inSmall, inLarge] = [small, large].map(containerOf);
  let [ground, shared] = [0, 0];
  for (const [west, south, east, north] of small.boxes) {
    const weight = (east - west) * (north - south);
    for (let sample = 0; sample < SAMPLES_ACROSS ** 2; sample++) {
      const lon = west + (((sample % SAMPLES_ACROSS) + 0.5) / SAMPLES_ACROSS) * (east - west);
      const lat = south + ((Math.floor(sample / SAMPLES_ACROSS) + 0.5) / SAMPLES_ACROSS) * (north - south);
      if (!inSmall(lon, lat)) continue;
      ground += weight;
      if (inLarge(lon, lat)) shared += weight;
    }
  }
  return ground ? shared >= SHARED_GROUND * ground : inLarge(...small.anchor);
}

/** Whether other outlines, alone or together, map the fire that this one does. */
export function isMappedBy(outline: Outline, others: OutlineIndex): boolean {
  const matches = others
    .meeting(outline.boxes)
    .filter((other) => burnedTogether(outline, other) && shareGround(outline, other));
  const matchedHa = matches.reduce((sum, match) => sum + match.groundHa, 0);
  return matches.length > 0 && matchedHa >= SMALLEST_MATCH * outline.groundHa;
}
