import { dateOfDay, dayAt, RECENT_DAYS } from '@wildfire-map/core/burned/recency';
import type { Point } from '@wildfire-map/core/burned/rings';
import { KM_PER_DEGREE, RADIANS_PER_DEGREE, type LatLon } from '@wildfire-map/core/geo';
import { FIRE_REGIONS, pickSpot } from '../generator/fireRegions';
import { seededRandom, type Random } from '../generator/seededRandom';
import type { ProviderOutline } from './providerOutline';

/** As many vertices as the largest outline on record. */
export const GIANT_OUTLINE = { lat: 42.2, lon: -6.9, areaHa: 90_000, vertices: 126_000 };

/** A closed ring that is rough at every scale down to its vertices, so that simplifying it is never free. */
function raggedRing({ lat, lon }: LatLon, areaHa: number, vertices: number, random: Random): Point[] {
  const radius = Math.sqrt(areaHa / 100 / Math.PI) / KM_PER_DEGREE;
  const waves: { turns: number; phase: number }[] = [];
  for (let turns = 2; turns < vertices / 2; turns = Math.ceil(turns * 1.7)) waves.push({ turns, phase: random() * 7 });
  const ring = Array.from({ length: vertices }, (_, step): Point => {
    const angle = (2 * Math.PI * step) / vertices;
    const reach =
      radius *
      waves.reduce((sum, { turns, phase }) => sum + (0.25 * Math.sin(turns * angle + phase)) / turns ** 0.7, 1);
    const east = (reach * Math.cos(angle)) / Math.cos(lat * RADIANS_PER_DEGREE);
    return [Math.round((lon + east) * 1e6) / 1e6, Math.round((lat + reach * Math.sin(angle)) * 1e6) / 1e6];
  });
  return [...ring, ring[0]];
}

/** A load test: recent outlines where the world burns, the first of them GIANT_OUTLINE. */
export function manyOutlines(count: number, now: number, seed = 1): ProviderOutline[] {
  const random = seededRandom(seed, 'outlines');
  return Array.from({ length: count }, (_, id): ProviderOutline => {
    const giant = id === 0;
    const areaHa = giant ? GIANT_OUTLINE.areaHa : Math.round(100 / (1 - random() * 0.999) ** 0.8);
    const vertices = giant ? GIANT_OUTLINE.vertices : Math.round(Math.sqrt(areaHa) * 1.3);
    const ring = raggedRing(giant ? GIANT_OUTLINE : pickSpot(FIRE_REGIONS, random), areaHa, vertices, random);
    const started = `${dateOfDay(dayAt(now) - Math.floor(random() * RECENT_DAYS))} 00:00:00`;
    const geometry = { type: 'Polygon', coordinates: [ring] };
    return { region: giant ? 'europe_med' : 'global', id: id + 1, geometry, started, updated: started, areaHa };
  });
}
