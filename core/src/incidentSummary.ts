import { bearingDeg } from './compass';
import { distanceKm, KM_PER_DEGREE, RADIANS_PER_DEGREE, type Bbox, type LatLon } from './geo';
import type { Incident } from './models/incident';

export type IncidentTrend = 'new' | 'rising' | 'steady' | 'falling' | 'unseen' | 'unknown';

/** Counts swing with cloud and viewing angle, so a smaller change than this is no trend. */
const NOTABLE_CHANGE = { share: 0.2, count: 3 };

/** The last 24 h against the 24 h before. */
export function incidentTrend(
  incident: Pick<Incident, 'last24h' | 'previous24h' | 'historyDays' | 'incomplete' | 'recentIncomplete'>,
): IncidentTrend {
  const { last24h, previous24h, historyDays, recentIncomplete = incident.incomplete } = incident;
  if (historyDays < 2) return 'unknown';
  if (previous24h === 0 && last24h > 0) return 'new';
  const change = last24h - previous24h;
  const notable = Math.abs(change) >= Math.max(NOTABLE_CHANGE.count, previous24h * NOTABLE_CHANGE.share);
  if (notable && change > 0) return 'rising';
  // A missing satellite lowers the count, and must not pass for a fire dying down.
  if (recentIncomplete) return 'unknown';
  if (last24h === 0) return 'unseen';
  return notable ? 'falling' : 'steady';
}

/** A box's size east to west and north to south. */
export function extentKm([west, south, east, north]: Bbox): { width: number; height: number } {
  const degreesAcross = east >= west ? east - west : east - west + 360;
  return {
    width: degreesAcross * KM_PER_DEGREE * Math.cos(((south + north) / 2) * RADIANS_PER_DEGREE),
    height: (north - south) * KM_PER_DEGREE,
  };
}

/** Further off, the wind at the source says little about what reaches the observer. */
const DOWNWIND = { withinKm: 50, withinDeg: 45 };

export function isDownwind(source: LatLon, observer: LatLon, windFromDeg: number): boolean {
  if (distanceKm(source.lat, source.lon, observer.lat, observer.lon) > DOWNWIND.withinKm) return false;
  const fromUpwind = (bearingDeg(source, observer) - windFromDeg + 360) % 360;
  return Math.abs(fromUpwind - 180) <= DOWNWIND.withinDeg;
}
