import { SATELLITES } from '@wildfire-map/core/satellites';
import { DAY_MS, MINUTE_MS } from '@wildfire-map/core/time';
import type { DetectionFeed, FeedRow } from './feedRow';

/** A feed that holds these rows and no others. */
export function rowFeed(rows: readonly FeedRow[]): DetectionFeed {
  const days = new Map<string, FeedRow[]>();
  for (const row of rows.toSorted((a, b) => a.minute - b.minute)) {
    const key = `${SATELLITES[row.satellite].source} ${Math.floor((row.minute * MINUTE_MS) / DAY_MS)}`;
    if (!days.has(key)) days.set(key, []);
    days.get(key)!.push(row);
  }
  return {
    has: (field) => rows.length === 0 || rows.some((row) => row[field] !== undefined),
    rowsOn: (source, day) => days.get(`${source} ${day}`) ?? [],
  };
}
