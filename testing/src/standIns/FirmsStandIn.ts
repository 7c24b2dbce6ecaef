import { SOURCES, type Source } from '@wildfire-map/core/satellites';
import { DAY_MS, toMinute } from '@wildfire-map/core/time';
import type { DetectionFeed, FeedRow } from '../feeds/feedRow';
import { FirmsLayout, type DayOfRows } from '../feeds/FirmsLayout';
import { rowFeed } from '../feeds/rowFeed';
import { refusal, type StandInReply, type StandInRequest, type StandInRoute } from './standInRoute';

/** The only key that the area API accepts. */
export const STAND_IN_KEY = '0123456789abcdef0123456789abcdef';

const BULK_FILES: Record<Source, string> = {
  MODIS: 'modis-c6.1/csv/MODIS_C6_1',
  VIIRS_NOAA20: 'noaa-20-viirs-c2/csv/J1_VIIRS_C2',
  VIIRS_NOAA21: 'noaa-21-viirs-c2/csv/J2_VIIRS_C2',
  VIIRS_SNPP: 'suomi-npp-viirs-c2/csv/SUOMI_VIIRS_C2',
};
const DATES_IN_WINDOW: Record<string, number> = { '24h': 2, '48h': 3, '7d': 8 };
const BULK_PATH = /^\/data\/active_fire\/(.+)_Global_(24h|48h|7d)\.csv$/;
const AREA_PATH = /^\/api\/area\/csv\/([^/]+)\/([^/]+)\/([^/]+)\/([^/]+)(?:\/([^/]+))?$/;

const dayOf = (time: number): number => Math.floor(time / DAY_MS);

function readBulkPath({ pathname }: URL): { source: Source; window: string } | undefined {
  const [, file, window] = BULK_PATH.exec(pathname) ?? [];
  const source = SOURCES.find((candidate) => BULK_FILES[candidate] === file);
  return source && { source, window };
}

/** NASA FIRMS. Tags: `firms`, the source, and `area` or else `bulk` and the window. */
export class FirmsStandIn {
  /** Whether an unchanged bulk file is answered with 304, which FIRMS is not known to do. */
  sendsNotModified = true;
  /** How long after a pass its rows appear. */
  lagMs = 0;

  readonly routes: StandInRoute[] = [
    {
      tags: (url) => {
        const file = readBulkPath(url);
        return file ? ['firms', 'bulk', file.source, file.window] : null;
      },
      answer: (request) => this.bulkFile(request),
    },
    {
      tags: ({ pathname }) => {
        const source = AREA_PATH.exec(pathname)?.[2];
        return source ? ['firms', 'area', source.replace(/_NRT$/, '')] : null;
      },
      answer: (request) => this.area(request),
    },
  ];

  private revision = 0;
  private readonly bulkDays = new Map<number, Partial<Record<Source, DayOfRows>>>();
  private readonly published = new Map<string, { content: string; modified: number }>();

  constructor(private feed: DetectionFeed) {}

  /** Replaces everything that the provider holds. */
  setRows(rows: FeedRow[]): void {
    this.feed = rowFeed(rows);
    this.bulkDays.clear();
    this.revision++;
  }

  private bulkFile({ url, headers, now, empty }: StandInRequest): StandInReply {
    const { source, window } = readBulkPath(url)!;
    const layout = new FirmsLayout('bulk', source, this.feed);
    const today = dayOf(now);
    for (const day of this.bulkDays.keys()) if (day <= today - DATES_IN_WINDOW['7d']) this.bulkDays.delete(day);

    const body = [layout.header];
    for (let day = today - DATES_IN_WINDOW[window] + 1; day <= today && !empty; day++) {
      const written = this.bulkDays.get(day) ?? {};
      this.bulkDays.set(day, written);
      body.push((written[source] ??= layout.writeDay(day)).upTo(toMinute(now - this.lagMs)));
    }

    const content = [this.revision, today, ...body.map((part) => part.length)].join();
    const modified = this.modifiedAt(url.pathname, content, now);
    const lastModified = { 'last-modified': new Date(modified).toUTCString() };
    if (this.sendsNotModified && Date.parse(headers['if-modified-since'] ?? '') >= modified) {
      return { status: 304, headers: lastModified };
    }
    return { type: 'text/csv', headers: lastModified, body };
  }

  /** Moves on whenever the content changes, even under a clock that is held. */
  private modifiedAt(path: string, content: string, now: number): number {
    const last = this.published.get(path);
    if (last?.content === content) return last.modified;
    const modified = Math.max(now - (now % 1000), (last?.modified ?? 0) + 1000);
    this.published.set(path, { content, modified });
    return modified;
  }

  private area({ url, now, empty }: StandInRequest): StandInReply {
    const [, key, product, area, days, date] = AREA_PATH.exec(url.pathname)!;
    const source = SOURCES.find((candidate) => `${candidate}_NRT` === product);
    if (key !== STAND_IN_KEY) return refusal(400, 'Invalid MAP_KEY.');
    if (!source) return refusal(400, 'Invalid source.');
    if (area !== 'world') return refusal(400, 'Invalid area. The stand-in serves only the world.');
    if (!/^[1-5]$/.test(days)) return refusal(400, 'Invalid day range. Expects [1..5].');
    const first = date ? dayOf(Date.parse(`${date}T00:00Z`)) : dayOf(now) - Number(days) + 1;
    if (Number.isNaN(first)) return refusal(400, 'Invalid date format. Expects YYYY-MM-DD.');

    const layout = new FirmsLayout('area', source, this.feed);
    const body = [layout.header];
    for (let day = first; day < first + Number(days) && day <= dayOf(now) && !empty; day++) {
      body.push(layout.writeDay(day).upTo(toMinute(now - this.lagMs)));
    }
    return { type: 'text/csv', body };
  }
}
