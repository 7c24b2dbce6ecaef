import { DANGER_CLASSES } from '@wildfire-map/core/danger/dangerClasses';
import { DANGER_TILE_PX, type DangerGrid } from '@wildfire-map/core/danger/DangerGrid';
import { cellKey, type CellId } from '@wildfire-map/core/grid';
import type { DangerDay, DangerForecast, DangerMeta } from '@wildfire-map/core/models/dangerMeta';
import { DANGER_DAYS } from '@wildfire-map/core/models/preferences';
import { DAY_MS, toIso, toIsoDate } from '@wildfire-map/core/time';
import { LRUCache } from 'lru-cache';
import sharp from 'sharp';
import { HttpError } from '../http/HttpError';
import { prepareBytes, prepareJson, type PreparedReply } from '../http/preparedReply';
import type { DangerDays, IssuedDay } from './DangerDays';

const MAX_CACHE_BYTES = 12e6;
const ENTRY_OVERHEAD_BYTES = 600;

const validDate = (day: DangerDay, today: string): string =>
  day === 'today' ? today : toIsoDate(Date.parse(today) + DAY_MS);

async function drawTile(grid: DangerGrid, tile: CellId): Promise<PreparedReply> {
  const raw = { width: DANGER_TILE_PX, height: DANGER_TILE_PX, channels: 4 } as const;
  return prepareBytes(await sharp(grid.paint(tile), { raw }).png().toBuffer(), 'image/png');
}

/** The replies about fire danger, each made once. `today` is always the client's date. */
export class DangerReplies {
  private readonly made = new LRUCache<string, PreparedReply, () => Promise<PreparedReply> | PreparedReply>({
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: ({ body }) => body.length + ENTRY_OVERHEAD_BYTES,
    fetchMethod: async (_key, _stale, { context }) => context(),
    ignoreFetchAbort: true,
  });

  constructor(private readonly days: DangerDays) {}

  meta(today: string): Promise<PreparedReply> {
    const known = DANGER_DAYS.flatMap((day) => this.days.on(validDate(day, today)) ?? []);
    if (!known.length) throw this.neverObtained(today);
    const version = known.map((day) => [day.availability, day.fetchedAt, this.days.isStale(day)]);
    const fetchedAt = toIso(Math.min(...known.map((day) => day.fetchedAt)));
    return this.made.forceFetch(`${today}:${version}`, { context: () => prepareJson(this.describe(today, fetchedAt)) });
  }

  issued(day: DangerDay, today: string): IssuedDay {
    const date = validDate(day, today);
    const held = this.days.on(date);
    if (!held) throw this.neverObtained(date);
    if (held.availability === 'notIssued') throw new HttpError(404, `Fire danger for ${date} has not been issued yet.`);
    return held;
  }

  tile({ edition, grid }: IssuedDay, tile: CellId): Promise<PreparedReply> {
    return this.made.forceFetch(`${edition}/${cellKey(tile)}`, { context: () => drawTile(grid, tile) });
  }

  private describe(date: string, fetchedAt: string): DangerMeta {
    const [today, tomorrow] = DANGER_DAYS.map((day) => this.forecast(day, date));
    return {
      fetchedAt,
      incomplete: [today, tomorrow].some((day) => day.availability === 'unknown' || ('stale' in day && day.stale)),
      issuedAt: today.availability === 'issued' ? today.issuedAt : null,
      tomorrowAvailable: tomorrow.availability === 'unknown' ? null : tomorrow.availability === 'issued',
      today,
      tomorrow,
      classes: [...DANGER_CLASSES],
    };
  }

  private forecast(day: DangerDay, today: string): DangerForecast {
    const date = validDate(day, today);
    const held = this.days.on(date);
    if (held?.availability !== 'issued') return { day, date, availability: held?.availability ?? 'unknown' };
    return {
      day,
      date,
      availability: 'issued',
      issuedAt: toIso(held.issuedAt),
      fetchedAt: toIso(held.fetchedAt),
      stale: this.days.isStale(held),
      layer: `/danger/${day}/{z}/{x}/{y}.png?date=${today}&edition=${held.edition}`,
      maxZoom: Math.log2(held.grid.side / DANGER_TILE_PX),
      overview: { side: held.overview.side, runs: Array.from(held.overview.runs) },
    };
  }

  private neverObtained(date: string): HttpError {
    const cause = this.days.problem ?? 'the provider has not answered yet';
    return new HttpError(503, `Fire danger for ${date} has not been obtained: ${cause}.`);
  }
}
