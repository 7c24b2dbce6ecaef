import type { BurnedRegion } from '@wildfire-map/core/models/burnedArea';
import type { Outline } from './outline';
import { readOutline, toRecord } from './readOutline';

/** For tests: an outline of 10 August 2026, unless `fields` say otherwise. */
export function testOutline(
  id: number,
  geometry: unknown,
  fields: object = {},
  region: BurnedRegion = 'europe_med',
): Outline {
  const outline = readOutline(region, toRecord(region, { id, firedate: '2026-08-10', ...fields }, geometry));
  if (!outline) throw new Error('The test outline is unreadable');
  return outline;
}
