import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

// This file runs from server/src in a checkout and from server/dist in the package: the same depth.
const root = fileURLToPath(new URL('../..', import.meta.url));

/** A file that ships with the product, by its path from the repository's root. */
export const packagePath = (...parts: string[]): string => join(root, ...parts);

export const WEB_ROOT = packagePath('mobile/dist/web');

export const VERSION: string = JSON.parse(readFileSync(packagePath('package.json'), 'utf8')).version;
