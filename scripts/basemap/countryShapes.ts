import { writeFileSync } from 'node:fs';
import { hash } from 'node:crypto';
import { bboxContains, type Bbox } from '@wildfire-map/core/geo';
import type { Polygon } from 'geojson';
import { readFeatures, reshape } from './mapshaper';
import { cachePath, sources } from './sources';

/** Areas that Natural Earth leaves without an ISO code, by its own code. Those not listed belong to no country. */
const UNCODED: Record<string, string> = {
  SOL: 'SO',
  CYN: 'CY',
  CNM: 'CY',
  ESB: 'CY',
  WSB: 'CY',
  USG: 'CU',
  KAS: 'IN',
  SPI: 'CL',
  BRT: 'SD',
};

/** Pieces to which ISO 3166 gives another code than Natural Earth does. */
const RECODED: [from: string, within: Bbox, to: string][] = [
  ['RU', [32, 44, 36.65, 46.5], 'UA'],
  ['FR', [-55, 2, -51, 6], 'GF'],
  ['FR', [-62, 15.7, -60, 17], 'GP'],
  ['FR', [-62, 14, -60, 15], 'MQ'],
  ['FR', [55, -22, 56, -20], 'RE'],
  ['FR', [44, -14, 46, -12], 'YT'],
  ['NL', [-69, 11, -62, 18], 'BQ'],
  ['NO', [5, 74, 35, 81], 'SJ'],
  ['NO', [-10, 70, -7, 72], 'SJ'],
  ['NO', [3, -55, 4, -54], 'BV'],
];

interface Piece {
  ISO_A2_EH: string;
  ADM0_A3: string;
  lat: number;
  lon: number;
}

function codeOf({ ISO_A2_EH, ADM0_A3, lat, lon }: Piece): string | undefined {
  if (ISO_A2_EH === '-99') return UNCODED[ADM0_A3];
  return RECODED.find(([from, box]) => from === ISO_A2_EH && bboxContains(box, lat, lon))?.[2] ?? ISO_A2_EH;
}

/** The path of a GeoJSON file with one feature for each country, and its ISO `code`. */
export function countryShapes(): string {
  const pieces = readFeatures<Polygon, Piece>(
    reshape(
      sources.naturalEarth('cultural/ne_10m_admin_0_countries'),
      ['-filter-fields', 'ISO_A2_EH,ADM0_A3'],
      ['-explode'],
      ['-each', 'lat = this.centroidY, lon = this.centroidX'],
    ),
  );
  const features = pieces
    .map((piece) => ({ ...piece, properties: { code: codeOf(piece.properties) } }))
    .filter(({ properties }) => properties.code);
  const text = JSON.stringify({ type: 'FeatureCollection', features });
  const path = cachePath(`countries-${hash('sha1', text)}.json`);
  writeFileSync(path, text);
  return reshape(path, ['-dissolve', 'code']);
}
