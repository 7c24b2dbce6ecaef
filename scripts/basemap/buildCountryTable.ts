import { writeFileSync } from 'node:fs';
import { wrapLon } from '@wildfire-map/core/geo';
import type { Point } from 'geojson';
import { countryShapes } from './countryShapes';
import { readFeatures, reshape } from './mapshaper';
import { repositoryPath, sources } from './sources';

/** Where the Unicode CLDR's name is not the one that people use. */
const NAMES: Record<string, [string, string]> = {
  CD: ['DR Congo', 'RD Congo'],
  CG: ['Republic of the Congo', 'République du Congo'],
  HK: ['Hong Kong', 'Hong Kong'],
  MO: ['Macao', 'Macao'],
  MM: ['Myanmar', 'Myanmar'],
};

/** Where Natural Earth has no continent, or says "open ocean". */
const CONTINENTS: Record<string, string> = {
  africa: 'RE YT SC SH MU IO',
  antarctica: 'TF HM GS BV',
  asia: 'MV CY',
  europe: 'SJ FR',
  north_america: 'GP MQ BQ',
  oceania: 'AU',
  south_america: 'GF',
};

/** Nearer the poles, Mercator stretches empty islands until they crowd out the rest. */
const MAX_FITTED_LATITUDE = 75;

interface Piece {
  code: string;
  area: number;
  box: number[];
}

const gapBetween = (a: number[], b: number[]): number =>
  Math.hypot(Math.max(0, a[0] - b[2], b[0] - a[2]), Math.max(0, a[1] - b[3], b[1] - a[3]));

/** The box of the largest piece, grown over every sizeable piece near it. A larger piece may lie farther off. */
function mainTerritory(pieces: Piece[]): number[] {
  const [main, ...others] = pieces.toSorted((a, b) => b.area - a.area);
  let box = main.box;
  for (const other of [...others, ...others, ...others]) {
    const turn = 360 * Math.round((box[0] + box[2] - other.box[0] - other.box[2]) / 720);
    const near = other.box.map((value, side) => (side % 2 ? value : value + turn));
    const share = other.area / main.area;
    if (share < 0.004 || gapBetween(box, near) > (share > 0.25 ? 6 : 2.5)) continue;
    box = box.map((value, side) => (side < 2 ? Math.min : Math.max)(value, near[side]));
  }
  const [west, south, east, north] = box;
  const top = south < MAX_FITTED_LATITUDE - 10 ? Math.min(north, MAX_FITTED_LATITUDE) : north;
  return [wrapLon(west), Math.max(south, -MAX_FITTED_LATITUDE), wrapLon(east), top].map(
    (value, side) => (side < 2 ? Math.floor : Math.ceil)(Math.round(value * 1e4) / 100) / 100,
  );
}

/** Writes each country's names, continent and box. */
export function buildCountryTable(): void {
  const propertiesOf = <Properties>(path: string, ...commands: string[][]): Properties[] =>
    readFeatures<Point, Properties>(reshape(path, ...commands, ['-points'])).map(({ properties }) => properties);
  const pieces = propertiesOf<Piece>(countryShapes(), ['-explode'], ['-each', 'area = this.area, box = this.bounds']);
  const known = propertiesOf<{ ISO_A2_EH: string; CONTINENT: string }>(
    sources.naturalEarth('cultural/ne_10m_admin_0_countries'),
  );
  const rows = [...new Set(pieces.map(({ code }) => code))].sort().map((code) => {
    const [en, fr] = NAMES[code] ?? ['en', 'fr'].map((tag) => new Intl.DisplayNames(tag, { type: 'region' }).of(code));
    const continent =
      Object.keys(CONTINENTS).find((name) => CONTINENTS[name].includes(code)) ??
      known
        .find(({ ISO_A2_EH }) => ISO_A2_EH === code)
        ?.CONTINENT.toLowerCase()
        .replace(' ', '_');
    const bbox = mainTerritory(pieces.filter((piece) => piece.code === code));
    return JSON.stringify({ code, en, fr, continent, bbox });
  });
  writeFileSync(repositoryPath('core/src/countries/countries.json'), `[\n${rows.join(',\n')}\n]\n`);
}
