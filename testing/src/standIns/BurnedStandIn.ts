import { dateOfDay, dayAt, RECENT_DAYS } from '@wildfire-map/core/burned/recency';
import { boxesMeet, type Box } from '@wildfire-map/core/burned/rings';
import { LAND_COVERS, type BurnedRegion } from '@wildfire-map/core/models/burnedArea';
import { HOUR_MS } from '@wildfire-map/core/time';
import { BURNED_SOURCES } from '@wildfire-map/server/burned/burnedSources';
import { LAND_COVER_FIELDS } from '@wildfire-map/server/burned/readOutline';
import { outlinesOfFires } from '../outlines/outlinesOfFires';
import { boxOfOutline, type ProviderOutline } from '../outlines/providerOutline';
import { readRecordedOutlines } from '../outlines/readRecordedOutlines';
import type { StandInData, StandInReply, StandInRequest, StandInRoute } from './standInRoute';

const REST_PATH = '/rest/2/burntareas/current/';

const json = (body: unknown): StandInReply => ({ type: 'application/json', body: JSON.stringify(body) });

/** MapServer reports a bad request as XML, under a gateway's 502. */
const serviceError = (cause: string): StandInReply => ({
  status: 502,
  type: 'text/xml',
  body: `<?xml version="1.0"?>\n<ows:ExceptionReport><ows:ExceptionText>${cause}</ows:ExceptionText></ows:ExceptionReport>`,
});

const wfsParam = ({ searchParams }: URL, name: string): string =>
  [...searchParams].find(([key]) => key.toLowerCase() === name)?.[1] ?? '';

/** The box of an OGC filter, whose corners are "lat lon". */
function filterBox(url: URL): Box | null {
  const corners = /<lowerCorner>(\S+) (\S+)<\/lowerCorner>\s*<upperCorner>(\S+) ([^<]+)</.exec(wfsParam(url, 'filter'));
  return corners && [Number(corners[2]), Number(corners[1]), Number(corners[4]), Number(corners[3])];
}

const swapAxes = (value: unknown): unknown =>
  !Array.isArray(value) ? value : typeof value[0] === 'number' ? [value[1], value[0]] : value.map(swapAxes);

const isoTime = (time: string): string =>
  time.includes('T') ? time : `${time.slice(0, 10)}T${time.slice(11) || '00:00:00'}+01:00`;
const wfsTime = (time: string): string => `${time.slice(0, 10)} ${time.slice(11, 19) || '00:00:00'}`;

function effisFields(outline: ProviderOutline, time: (text: string) => string): Record<string, string | null> {
  const shares = LAND_COVERS.map((cover) => [LAND_COVER_FIELDS[cover], outline.landCover?.[cover]?.toFixed(8) ?? null]);
  return {
    firedate: time(outline.started),
    lastupdate: outline.updated ? time(outline.updated) : null,
    country: outline.country ?? 'N.A.',
    province: outline.province ?? 'N.A.',
    commune: outline.commune ?? 'N.A.',
    area_ha: outline.areaHa?.toString() ?? null,
    ...Object.fromEntries(shares),
    percna2k: outline.protectedPct?.toFixed(8) ?? null,
  };
}

function wfsFields(outline: ProviderOutline): Record<string, string> {
  const id = String(outline.id);
  if (outline.region === 'global') {
    const finaldate = wfsTime(outline.updated ?? outline.started);
    return { id, fire_id: id, initialdate: wfsTime(outline.started), finaldate, area: String(outline.areaHa ?? '') };
  }
  const fields = Object.entries(effisFields(outline, wfsTime));
  return { id, ...Object.fromEntries(fields.map(([name, value]) => [name.toUpperCase(), value ?? ''])) };
}

/**
 * EFFIS's REST and WFS services and GWIS's WFS. Tags: `burned`; `effis` with `effis-rest` or `effis-wfs`; `gwis` with
 * the region's source id, such as `GWIS_EUROPE`.
 */
export class BurnedStandIn {
  /** Served beside the generated fires' outlines. A test may change it between polls. */
  outlines: ProviderOutline[];
  /** Gives [lat, lon], as WFS 1.0.0 does. */
  swapsAxes = false;
  /** Caps a WFS reply without saying so, which drops the newest fires. */
  maxFeatures = Infinity;

  readonly routes: StandInRoute[] = [
    {
      tags: ({ pathname }) => (pathname === REST_PATH ? ['burned', 'effis', 'effis-rest'] : null),
      answer: (request) => this.answerRest(request),
    },
    {
      tags: ({ pathname }) => (pathname === '/effis' ? ['burned', 'effis', 'effis-wfs'] : null),
      answer: (request) => this.answerWfs(request, 'europe_med', 'ms:modis.ba.poly.month'),
    },
    {
      tags(url) {
        if (url.pathname !== '/gwis' || wfsParam(url, 'service').toUpperCase() !== 'WFS') return null;
        const asked = BURNED_SOURCES.filter(({ box }) => box.join() === filterBox(url)?.join());
        return ['burned', 'gwis', ...asked.map(({ id }) => id)];
      },
      answer: (request) => this.answerWfs(request, 'global', 'ms:nrt.ba.poly'),
    },
  ];

  private generated = { hour: NaN, outlines: [] as ProviderOutline[] };

  constructor(
    private readonly data: StandInData,
    outlines: ProviderOutline[] = [],
  ) {
    this.outlines = outlines.concat(readRecordedOutlines(data.replayFiles));
  }

  /** Those that started from `firstDate` up to now, oldest first. */
  private mapped({ now, empty }: StandInRequest, region: BurnedRegion, firstDate: string): ProviderOutline[] {
    if (empty) return [];
    const hour = now - (now % HOUR_MS);
    const { generator } = this.data;
    if (generator && this.generated.hour !== hour)
      this.generated = { hour, outlines: outlinesOfFires(generator, hour) };
    const dayAfter = dateOfDay(dayAt(now) + 1);
    return [...this.outlines, ...this.generated.outlines]
      .filter((outline) => outline.region === region && outline.started >= firstDate && outline.started < dayAfter)
      .sort((a, b) => (a.started < b.started ? -1 : Number(a.started > b.started)));
  }

  private geometryOf({ geometry }: ProviderOutline, swapped = this.swapsAxes): unknown {
    return swapped ? { ...Object(geometry), coordinates: swapAxes(Object(geometry).coordinates) } : geometry;
  }

  private answerRest(request: StandInRequest): StandInReply {
    const query = request.url.searchParams;
    const [offset, limit] = [Number(query.get('offset')), Number(query.get('limit') ?? 20)];
    const all = this.mapped(request, 'europe_med', query.get('firedate__gte') ?? '');
    if (query.get('ordering') === '-firedate') all.reverse();
    const pageAt = (at: number): string => `http://effis.invalid${REST_PATH}?limit=${limit}&offset=${at}`;
    return json({
      count: all.length,
      next: offset + limit < all.length ? pageAt(offset + limit) : null,
      previous: offset ? pageAt(offset - limit) : null,
      results: all.slice(offset, offset + limit).map((outline) => ({
        id: outline.id,
        shape: this.geometryOf(outline),
        ...effisFields(outline, isoTime),
        area_ha: outline.areaHa === undefined ? null : Number(outline.areaHa),
      })),
    });
  }

  private answerWfs(request: StandInRequest, region: BurnedRegion, layer: string): StandInReply | Promise<never> {
    const { url, headers, now } = request;
    if (!headers['user-agent']) return new Promise(() => {});
    if (wfsParam(url, 'typename') !== layer) return serviceError('TYPENAME does not exist in this server.');
    const since = /<Literal>([\d-]+)</.exec(wfsParam(url, 'filter'))?.[1] ?? '';
    const box = filterBox(url);
    const swapped = this.swapsAxes || wfsParam(url, 'version') === '1.0.0';
    const features = this.mapped(request, region, region === 'global' ? since : dateOfDay(dayAt(now) - RECENT_DAYS))
      .filter((outline) => !box || boxesMeet(box, boxOfOutline(outline)))
      .slice(0, this.maxFeatures)
      .map((outline) => ({
        type: 'Feature',
        properties: wfsFields(outline),
        geometry: this.geometryOf(outline, swapped),
      }));
    return json({ type: 'FeatureCollection', name: layer.slice('ms:'.length), features });
  }
}
