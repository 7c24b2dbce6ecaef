import { SATELLITES, type Source } from '@wildfire-map/core/satellites';
import type { DetectionFeed, FeedRow } from '../feeds/feedRow';
import type { Fire, FireKind } from './fire';
import { FIRE_REGIONS, FLARE_REGIONS, pickSpot } from './fireRegions';
import { observeFire } from './observeFire';
import { seededRandom } from './seededRandom';

export interface GeneratorOptions {
  seed: number;
  /** Detections a week, worldwide. The real world gives about 900,000. */
  perWeek: number;
}

type Range = readonly [least: number, most: number];

/** Each kind's share of all detections, and the size and length of one fire. */
const KINDS: Record<FireKind, { share: number; detections: Range; days: Range }> = {
  spot: { share: 0.33, detections: [1, 6], days: [1, 1] },
  small: { share: 0.33, detections: [6, 60], days: [1, 3] },
  large: { share: 0.19, detections: [60, 1500], days: [3, 7] },
  huge: { share: 0.11, detections: [3000, 25_000], days: [7, 12] },
  flare: { share: 0.04, detections: [2, 5], days: [1, 1] },
};
const HECTARES_PER_DETECTION = 7;

/** An endless, repeatable history of invented fires. Any day can be asked for, in any order. */
export class FireGenerator implements DetectionFeed {
  constructor(readonly options: GeneratorOptions) {}

  /** The fires of one kind that start on a day, counted from the epoch. */
  firesStartedOn(day: number, kind: FireKind): Fire[] {
    const { seed, perWeek } = this.options;
    const { share, detections: sizes, days } = KINDS[kind];
    const flare = kind === 'flare';
    // Flares are lit again every day, at the same spots.
    const random = seededRandom(seed, kind, flare ? 0 : day);
    const fires: Fire[] = [];
    for (let budget = (perWeek / 7) * share; budget > 0;) {
      const { lat, lon } = pickSpot(flare ? FLARE_REGIONS : FIRE_REGIONS, random);
      const detections = Math.min(budget, sizes[0] * (sizes[1] / sizes[0]) ** (random() ** 1.5));
      budget -= detections;
      fires.push({
        id: `${kind}-${day}-${fires.length}`,
        kind,
        lat,
        lon,
        firstDay: day,
        days: days[0] + Math.floor(random() * (days[1] - days[0] + 1)),
        detections,
        areaHa: flare ? 0 : detections * HECTARES_PER_DETECTION,
        heading: random() * 2 * Math.PI,
      });
    }
    return fires;
  }

  has(): boolean {
    return true;
  }

  rowsOn(source: Source, day: number): FeedRow[] {
    const random = seededRandom(this.options.seed, source, day);
    const satellites = SATELLITES.flatMap((satellite, index) => (satellite.source === source ? [index] : []));
    const rows: FeedRow[] = [];
    for (const kind of Object.keys(KINDS) as FireKind[]) {
      // A local day reaches into the UTC days on both sides of it.
      for (let firstDay = day - KINDS[kind].days[1]; firstDay <= day + 1; firstDay++) {
        for (const fire of this.firesStartedOn(firstDay, kind)) {
          for (const satellite of satellites) observeFire(fire, satellite, day, random, rows);
        }
      }
    }
    return rows.sort((a, b) => a.minute - b.minute);
  }
}
