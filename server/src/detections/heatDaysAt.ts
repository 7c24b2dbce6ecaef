import { DEGREE_UNITS } from '@wildfire-map/core/cells/packedDetection';
import { PERSISTENT_HEAT } from '@wildfire-map/core/models/incident';
import { DAY_MINUTES } from '@wildfire-map/core/time';
import { visitNear, type MinuteSpan, type Snapshot } from './snapshot';

/** On how many of the span's days, counted back from its end in steps of 24 h, heat was seen close to a row. */
export function heatDaysAt(snapshot: Snapshot, row: number, span: MinuteSpan): number {
  const { lat, lon, minute } = snapshot.rows;
  const spot = { lat: lat[row] / DEGREE_UNITS, lon: lon[row] / DEGREE_UNITS };
  const days = new Set<number>();
  visitNear(snapshot, spot, PERSISTENT_HEAT.radiusKm, span, (near) => {
    days.add(Math.floor((span.last - minute[near]) / DAY_MINUTES));
  });
  return days.size;
}
