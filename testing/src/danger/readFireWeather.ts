import { readFileSync } from 'node:fs';
import { NetCDFReader } from 'netcdfjs';
import type { FireWeather } from './sampleFireWeather';

const nearestIn = (axis: number[], value: number): number =>
  Math.round(((value - axis[0]) / (axis[axis.length - 1] - axis[0])) * (axis.length - 1));

/** A NetCDF-3 file with one global grid of the index, by latitude and longitude. */
export function readFireWeather(path: string): FireWeather {
  const file = new NetCDFReader(readFileSync(path));
  const grid = file.variables.find(({ dimensions }) => dimensions.length === 2);
  if (!grid) throw new Error(`${path} holds no grid by latitude and longitude.`);
  const [lats, lons, values] = ['latitude', 'longitude', grid].map((name) => file.getDataVariable(name) as number[]);
  return (lat, lon) => {
    const column = nearestIn(lons, lon < lons[0] ? lon + 360 : lon) % lons.length;
    const value = values[nearestIn(lats, lat) * lons.length + column];
    return value >= 0 ? value : null;
  };
}
