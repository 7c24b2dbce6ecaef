import { isRecentBurn } from '@wildfire-map/core/burned/recency';
import { closeRing, insideTest, signedArea, type Box } from '@wildfire-map/core/burned/rings';
import { splitBbox, type Bbox } from '@wildfire-map/core/geo';
import { cellBbox, type CellId } from '@wildfire-map/core/grid';
import {
  BURNED_LIST_LIMIT,
  type BurnedArea,
  type BurnedFreshness,
  type BurnedList,
} from '@wildfire-map/core/models/burnedArea';
import { prepareJson, type PreparedReply } from '../http/preparedReply';
import { buildBurnedCell } from './buildBurnedCell';
import type { BurnedSource } from './burnedSources';
import { drawOnce } from './drawOnce';
import { enclosingBox, polygonsOf, sizeHa, type Outline } from './outline';
import { OutlineIndex } from './OutlineIndex';

function toFeature(outline: Outline): BurnedList['features'][number] {
  // GeoJSON wants outer rings anticlockwise and holes clockwise.
  const polygons = polygonsOf(outline).map((rings) =>
    rings.map((ring, at) => closeRing(signedArea(ring) > 0 === (at === 0) ? ring : ring.reverse())),
  );
  return {
    type: 'Feature',
    id: outline.area.id,
    geometry:
      polygons.length > 1
        ? { type: 'MultiPolygon', coordinates: polygons }
        : { type: 'Polygon', coordinates: polygons[0] },
    properties: outline.area,
  };
}

/** The burned areas that are recent on one day, each fire once. */
export class BurnedCatalog {
  private readonly index: OutlineIndex;
  private readonly byId: Map<string, Outline>;

  constructor(
    outlinesOf: (source: BurnedSource) => Outline[],
    readonly today: number,
  ) {
    const outlines = drawOnce((source) => outlinesOf(source).filter(({ area }) => isRecentBurn(area, today)));
    this.index = new OutlineIndex(outlines.sort((a, b) => sizeHa(b) - sizeHa(a)));
    this.byId = new Map(outlines.map((outline) => [outline.area.id, outline]));
  }

  cell(cell: CellId, freshness: BurnedFreshness): PreparedReply {
    return buildBurnedCell(cell, this.index.meeting([cellBbox(cell)]), freshness);
  }

  list(box: Bbox, freshness: BurnedFreshness): PreparedReply {
    const matches = this.index.meeting(splitBbox(box));
    let vertices = 0;
    const features = matches
      .slice(0, BURNED_LIST_LIMIT.outlines)
      .filter(({ packed }, at) => (vertices += packed.length / 2) <= BURNED_LIST_LIMIT.vertices || at === 0)
      .map(toFeature);
    const total = matches.length;
    const list: BurnedList = {
      type: 'FeatureCollection',
      ...freshness,
      total,
      trimmed: features.length < total,
      features,
    };
    return prepareJson(list);
  }

  find(id: string): { area: BurnedArea; box: Box } | null {
    const outline = this.byId.get(id);
    return outline ? { area: outline.area, box: enclosingBox(outline) } : null;
  }

  /** `points` is lon, lat, lon, lat and so on. Null when there is no such burned area. */
  countInside(id: string, points: Float64Array): number | null {
    const outline = this.byId.get(id);
    if (!outline) return null;
    const isInside = insideTest(polygonsOf(outline));
    let count = 0;
    for (let at = 0; at < points.length; at += 2) if (isInside(points[at], points[at + 1])) count++;
    return count;
  }
}
