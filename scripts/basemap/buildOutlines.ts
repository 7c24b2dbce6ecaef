import { writeFileSync } from 'node:fs';
import { countryBbox } from '@wildfire-map/core/countries/countries';
import type { Point } from 'geojson';
import { countryShapes } from './countryShapes';
import { readFeatures, reshape, runMapshaper } from './mapshaper';
import { repositoryPath, sources } from './sources';

const TERRITORY_LABEL_ZOOM = 6;

interface Label {
  ISO_A2_EH: string;
  LABEL_X: number;
  LABEL_Y: number;
  MIN_LABEL: number;
  POP_EST: number;
}

/** Writes what the map page carries with it: coarse countries, and where each one's name goes. */
export function buildOutlines(): void {
  runMapshaper(
    countryShapes(),
    ['-filter-islands', 'min-area=900km2', 'remove-empty'],
    ['-simplify', 'weighted', 'interval=19000', 'keep-shapes'],
    ['-clean'],
    ['-rename-layers', 'countries'],
    ['-o', repositoryPath('mobile/map-page/style/outlines.json'), 'format=topojson', 'drop-table', 'quantization=7200'],
  );

  const places = readFeatures<Point, Label>(
    reshape(sources.naturalEarth('cultural/ne_10m_admin_0_countries'), ['-points']),
  )
    .map(({ properties }) => properties)
    .filter(({ ISO_A2_EH }) => countryBbox(ISO_A2_EH))
    .sort((a, b) => b.POP_EST - a.POP_EST)
    // Dependencies share their country's code, and have fewer people.
    .filter((place, index, all) => all.findIndex(({ ISO_A2_EH }) => ISO_A2_EH === place.ISO_A2_EH) === index);
  const labels = places.map(({ ISO_A2_EH, LABEL_X, LABEL_Y, MIN_LABEL, POP_EST }) => {
    // Natural Earth counts zoom in tiles of 256 px, and the map in tiles of 512.
    const zoom = POP_EST < 100_000 && MIN_LABEL > 3 ? TERRITORY_LABEL_ZOOM : MIN_LABEL - 1;
    return [ISO_A2_EH, [LABEL_X, LABEL_Y, zoom].map((value) => Number(value.toFixed(2)))];
  });
  writeFileSync(repositoryPath('mobile/map-page/style/countryLabels.json'), JSON.stringify(Object.fromEntries(labels)));
}
