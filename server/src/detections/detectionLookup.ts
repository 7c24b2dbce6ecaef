import { DEGREE_UNITS } from '@wildfire-map/core/cells/packedDetection';
import type { Bbox, LatLon } from '@wildfire-map/core/geo';
import type { Freshness } from '@wildfire-map/core/models/freshness';
import { INCIDENT_HISTORY_DAYS } from '@wildfire-map/core/models/incident';
import { windowMinutes, type Clock } from '@wildfire-map/core/time';
import { rowOfId, visitRows, type MinuteSpan, type Snapshot } from './snapshot';
import { freshnessOf, type SourceRecord } from './sourceRecord';

/** The detections as other features see them. */
export interface DetectionLookup {
  /** Null for an unknown id. */
  positionOf(id: string): LatLon | null;
  /** Visits the last 14 days' detections in the box. False when none have ever been obtained: unknown, not zero. */
  visit(box: Bbox, visitor: (lat: number, lon: number, minute: number) => void): boolean;
  /** Of the last 14 days. */
  freshness(): Freshness | null;
}

export interface ServedDetections {
  snapshot: Snapshot;
  records: readonly SourceRecord[];
}

export const historySpan = (now: number): MinuteSpan => windowMinutes(now, INCIDENT_HISTORY_DAYS * 24);

export const detectionLookup = (current: () => ServedDetections | null, clock: Clock): DetectionLookup => ({
  positionOf(id) {
    const snapshot = current()?.snapshot;
    const row = snapshot ? rowOfId(snapshot, id) : -1;
    if (!snapshot || row < 0) return null;
    return { lat: snapshot.rows.lat[row] / DEGREE_UNITS, lon: snapshot.rows.lon[row] / DEGREE_UNITS };
  },
  visit(box, visitor) {
    const snapshot = current()?.snapshot;
    if (!snapshot) return false;
    const { lat, lon, minute } = snapshot.rows;
    visitRows(snapshot, box, historySpan(clock()), (row) =>
      visitor(lat[row] / DEGREE_UNITS, lon[row] / DEGREE_UNITS, minute[row]),
    );
    return true;
  },
  freshness() {
    const records = current()?.records;
    return records ? freshnessOf(records, historySpan(clock())) : null;
  },
});
