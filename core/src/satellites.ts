export const SOURCES = ['VIIRS_SNPP', 'VIIRS_NOAA20', 'VIIRS_NOAA21', 'MODIS'] as const;
export type Source = (typeof SOURCES)[number];
export type Instrument = 'VIIRS' | 'MODIS';

export interface Satellite {
  name: string;
  source: Source;
  instrument: Instrument;
}

/** Cells and the database name a satellite by its place in this list, so only ever append to it. */
export const SATELLITES: readonly Satellite[] = [
  { name: 'Suomi NPP', source: 'VIIRS_SNPP', instrument: 'VIIRS' },
  { name: 'NOAA-20', source: 'VIIRS_NOAA20', instrument: 'VIIRS' },
  { name: 'NOAA-21', source: 'VIIRS_NOAA21', instrument: 'VIIRS' },
  { name: 'Terra', source: 'MODIS', instrument: 'MODIS' },
  { name: 'Aqua', source: 'MODIS', instrument: 'MODIS' },
];
