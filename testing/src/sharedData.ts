import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

const folder = fileURLToPath(new URL('../../../shared/data', import.meta.url));

/** Recorded provider data is kept beside the checkout, not in it. Tests that need it skip when it is absent. */
export const hasSharedData = existsSync(folder);

export const sharedData = (...parts: string[]): string => join(folder, ...parts);
