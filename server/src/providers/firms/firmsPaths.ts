import type { Source } from '@wildfire-map/core/satellites';

/** How many UTC dates before today each bulk file holds. */
export const DAYS_BEFORE_TODAY = { '24h': 1, '48h': 2, '7d': 7 } as const;
export type BulkFile = keyof typeof DAYS_BEFORE_TODAY;

export const MAX_AREA_DAYS = 5;

const BULK_STEMS: Record<Source, string> = {
  MODIS: 'modis-c6.1/csv/MODIS_C6_1',
  VIIRS_NOAA20: 'noaa-20-viirs-c2/csv/J1_VIIRS_C2',
  VIIRS_NOAA21: 'noaa-21-viirs-c2/csv/J2_VIIRS_C2',
  VIIRS_SNPP: 'suomi-npp-viirs-c2/csv/SUOMI_VIIRS_C2',
};

export const bulkPath = (source: Source, file: BulkFile): string =>
  `/data/active_fire/${BULK_STEMS[source]}_Global_${file}.csv`;

/** It holds the key: keep it out of logs and messages. */
export const areaPath = (key: string, source: Source, days: number, firstDate: string): string =>
  `/api/area/csv/${key}/${source}_NRT/world/${days}/${firstDate}`;
