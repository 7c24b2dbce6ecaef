import { execFileSync } from 'node:child_process';
import { hash } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import type { Feature, FeatureCollection, Geometry } from 'geojson';
import { cachePath, repositoryPath } from './sources';

/** Runs mapshaper's commands on a file and gives the path of the result, which is kept for the next run. */
export function reshape(input: string, ...commands: string[][]): string {
  const args = [input, 'encoding=utf8', ...commands.flat()];
  const output = cachePath(`shape-${hash('sha1', args.join(' '))}.json`);
  if (!existsSync(output)) {
    const program = repositoryPath('scripts/basemap/node_modules/.bin/mapshaper');
    const format = ['format=geojson', 'geojson-type=FeatureCollection', 'precision=0.00001'];
    execFileSync(program, ['-quiet', '-i', ...args, '-o', output, ...format], { stdio: 'inherit' });
  }
  return output;
}

/** The features of a GeoJSON file that have a shape. */
export function readFeatures<Shape extends Geometry, Properties>(path: string): Feature<Shape, Properties>[] {
  const collection: FeatureCollection<Shape, Properties> = JSON.parse(readFileSync(path, 'utf8'));
  return collection.features.filter(({ geometry }) => geometry);
}
