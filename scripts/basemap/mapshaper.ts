import { execFileSync } from 'node:child_process';
import { hash } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import type { Feature, FeatureCollection, Geometry } from 'geojson';
import { cachePath, repositoryPath } from './sources';

export function runMapshaper(input: string, ...commands: string[][]): void {
  const program = repositoryPath('scripts/basemap/node_modules/.bin/mapshaper');
  execFileSync(program, ['-quiet', '-i', input, 'encoding=utf8', ...commands.flat()], { stdio: 'inherit' });
}

/** Runs mapshaper's commands on a file and gives the path of the result, which is kept for the next run. */
export function reshape(input: string, ...commands: string[][]): string {
  const output = cachePath(`shape-${hash('sha1', [input, ...commands.flat()].join(' '))}.json`);
  const save = ['-o', output, 'format=geojson', 'geojson-type=FeatureCollection', 'precision=0.00001'];
  if (!existsSync(output)) runMapshaper(input, ...commands, save);
  return output;
}

/** The features of a GeoJSON file that have a shape. */
export function readFeatures<Shape extends Geometry, Properties>(path: string): Feature<Shape, Properties>[] {
  const collection: FeatureCollection<Shape, Properties> = JSON.parse(readFileSync(path, 'utf8'));
  return collection.features.filter(({ geometry }) => geometry);
}
