import { writeFileSync } from 'node:fs';
import { encodeRing, REGION_COLUMNS, REGION_UNITS, toUnits } from '@wildfire-map/core/countries/boundaryFormat';
import type { Polygon } from 'geojson';
import { clipPolygon } from 'lineclip';
import { countryShapes } from './countryShapes';
import { readFeatures, reshape } from './mapshaper';
import { repositoryPath } from './sources';

const regionRange = (values: number[]): number[] =>
  [Math.min, Math.max].map((pick) => Math.floor(values.reduce((a, b) => pick(a, b)) / REGION_UNITS));

/** Writes the file that `countryAt` reads. boundaryFormat.ts describes it. */
export function buildBoundaries(): void {
  const simplified = reshape(countryShapes(), ['-simplify', 'dp', 'interval=250', 'keep-shapes'], ['-explode']);
  const regions: Record<number, string> = {};
  for (const { geometry, properties } of readFeatures<Polygon, { code: string }>(simplified)) {
    for (const degrees of geometry.coordinates) {
      const ring = degrees.slice(1).map(([lon, lat]) => toUnits(lat, lon).map(Math.round) as [number, number]);
      const [firstColumn, lastColumn] = regionRange(ring.map(([x]) => x));
      const [firstRow, lastRow] = regionRange(ring.map(([, y]) => y));
      for (let row = firstRow; row <= lastRow; row++) {
        for (let column = firstColumn; column <= Math.min(lastColumn, REGION_COLUMNS - 1); column++) {
          const [left, bottom] = [column * REGION_UNITS, row * REGION_UNITS];
          const clipped = clipPolygon(ring, [left, bottom, left + REGION_UNITS, bottom + REGION_UNITS]);
          if (clipped.length < 3) continue;
          const text = properties.code + encodeRing(clipped.map(([x, y]) => [x - left, y - bottom].map(Math.round)));
          const index = row * REGION_COLUMNS + column;
          regions[index] = regions[index] ? `${regions[index]} ${text}` : text;
        }
      }
    }
  }
  writeFileSync(repositoryPath('core/src/countries/boundaries.json'), JSON.stringify(regions));
}
