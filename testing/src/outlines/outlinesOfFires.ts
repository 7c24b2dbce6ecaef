import { dayAt, RECENT_DAYS } from '@wildfire-map/core/burned/recency';
import { countryAt } from '@wildfire-map/core/countries/countryAt';
import { bboxContains } from '@wildfire-map/core/geo';
import { DAY_MS, HOUR_MS, toIso } from '@wildfire-map/core/time';
import { EFFIS_SOURCE } from '@wildfire-map/server/burned/burnedSources';
import { outlineOf, progressOf, startOf, type Fire } from '../generator/fire';
import type { FireGenerator } from '../generator/FireGenerator';
import { seededRandom } from '../generator/seededRandom';
import type { ProviderOutline } from './providerOutline';

const KINDS = ['small', 'large', 'huge'] as const;
const LONGEST_FIRE_DAYS = 12;
const DELAY_MS = { europe_med: 6 * HOUR_MS, global: DAY_MS };
const SMALLEST_HA = { europe_med: 1, global: 100 };
const EFFIS_CODES: Record<string, string> = { GR: 'EL', GB: 'UK', XK: 'KS' };

/** Hotspot outlines have few corners: GWIS gets every third point of a small fire's front. */
const COARSE_UNDER_HA = 1000;

const stamp = (time: number): string => toIso(time).slice(0, 19).replace('T', ' ');

function scarDetails(fire: Fire): Partial<ProviderOutline> {
  const random = seededRandom(fire.id);
  const weights = [random(), random(), 2 * random(), random() / 2];
  const total = weights.reduce((sum, weight) => sum + weight);
  const [broadleaf, conifer, scrub, farmland] = weights.map((weight) => (100 * weight) / total);
  const country = countryAt(fire.lat, fire.lon) ?? undefined;
  return {
    country: country && (EFFIS_CODES[country] ?? country),
    landCover: { broadleaf, conifer, scrub, farmland },
    protectedPct: Math.max(0, 200 * random() - 100),
  };
}

function mapFire(fire: Fire, id: number, region: ProviderOutline['region'], now: number): ProviderOutline[] {
  const seenUntil = Math.min(now - DELAY_MS[region], startOf(fire) + fire.days * DAY_MS);
  const areaHa = Math.round(fire.areaHa * progressOf(fire, seenUntil));
  if (areaHa < SMALLEST_HA[region]) return [];
  const step = region === 'global' && areaHa < COARSE_UNDER_HA ? 3 : 1;
  const ring = outlineOf(fire, seenUntil).filter((_, at) => at % step === 0);
  const started = stamp(fire.firstDay * DAY_MS);
  const updated = stamp(Math.max(seenUntil, fire.firstDay * DAY_MS));
  const geometry = { type: 'Polygon', coordinates: [ring] };
  return [{ region, id, geometry, started, updated, areaHa, ...(region === 'europe_med' && scarDetails(fire)) }];
}

/** What the providers have mapped of the generated fires. Like the real one, GWIS repeats EFFIS in Europe. */
export function outlinesOfFires(generator: FireGenerator, now: number): ProviderOutline[] {
  const today = dayAt(now);
  const days = Array.from({ length: RECENT_DAYS + LONGEST_FIRE_DAYS + 1 }, (_, age) => today - age);
  return days.flatMap((day) =>
    KINDS.flatMap((kind, kindIndex) =>
      generator.firesStartedOn(day, kind).flatMap((fire, index) => {
        const id = (index * KINDS.length + kindIndex) * 100 + (day % 100);
        const scars = bboxContains(EFFIS_SOURCE.box, fire.lat, fire.lon) ? mapFire(fire, id, 'europe_med', now) : [];
        return [...scars, ...mapFire(fire, id, 'global', now)];
      }),
    ),
  );
}
