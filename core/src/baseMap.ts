import type { BaseMapMeta } from './models/baseMapMeta';

export type BaseMap = Omit<BaseMapMeta, 'fetchedAt'>;

/** Every backend serves these, so they hold until `/basemap/meta` has answered. */
export const EMBEDDED_BASE_MAP: BaseMap = {
  approximate: true,
  map: { id: 'embedded', maxZoom: 7, tileSize: 512, credit: '© OpenStreetMap contributors, GeoNames, Natural Earth' },
  imagery: { id: 'embedded', maxZoom: 4, tileSize: 512, credit: 'NASA Blue Marble' },
};

/** Past this zoom, an error of a kilometre is enough to put a fire on the wrong side of a river. */
export const APPROXIMATE_PAST_ZOOM = 10;

export const isBaseMapApproximate = (zoom: number, { approximate }: BaseMap = EMBEDDED_BASE_MAP): boolean =>
  approximate && zoom > APPROXIMATE_PAST_ZOOM;

/** The credit line for what a map style shows. */
export const baseMapCredit = (withImagery: boolean, { map, imagery }: BaseMap = EMBEDDED_BASE_MAP): string =>
  [map.credit, withImagery && imagery.credit].filter(Boolean).join(', ');
