import { SATELLITES } from '@wildfire-map/core/satellites';
import { MINUTE_MS } from '@wildfire-map/core/time';
import type { FeedRow } from '../feeds/feedRow';
import { frontKm, offsetFrom, progressOf, type Fire } from './fire';
import { bell, type Random } from './seededRandom';

// In the order of SATELLITES: the local hour of the day pass, and the share of all detections.
const ORBITS = [
  { hour: 13.4, share: 0.29 },
  { hour: 12.6, share: 0.3 },
  { hour: 13, share: 0.31 },
  { hour: 10.3, share: 0.045 },
  { hour: 14.2, share: 0.055 },
];
const ORBIT_MINUTES = 101;
const TRACK_TILT = 0.2;
const NIGHT_SHARE = { spot: 0.15, small: 0.35, large: 0.5, huge: 0.55, flare: 0.9 };
const USUAL_POWER_MW = { spot: 4, small: 6, large: 11, huge: 20, flare: 4 };

interface Pass {
  satellite: number;
  night: boolean;
  minute: number;
  /** 0 straight below the satellite, 1 at the edge of its swath, where pixels are largest. */
  slant: number;
}

const hundredths = (value: number): number => Math.round(value * 100) / 100;

/** The orbit that comes nearest to the satellite's local hour, so that a whole swath shares one time. */
function passOver({ lat, lon }: Fire, satellite: number, localDay: number, night: boolean): Pass {
  const localHour = (ORBITS[satellite].hour + (night ? 12 : 0)) % 24;
  const orbits = ((localDay * 24 + localHour - lon / 15) * 60) / ORBIT_MINUTES + satellite / ORBITS.length;
  const orbit = Math.round(orbits);
  const minute = Math.round((orbit - satellite / ORBITS.length + (night ? -lat : lat) / 360) * ORBIT_MINUTES);
  return { satellite, night, minute, slant: 2 * Math.abs(orbits - orbit) };
}

function confidenceOf(modis: boolean, night: boolean, power: number, random: Random): string | number {
  if (modis) return Math.max(0, Math.min(100, Math.round(30 + 12 * Math.log(power) + 19 * bell(random))));
  if (!night && random() < 0.11) return 'l';
  return random() < Math.min(0.6, power / 130) ? 'h' : 'n';
}

function addPixels(fire: Fire, pass: Pass, count: number, random: Random, rows: FeedRow[]): void {
  const { satellite, night, minute, slant } = pass;
  const modis = SATELLITES[satellite].instrument === 'MODIS';
  const scan = hundredths(modis ? 1 + 2.6 * slant ** 3 : 0.38 + 0.3 * slant ** 2);
  const track = hundredths(modis ? 1 + 0.8 * slant ** 3 : 0.36 + 0.34 * slant ** 2);
  const [cos, sin] = [Math.cos(TRACK_TILT), Math.sin(night ? -TRACK_TILT : TRACK_TILT)];
  const [shiftX, shiftY] = [random(), random()];
  const progress = progressOf(fire, minute * MINUTE_MS);
  const lit = new Set<number>();

  // Where the front has too few pixels for the count, the heat spreads to their neighbours.
  for (let scatterKm = 0.05; lit.size < count;) {
    const [east, north] = frontKm(fire, progress * (1 - 0.25 * random() ** 2), 1.1 * bell(random));
    const column = Math.round((east * cos + north * sin + scatterKm * bell(random)) / scan - shiftX);
    const line = Math.round((north * cos - east * sin + scatterKm * bell(random)) / track - shiftY);
    const pixel = column * 4096 + line;
    if (lit.has(pixel)) {
      scatterKm += scan / (4 + count);
      continue;
    }
    lit.add(pixel);
    const [x, y] = [(column + shiftX) * scan, (line + shiftY) * track];
    const [longitude, latitude] = offsetFrom(fire, x * cos - y * sin, x * sin + y * cos);
    const power = USUAL_POWER_MW[fire.kind] * (modis ? 4 : 1) * (night ? 0.35 : 1) * Math.exp(0.9 * bell(random));
    rows.push({
      satellite,
      minute,
      latitude,
      longitude,
      confidence: confidenceOf(modis, night, power, random),
      frp: hundredths(power),
      scan,
      track,
      brightness: hundredths(Math.min(367, (night ? 300 : 322) + 9 * Math.log1p(power))),
      background: hundredths((night ? 283 : 294) + 12 * random()),
      version: modis ? '6.1NRT' : '2.0NRT',
      daynight: night ? 'N' : 'D',
    });
  }
}

/** Adds to `rows` what one satellite sees of a fire on one UTC day. */
export function observeFire(fire: Fire, satellite: number, day: number, random: Random, rows: FeedRow[]): void {
  const { firstDay, days, detections, kind } = fire;
  for (let localDay = Math.max(firstDay, day - 1); localDay <= Math.min(firstDay + days - 1, day + 1); localDay++) {
    // It builds up, peaks and dies down; the shares of all its days add up to 1.
    const age = localDay - firstDay;
    const dayShare = (Math.cos((Math.PI * age) / days) - Math.cos((Math.PI * (age + 1)) / days)) / 2;
    for (const night of [true, false]) {
      const passShare = ORBITS[satellite].share * (night ? NIGHT_SHARE[kind] : 1 - NIGHT_SHARE[kind]);
      const count = Math.floor(detections * dayShare * passShare * (0.5 + random()) + random());
      if (count === 0) continue;
      const pass = passOver(fire, satellite, localDay, night);
      if (Math.floor(pass.minute / 1440) === day) addPixels(fire, pass, count, random, rows);
    }
  }
}
